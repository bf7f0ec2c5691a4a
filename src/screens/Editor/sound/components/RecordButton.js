import { ActivityIndicator, View } from 'react-native'
import Icon from '../../../../components/ui/Icon'
import Text from '../../../../components/ui/Text'
import Tile from '../../../../components/ui/Tile'
import { RADIUS, themedStyles, useTheme } from '../../../../theme'

const LABELS = { idle: 'Record', recording: 'Stop recording', saving: 'Saving the take' }

function Face ({ phase, count }) {
  const theme = useTheme()
  if (phase === 'counting') return <Text variant='title' tone='onAccent' maxFontSizeMultiplier={1.2}>{Math.max(1, count)}</Text>
  if (phase === 'starting' || phase === 'saving') return <ActivityIndicator aria-hidden color={theme.onAccent} />
  return <Icon name={phase === 'idle' ? 'mic' : 'stop'} size={28} tone='onAccent' />
}

export default function RecordButton ({ phase, count, onPress }) {
  const styles = useStyles()
  return (
    <Tile label={LABELS[phase] ?? 'Cancel recording'} disabled={phase === 'saving'} style={styles.ring} onPress={onPress}>
      <View style={styles.disc}><Face phase={phase} count={count} /></View>
    </Tile>
  )
}

const useStyles = themedStyles((theme) => ({
  ring: { padding: 4, borderRadius: RADIUS.round, borderWidth: 3, borderColor: theme.text },
  disc: { width: 60, height: 60, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: theme.accent }
}))
