import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { profilePostsQuery } from '../../../api/people'
import Avatar from '../../../components/Avatar'
import PostGrid from '../../../components/PostGrid'
import Text from '../../../components/ui/Text'
import { useWhileFocused } from '../../../hooks/useWhileFocused'
import { formatCount } from '../../../utils/format'
import Relationship from './Relationship'
import Shortcuts from './Shortcuts'

const NONE_OF_MINE = {
  icon: 'videocam-outline',
  title: 'No posts yet',
  message: 'You choose who sees each one.',
  actions: [{ title: 'Make a Vibe', onPress: () => router.navigate('/camera') }]
}
const NONE_OF_THEIRS = { icon: 'images-outline', title: 'No posts to show', message: 'Posts shared with you appear here.' }

export default function ProfileGrid ({ user, isMine }) {
  const posts = useInfiniteQuery(useWhileFocused(profilePostsQuery(user.handle)))
  const header = (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={user} size={80} />
        <View style={styles.names}>
          <Text role='heading' aria-level={2} variant='title' style={styles.name}>{user.displayName}</Text>
          <Text variant='detail' tone='muted'>@{user.handle}</Text>
          <Text variant='label'>{formatCount(user.friendCount, 'friend')}</Text>
        </View>
      </View>
      {Boolean(user.bio) && <Text>{user.bio}</Text>}
      {isMine ? <Shortcuts requestCount={user.friendRequestCount} /> : <Relationship user={user} />}
    </View>
  )
  return <PostGrid query={posts} empty={isMine ? NONE_OF_MINE : NONE_OF_THEIRS} ListHeaderComponent={header} />
}

const styles = StyleSheet.create({
  header: { gap: 16, padding: 10, paddingBottom: 16 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  names: { flex: 1 },
  name: { textAlign: 'left' }
})
