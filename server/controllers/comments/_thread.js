import sql from 'sql-template-tag'
import * as z from 'zod'
import { THREAD_RIGHTS } from '../../access/reactions.js'
import { found } from '../../errors.js'
import { memberCard } from '../users/_present.js'

export const targetFields = { targetType: z.enum(['post', 'room']), targetId: z.guid() }

export const requireThread = async (db, viewer, { targetType, targetId }) =>
  found(await db.row(THREAD_RIGHTS[targetType](viewer, targetId)))

export const commentColumns = (viewer, thread) => sql`
  comment.id, comment.target_type, comment.target_id, comment.author_id, ${memberCard(sql`comment.author_id`)} as author,
  comment.text, comment.created_at, comment.author_id = ${viewer} or ${thread.canModerate} as can_delete`
