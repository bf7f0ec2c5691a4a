import sql from 'sql-template-tag'
import * as z from 'zod'
import { canSeeComment, THREAD_RIGHTS } from '../../access/reactions.js'
import { found } from '../../errors.js'
import { memberCard } from '../users/_present.js'

export const targetFields = { targetType: z.enum(['post', 'room']), targetId: z.guid() }

export const requireThread = async (db, viewer, { targetType, targetId }) =>
  found(await db.row(THREAD_RIGHTS[targetType](viewer, targetId)))

/** A comment's thread, if the viewer can see that comment. */
export async function requireComment (db, viewer, id) {
  const thread = await requireThread(db, viewer, found(await db.row(sql`select target_type, target_id from comments where id = ${id}`)))
  found(await db.row(sql`select from comments comment where id = ${id} and ${canSeeComment(viewer, thread.roomId)}`))
  return thread
}

export const commentColumns = (viewer, thread) => sql`
  comment.id, comment.target_type, comment.target_id, comment.author_id, ${memberCard(sql`comment.author_id`)} as author,
  comment.text, comment.created_at, comment.author_id = ${viewer} or ${thread.canModerate} as can_delete`
