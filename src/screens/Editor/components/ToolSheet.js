import { View } from 'react-native'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'
import { closeSheet } from '../state'

/** A tool's panel. It takes the place of the timeline and the tool row, so the preview stays in view. */
export default function ToolSheet ({ title, accessory, onDone = closeSheet, children }) {
  const styles = useStyles()
  return (
    <View role='region' aria-label={title} style={styles.sheet}>
      <View style={styles.header}>
        <Text role='heading' aria-level={2} variant='strong' numberOfLines={1} style={styles.title}>{title}</Text>
        {accessory}
        <IconButton icon='checkmark' label='Done' tone='accent' onPress={() => onDone()} />
      </View>
      {children}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  sheet: { flex: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, backgroundColor: theme.raised },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  title: { flex: 1 }
}))
