import { useInfiniteQuery } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import { remixesQuery } from '../../../api/posts'
import PagedList from '../../../components/PagedList'
import PostTile from '../../../components/PostTile'
import Text from '../../../components/ui/Text'
import { useWhileFocused } from '../../../hooks/useWhileFocused'

const renderItem = ({ item }) => <View style={styles.tile}><PostTile post={item} /></View>

/** The Vibes made from this one, as far as the viewer may see them. */
export default function Remixes ({ postId }) {
  const remixes = useInfiniteQuery(useWhileFocused(remixesQuery(postId)))
  if (!remixes.data?.pages[0].items.length) return null
  return (
    <>
      <Text role='heading' aria-level={2} variant='strong' style={styles.heading}>Remixes</Text>
      <View style={styles.strip}>
        <PagedList horizontal query={remixes} onRefresh={undefined} renderItem={renderItem} contentContainerStyle={styles.tiles} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 },
  strip: { height: 168 },
  tiles: { paddingHorizontal: 14 },
  tile: { width: 112 }
})
