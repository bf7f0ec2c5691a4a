import { useInfiniteQuery } from '@tanstack/react-query'
import { StyleSheet } from 'react-native'
import { commentsQuery } from '../../../api/comments'
import CommentComposer from '../../../components/comments/CommentComposer'
import CommentRow from '../../../components/comments/CommentRow'
import PagedList from '../../../components/PagedList'
import Text from '../../../components/ui/Text'
import { useWhileFocused } from '../../../hooks/useWhileFocused'

const REFRESH_MS = 10_000
const EMPTY = { icon: 'chatbubble-outline', title: 'No comments yet', message: 'The room’s conversation appears here.' }
const WHY_NOT = { off: 'Comments are off in this room', admins: 'Only admins can comment here', members: 'Only members can comment here' }

export default function Thread ({ room, header }) {
  const comments = useInfiniteQuery(useWhileFocused({ ...commentsQuery('room', room.id), refetchInterval: REFRESH_MS }))
  return (
    <>
      <PagedList query={comments} empty={EMPTY} ListHeaderComponent={header} renderItem={({ item }) => <CommentRow comment={item} />} />
      {room.myRights.comment
        ? <CommentComposer targetType='room' targetId={room.id} />
        : <Text variant='detail' tone='muted' style={styles.note}>{WHY_NOT[room.canComment]}</Text>}
    </>
  )
}

const styles = StyleSheet.create({ note: { padding: 16, textAlign: 'center' } })
