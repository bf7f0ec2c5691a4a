import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { setTopicFollowed, topicPostsQuery, topicsQuery } from '../../api/topics'
import PostGrid from '../../components/PostGrid'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import Text from '../../components/ui/Text'
import { useChange } from '../../hooks/useChange'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import { topicLook } from '../../theme/topics'

function FollowBar ({ topic: { slug, isFollowed } }) {
  const follow = useChange(() => setTopicFollowed(slug, !isFollowed))
  const look = isFollowed ? { kind: 'tinted', icon: 'checkmark', title: 'Following' } : { icon: 'add', title: 'Follow topic' }
  return (
    <View style={styles.bar}>
      <Text variant='detail' tone='muted' style={styles.words}>{isFollowed ? 'New posts appear in your Feed' : 'Public posts, newest first'}</Text>
      <Button isCompact {...look} isBusy={follow.isPending} onPress={() => follow.mutate()} />
    </View>
  )
}

export default function Topic ({ slug }) {
  const topic = useQuery(topicsQuery).data?.find((candidate) => candidate.slug === slug)
  const posts = useInfiniteQuery(useWhileFocused(topicPostsQuery(slug)))
  const empty = {
    icon: topicLook(slug).icon,
    title: 'Nothing here yet',
    message: 'Post something in public with this topic, and be the first.',
    actions: [{ title: 'Make a Vibe', onPress: () => router.navigate('/camera') }]
  }
  return (
    <Screen title={topic?.name ?? 'Club'} isLoading={posts.isFetching}>
      {topic && <FollowBar topic={topic} />}
      <PostGrid query={posts} empty={empty} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 16, paddingRight: 8, paddingTop: 8 },
  words: { flex: 1 }
})
