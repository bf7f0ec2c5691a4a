import { View } from 'react-native'
import { RADIUS, themedStyles } from '../../theme'
import Text from './Text'

export default function Badge ({ count, style }) {
  const styles = useStyles()
  if (!count) return null
  return (
    <View style={[styles.badge, style]}>
      <Text variant='tag' tone='onAccent' maxFontSizeMultiplier={1.2}>{count > 99 ? '99+' : count}</Text>
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent
  }
}))
