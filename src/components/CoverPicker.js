import Slider from '@react-native-community/slider'
import { anchorAt, timeOfAnchor } from '@sotto/core/edit/anchors'
import { frameShownAt, frameStartMs } from '@sotto/core/edit/format'
import { frameOf } from '@sotto/core/edit/project'
import { frameCountOf } from '@sotto/core/edit/timeline'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET } from '../consts'
import { stillSize } from '../device/picture/stillSize'
import { useTheme } from '../theme'
import { createClock } from '../utils/createClock'
import Picture from './Picture'
import IconButton from './ui/IconButton'
import Text from './ui/Text'

const LONG_SIDE = 160

function FrameChooser ({ frame, lastFrame, onChoose }) {
  const { accent, outline } = useTheme()
  const time = `${(frameStartMs(frame) / 1000).toFixed(2)} s`
  return (
    <View style={styles.chooser}>
      <Text variant='strong'>Cover</Text>
      <Text variant='detail' tone='muted'>The frame that people see first</Text>
      <Slider
        aria-label='Cover frame'
        aria-valuenow={Math.round(100 * frame / lastFrame)}
        aria-valuetext={time}
        value={frame}
        maximumValue={lastFrame}
        step={1}
        tapToSeek
        thumbTintColor={accent}
        minimumTrackTintColor={accent}
        maximumTrackTintColor={outline}
        onValueChange={onChoose}
        style={styles.slider}
      />
      <View style={styles.steps}>
        <IconButton icon='chevron-back' size={20} label='Earlier frame' disabled={frame <= 0} onPress={() => onChoose(frame - 1)} />
        <Text variant='label' style={styles.time}>{time}</Text>
        <IconButton icon='chevron-forward' size={20} label='Later frame' disabled={frame >= lastFrame} onPress={() => onChoose(frame + 1)} />
      </View>
    </View>
  )
}

/** The post as it will look. For a Vibe, it also picks the frame that stands for it in lists. */
export default function CoverPicker ({ draftId, project, onChange }) {
  const { kind, clips, cover } = project
  const [clock] = useState(() => createClock(() => Infinity))
  const [frame, setFrame] = useState(() => frameShownAt(timeOfAnchor(clips, cover)))
  useEffect(() => clock.seek(frameStartMs(frame)), [clock, frame])

  function choose (chosen) {
    setFrame(chosen)
    onChange(anchorAt(clips, frameStartMs(chosen)))
  }

  return (
    <View style={styles.picker}>
      <Picture label='Cover' draftId={draftId} project={project} clock={clock} size={stillSize(frameOf(project), LONG_SIDE)} />
      {kind === 'vibe' && <FrameChooser frame={frame} lastFrame={frameCountOf(clips) - 1} onChoose={choose} />}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16 },
  chooser: { flex: 1 },
  slider: { flexGrow: 0, flexBasis: TOUCH_TARGET, marginTop: 8 },
  steps: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] }
})
