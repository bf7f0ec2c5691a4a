import { useChange } from '../hooks/useChange'
import ChangeButton from './ChangeButton'
import IconButton from './ui/IconButton'

/** Yes and no at the end of a row. `subject` names the row in their labels. */
export default function AnswerButtons ({ subject, yes = 'Accept', no = 'Decline', onYes, onNo }) {
  const refusal = useChange(onNo)
  return (
    <>
      <ChangeButton title={yes} label={`${yes} ${subject}`} change={onYes} />
      <IconButton icon='close' tone='muted' label={`${no} ${subject}`} disabled={refusal.isPending} onPress={() => refusal.mutate()} />
    </>
  )
}
