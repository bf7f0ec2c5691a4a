import { useMutation } from '@tanstack/react-query'
import { changeCachedPost, setPostLiked } from '../api/posts'
import { formatCount } from '../utils/format'
import { notifyFailure } from '../utils/notify'

/** A like button's props. A tap shows at once and is taken back if the server refuses; quick taps reach it in order. */
export function useLike (post) {
  const { mutate } = useMutation({
    scope: { id: 'likes' },
    mutationFn: ({ id, isLiked }) => setPostLiked(id, !isLiked),
    onMutate: ({ id, isLiked, likeCount }) => changeCachedPost(id, { isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) }),
    onError (error, { id, isLiked, likeCount }) {
      changeCachedPost(id, { isLiked, likeCount })
      notifyFailure(error)
    }
  })
  const [verb, look] = post.isLiked ? ['Unlike', { icon: 'heart', tone: 'accent' }] : ['Like', { icon: 'heart-outline' }]
  return { ...look, label: `${verb}, ${formatCount(post.likeCount, 'like')}`, onPress: () => mutate(post) }
}
