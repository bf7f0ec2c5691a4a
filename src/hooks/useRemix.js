import { Refusal } from '@sotto/core/limits'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { changeCachedPost, postQuery } from '../api/posts'
import { queryClient } from '../api/queryClient'
import { notifyFailure } from '../utils/notify'

export const canRemix = (post) => post.allowRemix && post.kind === 'vibe' && Boolean(post.mediaKey)

// Asking the server first spares the member an edit that could never be posted.
async function openEditor (id, begin) {
  const post = await queryClient.fetchQuery(postQuery(id))
  changeCachedPost(id, post)
  if (!canRemix(post)) throw new Refusal('This Vibe can no longer be remixed')
  router.push(`/editor/${await begin(post)}`)
}

/** Button props that open the Editor on the draft which `begin` makes from a post. */
export function useRemix (post, begin) {
  const { mutate, isPending } = useMutation({ mutationFn: (id) => openEditor(id, begin), onError: notifyFailure })
  return { isBusy: isPending, onPress: () => isPending || mutate(post.id) }
}
