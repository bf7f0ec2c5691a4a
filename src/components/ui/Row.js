import { StyleSheet, View } from 'react-native'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

/** A line of a list or a menu. `trailing` sits outside the tappable part, so it may hold buttons. */
export default function Row ({ title, detail, icon, leading, trailing, tone = 'text', hasChevron, onPress, ...props }) {
  const Body = onPress ? Touchable : View
  return (
    <View style={styles.row}>
      <Body style={styles.body} {...(onPress && { onPress })} {...props}>
        {leading ?? (icon && <Icon name={icon} tone={tone} />)}
        <View style={styles.words}>
          <Text variant={leading ? 'strong' : 'body'} tone={tone} numberOfLines={2} style={styles.line}>{title}</Text>
          {Boolean(detail) && <Text variant='detail' tone='muted' numberOfLines={3} style={styles.line}>{detail}</Text>}
        </View>
        {hasChevron && <Icon name='chevron-forward' size={18} tone='muted' />}
      </Body>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16 },
  body: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  words: { flex: 1 },
  line: { textAlign: 'left' }
})
