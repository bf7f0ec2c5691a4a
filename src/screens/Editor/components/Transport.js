import { useAtomValue } from 'jotai'
import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import { stepFrames, togglePlay } from '../commands'
import { usePlayheadMs } from '../hooks/usePlayheadMs'
import { clock, durationAtom } from '../state'
import { SCALE, scaleAtom, ZOOM_STEP, zoomBy } from '../timeline/view'
import { formatPosition } from '../times'

function Time () {
  const durationMs = useAtomValue(durationAtom)
  return (
    <Text role='timer' variant='tag' numberOfLines={1} maxFontSizeMultiplier={1} style={styles.time}>
      {formatPosition(usePlayheadMs(1000))}
      <Text variant='caption' tone='muted' maxFontSizeMultiplier={1} style={styles.digits}> / {formatPosition(durationMs)}</Text>
    </Text>
  )
}

function Zoom () {
  const scale = useAtomValue(scaleAtom)
  const look = { size: 22, tone: 'muted' }
  return (
    <>
      <IconButton
        {...look}
        icon='remove-circle-outline'
        label='Zoom out'
        disabled={scale <= SCALE.min}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        {...look}
        icon='add-circle-outline'
        label='Zoom in'
        disabled={scale >= SCALE.max}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </>
  )
}

export default function Transport ({ canZoom }) {
  const isPlaying = useSyncExternalStore(clock.subscribe, clock.isPlaying)
  return (
    <View style={styles.transport}>
      <View style={styles.side}><Time /></View>
      <IconButton icon='chevron-back' size={18} tone='muted' label='Back one frame' onPress={() => stepFrames(-1)} />
      <IconButton icon={isPlaying ? 'pause' : 'play'} label={isPlaying ? 'Pause' : 'Play'} onPress={togglePlay} />
      <IconButton icon='chevron-forward' size={18} tone='muted' label='Forward one frame' onPress={() => stepFrames(1)} />
      <View style={[styles.side, styles.right]}>{canZoom && <Zoom />}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  side: { flex: 1, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  time: { paddingLeft: 8, fontVariant: ['tabular-nums'] },
  digits: { fontVariant: ['tabular-nums'] }
})
