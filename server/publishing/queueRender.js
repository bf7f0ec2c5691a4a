import { COUNT_LIMITS } from '@sotto/core/limits'
import sql from 'sql-template-tag'
import { tooFast } from '../errors.js'
import { enqueue } from '../jobs/enqueue.js'

/** Each member has a queue of their own, and a backlog lowers its priority, so nobody starves anybody. */
export async function queueRender (tx, { id, authorId }) {
  const { ahead } = await tx.row(sql`
    select count(*)::int as ahead from posts
    where author_id = ${authorId} and status = 'processing' and deleted_at is null and id <> ${id}`)
  if (ahead >= COUNT_LIMITS.queuedRenders.max) throw tooFast(COUNT_LIMITS.queuedRenders.message)
  await enqueue(tx, 'renderPost', { postId: id }, { queue: `render:${authorId}`, priority: ahead })
}
