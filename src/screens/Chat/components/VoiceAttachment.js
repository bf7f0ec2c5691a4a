import { VOICE_BARS } from '@sotto/core/chat'
import { PEAKS_PER_SECOND } from '@sotto/core/edit/levels'
import { StyleSheet, View } from 'react-native'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import Waveform from '../../../components/Waveform'
import { useTheme } from '../../../theme'
import { formatDuration } from '../../../utils/format'
import { useAttachmentStyles } from './attachmentStyles'
import UploadControl from './UploadControl'
import { useVoicePlayback } from './VoicePlayback'

const ONE_BAR_A_PEAK = { fromMs: 0, toMs: VOICE_BARS * 1000 / PEAKS_PER_SECOND, width: VOICE_BARS * 4, height: 28 }

function Bars ({ peaks, tone, played }) {
  const bars = <Waveform peaks={peaks} color={useTheme()[tone]} {...ONE_BAR_A_PEAK} />
  return (
    <View>
      <View style={styles.ahead}>{bars}</View>
      <View style={[styles.played, { width: `${Math.min(played, 1) * 100}%` }]}>{bars}</View>
    </View>
  )
}

export default function VoiceAttachment ({ attachment: { key, durationSec, peaks }, entry, tone }) {
  const { row, disc } = useAttachmentStyles()
  const { isHushed, toggle, ...playback } = useVoicePlayback()
  const { isPlaying, positionSec = 0 } = playback.key === key ? playback : {}
  const [icon, verb] = isPlaying ? ['pause', 'Pause'] : ['play', 'Play']
  const label = `${verb} voice message, ${formatDuration(durationSec * 1000)}`
  return (
    <View style={row}>
      {entry
        ? <UploadControl entry={entry} />
        : <IconButton icon={icon} label={label} disabled={isHushed} tone='accentText' style={disc} onPress={() => toggle(key)} />}
      <Bars peaks={peaks} tone={tone} played={positionSec / durationSec} />
      <Text variant='tag' tone={tone} style={styles.time}>{formatDuration((positionSec || durationSec) * 1000)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ahead: { opacity: 0.5 },
  played: { position: 'absolute', overflow: 'hidden' },
  time: { fontVariant: ['tabular-nums'] }
})
