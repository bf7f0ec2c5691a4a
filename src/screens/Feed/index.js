import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useMemo, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { feedQuery } from '../../api/posts'
import OfflineBanner from '../../components/OfflineBanner'
import RoomsButton from '../../components/RoomsButton'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import { useWhileFocused } from '../../hooks/useWhileFocused'
import { postOutbox } from '../../outbox/posts'
import OutboxCards from './components/OutboxCards'
import PostPager from './components/PostPager'
import { usePlace } from './hooks/usePlace'

const EMPTY = {
  icon: 'sparkles-outline',
  title: 'It’s quiet here',
  message: 'Follow topics in Club or add friends',
  actions: [
    { title: 'Open Club', onPress: () => router.navigate('/club') },
    { title: 'Add friends', onPress: () => router.push('/friends') }
  ]
}

export default function Feed () {
  const feed = useInfiniteQuery(useWhileFocused(feedQuery))
  const entries = useAtomValue(postOutbox.entriesAtom)
  const [size, setSize] = useState({ width: 0, height: 0 })

  // A post that has a progress card needs no placeholder as well.
  const posts = useMemo(() => {
    const hasCard = (post) => post.status !== 'published' && entries.some(({ id }) => id === post.clientId)
    return feed.data?.pages.flatMap((page) => page.items).filter((post) => !hasCard(post)) ?? []
  }, [feed.data, entries])
  const place = usePlace({ posts, height: size.height, newestEntryId: entries.at(-1)?.id })

  function refresh () {
    place.goToTop()
    feed.refetch()
  }

  // A browser lays a covered screen out at no size, and has no pull to refresh.
  const measure = ({ nativeEvent: { layout } }) => layout.height && setSize(layout)
  const refreshButton = Platform.OS === 'web' && <IconButton icon='refresh' size={22} label='Refresh' onPress={refresh} />
  return (
    <Screen isTab title='Feed' left={refreshButton} right={<RoomsButton />} isLoading={feed.isFetching}>
      <OfflineBanner isFetching={feed.isRefetching} />
      <View style={styles.stage} onLayout={measure}>
        {size.height > 0 && <PostPager query={feed} posts={posts} empty={EMPTY} size={size} place={place} />}
        <OutboxCards entries={entries} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({ stage: { flex: 1 } })
