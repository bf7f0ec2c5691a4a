import { View } from 'react-native'
import { RADIUS, themedStyles } from '../../theme'
import Text from './Text'

/** A titled card of rows. */
export default function Section ({ title, note, children }) {
  const styles = useStyles()
  return (
    <View style={styles.section}>
      {title && <Text role='heading' aria-level={2} variant='label'>{title}</Text>}
      <View style={styles.card}>{children}</View>
      {note && <Text variant='detail' tone='muted'>{note}</Text>}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  section: { gap: 8 },
  card: { paddingVertical: 4, borderRadius: RADIUS.card, backgroundColor: theme.surface }
}))
