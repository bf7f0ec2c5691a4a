import { ScrollView, StyleSheet } from 'react-native'
import Text from '../../../components/ui/Text'

/** A sheet's controls, centred in the room it has, over a line of help. */
export default function SheetBody ({ hint, children }) {
  return (
    <ScrollView contentContainerStyle={styles.body}>
      {children}
      {hint && <Text variant='detail' tone='muted' style={styles.hint}>{hint}</Text>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingBottom: 16 },
  hint: { paddingHorizontal: 24, textAlign: 'center' }
})
