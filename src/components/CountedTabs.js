import { StyleSheet, View } from 'react-native'
import { themedStyles } from '../theme'
import Text from './ui/Text'
import Touchable from './ui/Touchable'

/** `tabs` maps each value to its `{ title, count }`. */
export default function CountedTabs ({ tabs, value, onChange }) {
  const styles = useStyles()
  return (
    <View role='tablist' style={styles.bar}>
      {Object.entries(tabs).map(([id, { title, count }]) => (
        <Touchable
          key={id}
          role='tab'
          label={count ? `${title}, ${count}` : title}
          aria-selected={id === value}
          onPress={() => onChange(id)}
          style={[styles.tab, id === value && styles.selected]}
        >
          <Text variant='label' tone={id === value ? 'accentText' : 'muted'} numberOfLines={1} style={styles.title}>{title}</Text>
          {count > 0 && <Text variant='detail' tone='muted'>{count.toLocaleString()}</Text>}
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', paddingHorizontal: 16, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
  tab: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderBottomWidth: 2,
    borderColor: theme.clear
  },
  title: { flexShrink: 1 },
  selected: { borderColor: theme.accent }
}))
