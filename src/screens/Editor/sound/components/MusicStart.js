import { slideMusic, startOnBeat } from '@sotto/core/edit/operations/music'
import { spanOf } from '@sotto/core/edit/spans'
import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import Text from '../../../../components/ui/Text'
import Waveform from '../../../../components/Waveform'
import { RADIUS, useTheme } from '../../../../theme'
import { LANE_COLORS } from '../../../../theme/lanes'
import { applyEdit, clock, previewEdit, projectAtom } from '../../state'
import { formatPosition } from '../../times'
import { playFrom } from '../playSpan'
import NudgedStrip, { STRIP_HEIGHT } from './NudgedStrip'

const WINDOW = { share: 0.6, leastWidth: 12, border: 2 }
const STRIPS_PER_TRACK = 4
const WAVE_HEIGHT = 40
const NUDGE_MS = 100

/** The track's waveform, which slides under a window as long as the music plays. */
export default function MusicStart () {
  const theme = useTheme()
  const project = useAtomValue(projectAtom)
  const { inMs, assetId } = project.music
  const { peaks, durationMs, bpm } = project.assets[assetId]
  const { startMs, endMs } = spanOf(project, { list: 'music' })
  const heardMs = Math.min(endMs - startMs, durationMs)
  const msPerPixel = (width) => Math.max(heardMs / WINDOW.share, durationMs / STRIPS_PER_TRACK) / width

  function settle (byMs) {
    applyEdit((before) => startOnBeat(slideMusic(before, byMs)))
    playFrom(startMs)
  }

  const gestureFor = (width) => Gesture.Pan()
    .onStart(() => clock.pause())
    .onUpdate(({ translationX }) => previewEdit((before) => slideMusic(before, -translationX * msPerPixel(width))))
    .onEnd(({ translationX }) => settle(-translationX * msPerPixel(width)))

  const nudge = (way, width) => settle(way * (bpm ? 60_000 / bpm : Math.ceil(msPerPixel(width) / 2 / NUDGE_MS) * NUDGE_MS))

  function draw (width) {
    const scale = msPerPixel(width)
    const windowWidth = Math.max(WINDOW.leastWidth, heardMs / scale)
    const left = (width - windowWidth) / 2
    const toMs = durationMs + heardMs
    const waveAt = (x, color) => (
      <View style={[styles.wave, { transform: [{ translateX: x - inMs % durationMs / scale }] }]}>
        <Waveform loops peaks={peaks} fromMs={0} toMs={toMs} width={toMs / scale} height={WAVE_HEIGHT} color={color} />
      </View>
    )
    return (
      <>
        {waveAt(left, theme.outline)}
        <View style={[styles.window, { left, width: windowWidth }]}>{waveAt(0, LANE_COLORS.music.ink)}</View>
        <View style={[styles.frame, { left, width: windowWidth }]} />
      </>
    )
  }

  return (
    <View style={styles.start}>
      <NudgedStrip
        label='Music waveform'
        backLabel='Start earlier in the track'
        forwardLabel='Start later in the track'
        onNudge={nudge}
        gestureFor={gestureFor}
      >
        {draw}
      </NudgedStrip>
      <Text variant='caption' tone='muted' style={styles.caption}>Starts at {formatPosition(inMs)}. Slide to change.</Text>
    </View>
  )
}

const PLACED = { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.control }

const styles = StyleSheet.create({
  start: { gap: 4 },
  wave: { position: 'absolute', left: 0, top: (STRIP_HEIGHT - WAVE_HEIGHT) / 2 },
  window: { ...PLACED, overflow: 'hidden', backgroundColor: LANE_COLORS.music.ground },
  frame: { ...PLACED, borderWidth: WINDOW.border, borderColor: LANE_COLORS.music.ink },
  caption: { textAlign: 'center', fontVariant: ['tabular-nums'] }
})
