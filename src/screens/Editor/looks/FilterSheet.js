import { FILTERS } from '@sotto/core/edit/filters'
import { useAtomValue } from 'jotai'
import ToolSheet from '../components/ToolSheet'
import { applyEdit, projectAtom } from '../state'
import Hint from './Hint'
import LookTiles from './LookTiles'
import { playheadFrame, tileProject } from './tileProject'

const variantOf = (project, filter) => ({ project: { ...tileProject(project), filter }, frameNumber: playheadFrame(project) })

const choose = (filter) => applyEdit((project) => filter === project.filter ? project : { ...project, filter })

export default function FilterSheet () {
  const { filter, kind } = useAtomValue(projectAtom)
  return (
    <ToolSheet title='Filters'>
      <LookTiles label='Filter' catalogue={FILTERS} value={filter} variantOf={variantOf} onChoose={choose} />
      <Hint>A filter colours {kind === 'photo' ? 'the photo' : 'every clip'}. Text and stickers keep their own colours.</Hint>
    </ToolSheet>
  )
}
