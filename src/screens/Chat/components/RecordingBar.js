import { View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import { TOUCH_TARGET } from '../../../consts'
import { RADIUS, themedStyles } from '../../../theme'
import { formatDuration } from '../../../utils/format'

const HINTS = { holding: 'Slide to discard', slid: 'Let go to discard' }

export default function RecordingBar ({ voice: { isRecording, level, durationMs, discard }, grip }) {
  const styles = useStyles()
  const state = durationMs && !isRecording ? 'Ready to send' : 'Recording'
  return (
    <>
      {!grip && <IconButton icon='trash-outline' size={22} tone='danger' label='Discard recording' onPress={discard} />}
      <View style={[styles.bar, grip && styles.alone, grip === 'slid' && styles.slid]}>
        <View style={[styles.light, isRecording && styles.lit, { transform: [{ scale: 1 + level }] }]} />
        <Text role='timer' variant='strong' style={styles.time}>{formatDuration(durationMs - durationMs % 1000)}</Text>
        {grip === 'holding' && <Icon name='chevron-back' size={14} tone='muted' />}
        <Text variant='detail' tone='muted' numberOfLines={1}>{HINTS[grip] ?? state}</Text>
      </View>
    </>
  )
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
    borderRadius: RADIUS.round,
    backgroundColor: theme.surface,
    userSelect: 'none'
  },
  alone: { marginLeft: 4 },
  slid: { backgroundColor: theme.dangerTint },
  light: { width: 8, height: 8, marginRight: 8, borderRadius: RADIUS.round, backgroundColor: theme.outline },
  lit: { backgroundColor: theme.danger },
  time: { flexGrow: 1, fontVariant: ['tabular-nums'] }
}))
