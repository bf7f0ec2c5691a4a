import { StyleSheet } from 'react-native'
import Text from '../../../components/ui/Text'

export default function Hint ({ children }) {
  return <Text variant='detail' tone='muted' style={styles.hint}>{children}</Text>
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 16, paddingVertical: 4 } })
