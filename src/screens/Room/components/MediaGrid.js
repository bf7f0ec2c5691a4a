import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { roomGridQuery } from '../../../api/rooms'
import MediaViewer from '../../../components/MediaViewer'
import PostGrid from '../../../components/PostGrid'
import PostTile from '../../../components/PostTile'
import { useWhileFocused } from '../../../hooks/useWhileFocused'
import MediaTile from './MediaTile'

const EMPTY = { icon: 'images-outline', title: 'No media yet', message: 'Photos, videos and Vibes shared here appear in this grid.' }
const MEMBERS_ONLY = { icon: 'lock-closed-outline', title: 'For members only', message: 'Only members see this room’s media.' }

export default function MediaGrid ({ room, header }) {
  const grid = useInfiniteQuery(useWhileFocused(roomGridQuery(room.id)))
  const [opened, setOpened] = useState(null)
  return (
    <>
      <PostGrid
        query={grid}
        empty={room.myRights.view ? EMPTY : MEMBERS_ONLY}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.edgeToEdge}
        getItemType={(item) => item.type}
        renderItem={({ item }) => item.type === 'post' ? <PostTile post={item} /> : <MediaTile item={item} onPress={() => setOpened(item)} />}
      />
      {opened && <MediaViewer mediaKey={opened.mediaKey} kind={opened.kind} onClose={() => setOpened(null)} />}
    </>
  )
}

const styles = StyleSheet.create({ edgeToEdge: { margin: -6, marginBottom: 6 } })
