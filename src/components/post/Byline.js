import { router } from 'expo-router'
import { View } from 'react-native'
import { TOUCH_TARGET } from '../../consts'
import { RADIUS, themedStyles } from '../../theme'
import { formatAge } from '../../utils/format'
import Avatar from '../Avatar'
import Icon from '../ui/Icon'
import Text from '../ui/Text'
import Touchable from '../ui/Touchable'
import { AUDIENCE_LOOKS } from './audiences'

/** Who made a post, who it is for and when. */
export default function Byline ({ post: { author, audience, roomName, createdAt }, isOnMedia }) {
  const styles = useStyles()
  const { title, icon } = AUDIENCE_LOOKS[audience]
  const [strong, quiet] = isOnMedia ? ['onMedia', 'onMedia'] : ['text', 'muted']
  return (
    <Touchable role='link' onPress={() => router.push(`/user/${author.handle}`)} style={styles.byline}>
      <Avatar user={author} />
      <View style={styles.words}>
        <Text variant='strong' tone={strong} numberOfLines={1} style={styles.name}>{author.displayName}</Text>
        <View style={styles.facts}>
          <View style={[styles.badge, isOnMedia && styles.onMedia]}>
            <Icon name={icon} size={12} tone={quiet} />
            <Text variant='tag' tone={quiet} numberOfLines={1} style={styles.words}>{roomName ?? title}</Text>
          </View>
          <Text variant='caption' tone={quiet} style={styles.age}>{formatAge(createdAt)}</Text>
        </View>
      </View>
    </Touchable>
  )
}

const useStyles = themedStyles((theme) => ({
  byline: { minHeight: TOUCH_TARGET, maxWidth: '100%', alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flexShrink: 1 },
  name: { textAlign: 'left' },
  age: { flexShrink: 0 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: theme.surface
  },
  onMedia: { backgroundColor: theme.mediaScrim }
}))
