import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

/** A padded page that scrolls and keeps the focused field above the keyboard. */
export default function FormScroll ({ children }) {
  return (
    <KeyboardAwareScrollView bottomOffset={96} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.page}>
      {children}
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({ page: { flexGrow: 1, gap: 20, padding: 16 } })
