import { setSpeed } from '@sotto/core/edit/operations/clips'
import { itemOf } from '@sotto/core/edit/project'
import { spanOf } from '@sotto/core/edit/spans'
import { EDIT_LIMITS } from '@sotto/core/limits'
import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import Chip from '../../../components/ui/Chip'
import SliderRow from '../../../components/ui/SliderRow'
import { store } from '../../../state'
import { notify } from '../../../utils/notify'
import { TRIMMED_TO_FIT } from '../commands'
import SheetBody from '../components/SheetBody'
import ToolSheet from '../components/ToolSheet'
import { commitEdit, historyAtom, previewEdit, projectAtom } from '../state'
import { formatSeconds } from '../times'

const PRESETS = [0.5, 0.75, 1, 1.5, 2, 3]

export default function SpeedSheet ({ selection }) {
  const shown = useAtomValue(projectAtom)
  const [clip, { startMs, endMs }] = [itemOf(shown, selection), spanOf(shown, selection)]
  const { min, max } = EDIT_LIMITS.speed

  const preview = (speed) => previewEdit((project) => setSpeed(project, clip.id, Number(speed.toFixed(2))))

  function settle () {
    const [before, after] = [store.get(historyAtom).present, store.get(projectAtom)].map((project) => itemOf(project, selection))
    if (after.outMs < before.outMs) notify(TRIMMED_TO_FIT)
    commitEdit()
  }

  return (
    <ToolSheet title='Speed'>
      <SheetBody hint={`The clip lasts ${formatSeconds(endMs - startMs)}. Voices keep their pitch.`}>
        <View role='radiogroup' aria-label='Usual speeds' style={styles.presets}>
          {PRESETS.map((speed) => (
            <Chip key={speed} title={`${speed}×`} isSelected={speed === clip.speed} onPress={() => preview(speed) && settle()} />
          ))}
        </View>
        <SliderRow
          label='Speed'
          value={clip.speed}
          valueText={`${clip.speed}×`}
          min={min}
          max={max}
          step={0.05}
          onChange={preview}
          onSettle={settle}
        />
      </SheetBody>
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 16 }
})
