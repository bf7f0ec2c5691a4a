import { View } from 'react-native'
import { RADIUS, themedStyles } from '../../theme'

/** `value` runs from 0 to 1. */
export default function ProgressBar ({ label, value }) {
  const styles = useStyles()
  const percent = Math.round(value * 100)
  return (
    <View role='progressbar' aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  track: { height: 4, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: theme.accentTint },
  fill: { flex: 1, borderRadius: RADIUS.round, backgroundColor: theme.accent }
}))
