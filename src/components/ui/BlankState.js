import { StyleSheet, View } from 'react-native'
import Button from './Button'
import IconDisc from './IconDisc'
import Text from './Text'

/** Says why there is nothing to show and what to do next. `actions` are up to two sets of Button props. */
export default function BlankState ({ icon, title, message, actions = [] }) {
  return (
    <View style={styles.blank}>
      <IconDisc icon={icon} size={80} />
      <View style={styles.words}>
        <Text role='heading' aria-level={2} variant='heading' style={styles.centred}>{title}</Text>
        {message && <Text tone='muted' style={styles.centred}>{message}</Text>}
      </View>
      <View style={styles.actions}>
        {actions.map((action, index) => <Button key={action.title} kind={index ? 'tinted' : 'primary'} {...action} />)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, paddingHorizontal: 24, paddingVertical: 40 },
  words: { gap: 8, maxWidth: 320 },
  centred: { textAlign: 'center' },
  actions: { gap: 12, minWidth: 220 }
})
