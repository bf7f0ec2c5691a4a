import { View } from 'react-native'
import { RADIUS, themedStyles } from '../../theme'
import Icon from './Icon'
import Text from './Text'

/** A sentence that the user should not miss. */
export default function Callout ({ icon, children }) {
  const styles = useStyles()
  return (
    <View style={styles.callout}>
      <Icon name={icon} size={20} tone='accentText' />
      <Text variant='detail' style={styles.words}>{children}</Text>
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  callout: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: RADIUS.control, backgroundColor: theme.accentTint },
  words: { flex: 1 }
}))
