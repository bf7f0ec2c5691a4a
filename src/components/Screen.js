import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TOUCH_TARGET } from '../consts'
import { useBackButton } from '../device/useBackButton'
import { themedStyles, useTheme } from '../theme'
import { goBack } from '../utils/goBack'
import IconButton from './ui/IconButton'
import LoadingLine from './ui/LoadingLine'
import Text from './ui/Text'

function TitleBar ({ title, left, right, isLoading }) {
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      <Text role='heading' variant='heading' numberOfLines={1} style={styles.title}>{title}</Text>
      <View style={[styles.side, styles.right]}>{right}</View>
      {isLoading && <LoadingLine />}
    </View>
  )
}

/** A screen's ground, clear of the system bars, under a title bar if it has a `title`. A tab has no Back. */
export default function Screen ({ title, isTab, onBack = goBack, left, children, ...bar }) {
  const styles = useStyles()
  const { isDark } = useTheme()
  const isFocused = useIsFocused()
  useBackButton(isFocused && onBack !== goBack, onBack)
  const { top, bottom } = useSafeAreaInsets()
  const back = !isTab && <IconButton icon='chevron-back' label='Back' onPress={onBack} />
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: isTab ? 0 : bottom }]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {title !== undefined && <TitleBar title={title} left={left ?? back} {...bar} />}
      {children}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border
  },
  side: { flex: 1, minWidth: 2 * TOUCH_TARGET, flexDirection: 'row' },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' }
}))
