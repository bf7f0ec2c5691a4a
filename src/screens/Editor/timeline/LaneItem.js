import { beatTimesOf } from '@sotto/core/edit/beats'
import { atom, useAtomValue } from 'jotai'
import { memo, useMemo } from 'react'
import { Pressable, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Waveform from '../../../components/Waveform'
import { themedStyles } from '../../../theme'
import { LANE_COLORS } from '../../../theme/lanes'
import { projectAtom, select } from '../state'
import { formatSeconds } from '../times'
import Bar from './Bar'
import { dragGesture, holdAndDragGesture, onTap } from './drag'
import { dragItem } from './dragItem'
import { targetOf } from './rows'
import { boxOf, ROW_HEIGHT } from './sizes'
import { isInView } from './view'

const WAVE = { height: 16, pitchPx: 4 }
const CLOSEST_BEATS_PX = 8

const beatsAtom = atom((get) => beatTimesOf(get(projectAtom)))

function Beats ({ left, view }) {
  const styles = useStyles()
  const beats = useAtomValue(beatsAtom)
  if ((beats[1] - beats[0]) * view.scale < CLOSEST_BEATS_PX) return null
  return beats.map((ms, index) => (
    isInView(view, { startMs: ms, endMs: ms }) && <View key={index} style={[styles.beat, { left: ms * view.scale - left }]} />
  ))
}

function Wave ({ lane, inMs, peaks, box, view }) {
  const styles = useStyles()
  // It starts on a whole bar, so that the bars hold still as the view moves on.
  const left = Math.max(0, Math.floor((view.fromPx - box.left) / WAVE.pitchPx) * WAVE.pitchPx)
  const width = Math.min(box.width, view.toPx - box.left) - left
  const [fromMs, toMs] = [left, left + width].map((px) => inMs + px / view.scale)
  return width > 0 && (
    <View style={[styles.wave, { left }]}>
      <Waveform
        {...{ peaks, fromMs, toMs, width }}
        loops={lane.list === 'music'}
        height={WAVE.height}
        color={LANE_COLORS[lane.color].ink}
      />
    </View>
  )
}

/** A tap selects it. Once selected it can be dragged at once; before that, a drag scrubs unless it begins with a hold. */
export default memo(function LaneItem ({ lane, id, title, item, asset, top, startMs, endMs, view, isSelected }) {
  const styles = useStyles()
  const { list } = lane
  const box = boxOf({ startMs, endMs }, view.scale)
  const gesture = useMemo(() => {
    const move = () => dragItem({ list, id })
    return Gesture.Race(holdAndDragGesture(move), dragGesture(move).activeOffsetX([-3, 3]).enabled(isSelected))
  }, [list, id, isSelected])
  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <Pressable
        role='button'
        aria-label={`${lane.name}: ${title}, from ${formatSeconds(startMs)} to ${formatSeconds(endMs)}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={onTap(() => select(isSelected ? null : { list, id }))}
        style={[styles.item, { top }, targetOf(box)]}
      >
        <Bar box={box} color={lane.color} icon={lane.icon} title={title}>
          {asset && (
            <>
              <Wave lane={lane} inMs={item.inMs} peaks={asset.peaks} box={box} view={view} />
              {list === 'music' && <Beats left={box.left} view={view} />}
            </>
          )}
        </Bar>
      </Pressable>
    </GestureDetector>
  )
})

const useStyles = themedStyles((theme) => ({
  item: { position: 'absolute', height: ROW_HEIGHT, justifyContent: 'center', pointerEvents: 'auto' },
  wave: { position: 'absolute', bottom: 5, opacity: 0.7 },
  beat: { position: 'absolute', bottom: 1, width: 4, height: 4, marginLeft: -3, borderRadius: 2, backgroundColor: theme.onMedia }
}))
