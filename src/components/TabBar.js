import { StyleSheet, View } from 'react-native'
import { RADIUS, themedStyles } from '../theme'
import Badge from './ui/Badge'
import Icon from './ui/Icon'
import Text from './ui/Text'
import Tile from './ui/Tile'

const TABS = {
  index: { title: 'Feed', icon: 'home' },
  club: { title: 'Club', icon: 'compass' },
  camera: { title: 'Camera', icon: 'videocam', isRaised: true },
  chats: { title: 'Chats', icon: 'chatbubbles' },
  profile: { title: 'Profile', icon: 'person' }
}

function Tab ({ title, icon, isRaised, isSelected, badge, onPress }) {
  const styles = useStyles()
  const tone = isSelected ? 'accentText' : 'muted'
  return (
    <Tile role='tab' label={badge ? `${title}, ${badge} new` : title} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      {isRaised
        ? <View style={styles.raised}><Icon name={icon} size={26} tone='onAccent' /></View>
        : (
          <>
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant='tag' tone={tone} maxFontSizeMultiplier={1.2}>{title}</Text>
            <Badge count={badge} style={styles.badge} />
          </>
          )}
    </Tile>
  )
}

/** `badges` maps a tab's route name to its count. The Camera fills the screen, so the bar leaves for it. */
export default function TabBar ({ state, navigation, insets, badges = {} }) {
  const styles = useStyles()
  const current = state.routes[state.index].name
  if (current === 'camera') return null

  function open (name) {
    navigation.emit({ type: 'tabPress', target: state.routes.find((route) => route.name === name).key, canPreventDefault: true })
    navigation.navigate(name)
  }

  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(TABS).map(([name, tab]) => (
        <Tab key={name} {...tab} isSelected={name === current} badge={badges[name]} onPress={() => open(name)} />
      ))}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border, backgroundColor: theme.background },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center' },
  raised: {
    width: 56,
    height: 56,
    marginTop: -24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent,
    boxShadow: theme.shadow
  },
  badge: { position: 'absolute', top: 2, left: '56%' }
}))
