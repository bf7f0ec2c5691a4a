import { useAtom } from 'jotai'
import { useRef, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import Button from '../../../components/ui/Button'
import Row from '../../../components/ui/Row'
import Sheet from '../../../components/ui/Sheet'
import Text from '../../../components/ui/Text'
import { dialogAtom } from '../../../state'

/** Shows what `askToConfirm` and `openMenu` ask for. */
export default function Dialogs () {
  const [dialog, setDialog] = useAtom(dialogAtom)
  const [leaving, setLeaving] = useState(null)
  const outcome = useRef()
  if (!dialog) return null

  function finish () {
    setDialog(null)
    outcome.current?.()
  }

  // iOS presents one modal at a time, so a choice that opens a picker has to wait until this one has gone.
  const closeWith = (action) => () => {
    outcome.current = action
    if (Platform.OS === 'ios') setLeaving(dialog)
    else finish()
  }

  const { title, message, verb, choices, onConfirm, onCancel } = dialog
  return (
    <Sheet title={title} visible={leaving !== dialog} onClose={closeWith(onCancel)} onDismiss={leaving === dialog ? finish : undefined}>
      {choices?.map(({ label, icon, isDestructive, onPress }) => (
        <Row key={label} title={label} icon={icon} tone={isDestructive ? 'danger' : 'text'} onPress={closeWith(onPress)} />
      ))}
      {verb && (
        <View style={styles.question}>
          <Text tone='muted' style={styles.message}>{message}</Text>
          <Button kind='danger' title={verb} onPress={closeWith(onConfirm)} />
          <Button kind='neutral' title='Cancel' onPress={closeWith(onCancel)} />
        </View>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  question: { gap: 8, paddingHorizontal: 16, paddingBottom: 8 },
  message: { marginBottom: 12 }
})
