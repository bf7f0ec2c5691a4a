import { useInfiniteQuery } from '@tanstack/react-query'
import { useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { commentsQuery } from '../../../api/comments'
import CommentComposer from '../../../components/comments/CommentComposer'
import CommentRow from '../../../components/comments/CommentRow'
import PagedList from '../../../components/PagedList'
import Text from '../../../components/ui/Text'
import { useWhileFocused } from '../../../hooks/useWhileFocused'
import Overview from './Overview'
import Remixes from './Remixes'
import Stage from './Stage'

const HEADING_HEIGHT = 48

/** A published post, with its comments under it. */
export default function Thread ({ post, onMenu }) {
  const comments = useInfiniteQuery(useWhileFocused(commentsQuery('post', post.id)))
  const list = useRef()
  const showComments = () => list.current?.scrollToOffset({ offset: list.current.getFirstItemOffset() - HEADING_HEIGHT, animated: true })
  const showNewComment = () => comments.refetch().then(() => requestAnimationFrame(showComments))
  const header = (
    <>
      <Stage post={post} onMenu={onMenu} />
      <Overview post={post} onComments={showComments} />
      <Remixes postId={post.id} />
      <Text role='heading' aria-level={2} variant='strong' style={styles.heading}>Comments</Text>
      {!post.canComment && <Text variant='detail' tone='muted' style={styles.note}>Comments are off.</Text>}
    </>
  )
  const none = post.canComment ? <Text variant='detail' tone='muted' style={styles.note}>No comments yet. Be the first.</Text> : null
  return (
    <>
      <PagedList
        ref={list}
        query={comments}
        ListHeaderComponent={header}
        {...comments.data && { ListEmptyComponent: none }}
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        renderItem={({ item }) => <CommentRow comment={item} />}
      />
      {post.canComment && <CommentComposer targetType='post' targetId={post.id} onSent={showNewComment} />}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4 },
  note: { paddingHorizontal: 16, paddingBottom: 24 }
})
