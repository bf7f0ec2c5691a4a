import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '../../theme'

export default function Spinner ({ label = 'Loading' }) {
  return <ActivityIndicator aria-label={label} color={useTheme().accent} style={styles.spinner} />
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } })
