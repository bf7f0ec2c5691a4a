import { FPS, frameStartMs, roundToFrame } from '@sotto/core/edit/format'
import { useAtomValue } from 'jotai'
import { Pressable, View } from 'react-native'
import Text from '../../../components/ui/Text'
import { themedStyles } from '../../../theme'
import { formatDuration } from '../../../utils/format'
import { stepFrames } from '../commands'
import { usePlayheadMs } from '../hooks/usePlayheadMs'
import { clock, durationAtom } from '../state'
import { formatSeconds } from '../times'
import { onTap } from './drag'
import { Scrolling } from './Scrolling'
import { rangeOf, RULER_HEIGHT } from './sizes'
import { timeAt, viewAtom } from './view'

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }]
const LABEL_WIDTH = 56
const STEPS_IN_FRAMES = [2, 5, 10, 15, ...[1, 2, 5, 10, 15, 30, 60].map((seconds) => seconds * FPS)]

const labelOf = (frame) => frame % FPS ? `${frame % FPS}f` : formatDuration(frameStartMs(frame))

function Marks () {
  const styles = useStyles()
  const { scale, fromPx, toPx } = useAtomValue(viewAtom)
  const step = STEPS_IN_FRAMES.find((frames) => frameStartMs(frames) * scale >= LABEL_WIDTH)
  const width = frameStartMs(step) * scale
  return rangeOf(Math.max(0, Math.floor(fromPx / width)), Math.floor(toPx / width)).map((mark) => (
    <View key={mark} aria-hidden style={[styles.mark, { left: (mark - 0.5) * width, width }]}>
      <Text variant='caption' tone='muted' maxFontSizeMultiplier={1}>{labelOf(mark * step)}</Text>
      <View style={styles.dot} />
    </View>
  ))
}

const jumpToTap = onTap(({ nativeEvent: { pageX } }) => pageX > 0 && clock.seek(roundToFrame(timeAt(pageX))))

function PlayheadControl ({ style }) {
  const ms = usePlayheadMs(1000)
  return (
    <Pressable
      role='slider'
      aria-label='Playhead'
      aria-valuemin={0}
      aria-valuemax={Math.round(useAtomValue(durationAtom))}
      aria-valuenow={Math.round(ms)}
      aria-valuetext={formatSeconds(ms)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => stepFrames(nativeEvent.actionName === 'increment' ? FPS : -FPS)}
      onPress={jumpToTap}
      style={style}
    />
  )
}

export default function Ruler () {
  const styles = useStyles()
  return (
    <View style={styles.ruler}>
      <Scrolling><Marks /></Scrolling>
      <PlayheadControl style={styles.ruler} />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  ruler: { height: RULER_HEIGHT },
  mark: { position: 'absolute', top: 2, alignItems: 'center' },
  dot: { position: 'absolute', top: 7, right: -1, width: 2, height: 2, borderRadius: 1, backgroundColor: theme.outline }
}))
