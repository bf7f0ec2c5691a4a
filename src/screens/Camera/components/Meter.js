import { exactLengthMs } from '@sotto/core/edit/timeline'
import { EDIT_LIMITS } from '@sotto/core/limits'
import { View } from 'react-native'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'
import { formatDuration } from '../../../utils/format'
import { useElapsed } from '../hooks/useElapsed'

const LONGEST = formatDuration(EDIT_LIMITS.durationMs.max)

/** How much of a Vibe's length is used. */
export default function Meter ({ clips, startedAt }) {
  const styles = useStyles()
  const usedMs = exactLengthMs(clips) + useElapsed(startedAt)
  if (!clips.length && !startedAt) return null
  return (
    <View role='timer' style={styles.meter}>
      {Boolean(startedAt) && <View style={styles.light} />}
      <Text variant='label' tone='onMedia' style={styles.digits}>{formatDuration(usedMs)} / {LONGEST}</Text>
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.round,
    backgroundColor: theme.mediaScrim
  },
  light: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: theme.accent },
  digits: { fontVariant: ['tabular-nums'] }
}))
