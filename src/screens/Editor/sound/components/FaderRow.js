import { useAtomValue } from 'jotai'
import SliderRow from '../../../../components/ui/SliderRow'
import { commitEdit, previewEdit, projectAtom } from '../../state'

const STEPS_TO_FULL = 20

/** A slider for one of core's faders. A whole drag is one undo step. */
export default function FaderRow ({ label, fader }) {
  const project = useAtomValue(projectAtom)
  const level = fader.levelIn(project)
  return (
    <SliderRow
      label={label}
      value={level}
      valueText={level ? `${Math.round(level * 100)}%` : 'Muted'}
      max={Math.floor(fader.topIn(project) * STEPS_TO_FULL) / STEPS_TO_FULL}
      step={1 / STEPS_TO_FULL}
      onChange={(chosen) => previewEdit((before) => fader.setLevel(before, chosen))}
      onSettle={commitEdit}
    />
  )
}
