import { View } from 'react-native'
import { themedStyles } from '../../../../theme'

const LIGHTS = 24
const HOT_FROM = 21

export default function LevelMeter ({ level }) {
  const styles = useStyles()
  const lit = Math.round(level * LIGHTS)
  const glowOf = (at) => at < lit && (at < HOT_FROM ? styles.lit : styles.hot)
  return (
    <View role='meter' aria-label='Microphone level' aria-valuemin={0} aria-valuemax={LIGHTS} aria-valuenow={lit} style={styles.meter}>
      {Array.from({ length: LIGHTS }, (_, at) => <View key={at} style={[styles.light, glowOf(at)]} />)}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  meter: { flexDirection: 'row', gap: 3 },
  light: { width: 4, height: 14, borderRadius: 2, backgroundColor: theme.border },
  lit: { backgroundColor: theme.success },
  hot: { backgroundColor: theme.danger }
}))
