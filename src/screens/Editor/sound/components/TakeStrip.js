import { spanOfTake } from '@sotto/core/edit/operations/takes'
import { durationOf, slotsOf } from '@sotto/core/edit/timeline'
import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import Text from '../../../../components/ui/Text'
import Waveform from '../../../../components/Waveform'
import { themedStyles } from '../../../../theme'
import { LANE_COLORS } from '../../../../theme/lanes'
import { usePlayheadMs } from '../../hooks/usePlayheadMs'
import { clock, projectAtom } from '../../state'
import NudgedStrip, { STRIP_HEIGHT } from './NudgedStrip'

const INSET = 8
const PLAYHEAD = { width: 2, stepMs: 50 }
const NUDGE_MS = 500

function Playhead ({ xOf, recordedFromMs }) {
  const styles = useStyles()
  const [left, x] = [xOf(recordedFromMs), xOf(usePlayheadMs(PLAYHEAD.stepMs))]
  return (
    <>
      {x > left && <View style={[styles.take, styles.growing, { left, width: x - left }]} />}
      <View style={[styles.playhead, { left: x - PLAYHEAD.width / 2 }]} />
    </>
  )
}

function Take ({ project, take, xOf }) {
  const styles = useStyles()
  const { startMs, endMs } = spanOfTake(project, take)
  return (
    <View style={[styles.take, { left: xOf(startMs) }]}>
      <Waveform
        peaks={project.assets[take.assetId].peaks}
        fromMs={take.inMs}
        toMs={take.inMs + endMs - startMs}
        width={xOf(endMs) - xOf(startMs)}
        height={STRIP_HEIGHT - 2 * INSET}
        color={LANE_COLORS.takes.ink}
      />
    </View>
  )
}

/** The whole Vibe in one strip, with its cuts, its takes and the playhead, since the sheet covers the timeline. */
export default function TakeStrip ({ plan }) {
  const styles = useStyles()
  const project = useAtomValue(projectAtom)
  const msPerPixel = (width) => durationOf(project.clips) / (width - 2 * INSET)

  function gestureFor (width) {
    function scrub ({ x }) {
      clock.pause()
      clock.seek((x - INSET) * msPerPixel(width))
    }
    return Gesture.Pan().onBegin(scrub).onUpdate(scrub)
  }

  function draw (width) {
    const xOf = (ms) => INSET + ms / msPerPixel(width)
    return (
      <>
        {slotsOf(project.clips).slice(1).map(({ clip, startMs }) => <View key={clip.id} style={[styles.cut, { left: xOf(startMs) }]} />)}
        {!plan && !project.takes.length && <Text variant='caption' tone='muted' style={styles.hint}>Slide to where you’ll speak</Text>}
        {project.takes.map((take) => take.id !== plan?.replacedId && <Take key={take.id} project={project} take={take} xOf={xOf} />)}
        <Playhead xOf={xOf} recordedFromMs={plan?.startMs} />
      </>
    )
  }

  return (
    <NudgedStrip
      label='Takes along the Vibe'
      backLabel='Back half a second'
      forwardLabel='Forward half a second'
      disabled={Boolean(plan)}
      onNudge={(way) => clock.seek(clock.now() + way * NUDGE_MS)}
      gestureFor={gestureFor}
    >
      {draw}
    </NudgedStrip>
  )
}

const useStyles = themedStyles((theme) => ({
  take: { position: 'absolute', top: INSET, bottom: INSET, overflow: 'hidden', borderRadius: 6, backgroundColor: LANE_COLORS.takes.ground },
  growing: { backgroundColor: theme.accent },
  cut: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: theme.border },
  hint: { margin: 'auto', userSelect: 'none' },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: PLAYHEAD.width, backgroundColor: theme.text }
}))
