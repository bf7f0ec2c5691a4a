import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { changeCachedPost, postQuery, retryPost } from '../../api/posts'
import { useChange } from '../../hooks/useChange'
import BlankState from '../ui/BlankState'

function Processing ({ id }) {
  const { data: post, isFetchedAfterMount } = useQuery(postQuery(id))
  const isSettled = isFetchedAfterMount && post && post.status !== 'processing'
  useEffect(() => { if (isSettled) changeCachedPost(id, post) }, [id, isSettled, post])
  const title = `Processing ${Math.round(100 * (post?.progress ?? 0))}%`
  return <BlankState icon='hourglass-outline' title={title} message='Only you can see this post until it’s ready.' />
}

function Failed ({ post, removal }) {
  const retry = useChange(retryPost, { onSuccess: (retried) => changeCachedPost(post.id, retried) })
  const actions = [{ title: 'Retry', isBusy: retry.isPending, onPress: () => retry.mutate(post.id) }, removal]
  return <BlankState icon='alert-circle-outline' title='This post couldn’t be made' message={post.failure} actions={actions} />
}

/** What its author sees of a post that has no picture: it is processing, has failed, or is withheld by a remix limit. */
export default function PostPlaceholder ({ post, onDelete }) {
  const removal = { kind: 'danger', title: 'Delete', onPress: onDelete }
  if (post.status === 'processing') return <Processing id={post.id} />
  if (post.status === 'failed') return <Failed post={post} removal={removal} />
  const message = 'It uses a Vibe that is no longer shared with you.'
  return <BlankState icon='eye-off-outline' title='This remix is hidden from you' message={message} actions={[removal]} />
}
