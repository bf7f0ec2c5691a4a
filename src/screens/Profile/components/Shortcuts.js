import { router } from 'expo-router'
import { View } from 'react-native'
import Badge from '../../../components/ui/Badge'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Tile from '../../../components/ui/Tile'
import { RADIUS, themedStyles } from '../../../theme'
import { formatCount } from '../../../utils/format'

function Shortcut ({ title, label = title, icon, badge, href }) {
  const styles = useStyles()
  return (
    <Tile label={label} onPress={() => router.push(href)} style={styles.shortcut}>
      <Icon name={icon} tone='accentText' />
      <Text variant='tag' numberOfLines={1}>{title}</Text>
      <Badge count={badge} style={styles.badge} />
    </Tile>
  )
}

export default function Shortcuts ({ requestCount }) {
  const styles = useStyles()
  const friendsLabel = requestCount ? `Friends, ${formatCount(requestCount, 'request')}` : 'Friends'
  return (
    <View style={styles.row}>
      <Shortcut title='Edit' label='Edit profile' icon='create-outline' href='/edit-profile' />
      <Shortcut title='Friends' label={friendsLabel} icon='people-outline' badge={requestCount} href='/friends' />
      <Shortcut title='Circles' icon='disc-outline' href='/circles' />
      <Shortcut title='Drafts' icon='film-outline' href='/drafts' />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', gap: 8 },
  shortcut: { flex: 1, alignItems: 'center', gap: 4, paddingVertical: 12, borderRadius: RADIUS.card, backgroundColor: theme.surface },
  badge: { position: 'absolute', top: 4, right: 4 }
}))
