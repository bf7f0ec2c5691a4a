import { takeFader } from '@sotto/core/edit/operations/faders'
import { spanOfTake } from '@sotto/core/edit/operations/takes'
import { useAtomValue } from 'jotai'
import Button from '../../../components/ui/Button'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { projectAtom } from '../state'
import FaderRow from './components/FaderRow'
import { playSpan } from './playSpan'

export default function TakeSheet ({ id }) {
  const project = useAtomValue(projectAtom)
  const take = project.takes.find((other) => other.id === id)
  const play = take && <Button isCompact kind='plain' title='Play take' onPress={() => playSpan(spanOfTake(project, take))} />
  return (
    <ToolSheet title='Take volume' accessory={play}>
      <SheetBody hint='At 100% a take is levelled to be clear over the music.'>
        {take && <FaderRow label='Volume' fader={takeFader(id)} />}
      </SheetBody>
    </ToolSheet>
  )
}
