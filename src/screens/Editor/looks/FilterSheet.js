import { FILTERS } from '@sotto/core/edit/filters'
import { useAtomValue } from 'jotai'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, clock, projectAtom } from '../state'
import LookTiles from './LookTiles'
import { tileProject } from './tileProject'

const variantOf = (project, filter) => ({ project: { ...tileProject(project, clock.now()), filter }, frameNumber: 0 })

const choose = (filter) => applyEdit((project) => filter === project.filter ? project : { ...project, filter })

export default function FilterSheet () {
  const { filter, kind } = useAtomValue(projectAtom)
  return (
    <ToolSheet title='Filters'>
      <SheetBody hint={`It colours ${kind === 'photo' ? 'the photo' : 'every clip'}, but not text or stickers.`}>
        <LookTiles label='Filter' catalogue={FILTERS} value={filter} variantOf={variantOf} onChoose={choose} />
      </SheetBody>
    </ToolSheet>
  )
}
