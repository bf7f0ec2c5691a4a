import { changeCachedPost, postQuery, RENDER_POLL_MS } from '../api/posts'
import { queryClient } from '../api/queryClient'
import { readDraft, saveDraft } from '../drafts/store'
import { isReachableAtom, store } from '../state'
import { notifyFailure } from '../utils/notify'

/** Follows each post that the server has, until it is published or deleted. One that failed may be retried from any screen. */
export function watchRenders (outbox, reporterFor) {
  const entries = () => store.get(outbox.entriesAtom)
  const finishing = new Set()

  async function finish ({ id, draftId }, post) {
    finishing.add(id)
    try {
      changeCachedPost(post.id, post)
      if (await readDraft(draftId)) await saveDraft(draftId, { postedAt: Date.now() })
      await queryClient.invalidateQueries({ queryKey: ['posts'] })
    } finally {
      await outbox.remove(id)
      finishing.delete(id)
    }
  }

  async function follow (entry, { data: post, error }) {
    if (error) return error.status === 404 && outbox.remove(entry.id)
    reporterFor(entry.id)('processing', post.progress)
    if (post.status === 'published') return finish(entry, post)
    const status = post.status === 'failed' ? 'failed' : 'sent'
    if (![status, 'waiting'].includes(entry.status)) await outbox.save(entry.id, { status, failure: post.failure })
  }

  queryClient.getQueryCache().subscribe(({ action, query: { queryKey: [kind, id], state } }) => {
    const entry = kind === 'post' && ['success', 'error'].includes(action?.type) && entries().find(({ postId }) => postId === id)
    if (entry && !finishing.has(entry.id)) follow(entry, state).catch(notifyFailure)
  })

  const rendering = () => entries().filter(({ status }) => status === 'sent')
  const poll = () => store.get(isReachableAtom) && rendering().forEach(({ postId }) => queryClient.prefetchQuery(postQuery(postId)))

  let polling
  store.sub(outbox.entriesAtom, () => {
    clearInterval(polling)
    if (rendering().length) polling = setInterval(poll, RENDER_POLL_MS)
  })
}
