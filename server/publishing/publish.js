import { sourcePostIdsOf } from '@sotto/core/edit/sources'
import sql from 'sql-template-tag'
import { attach, discardMedia } from '../media/attachments.js'
import { announce } from '../realtime/notices.js'
import { assertAudienceAllowed, requireRemixable } from './checks.js'

export const isProcessing = (postId) => sql`id = ${postId} and status = 'processing' and deleted_at is null`

/** Tells a post's author that it is no longer processing. */
export const announceSettled = ({ id, authorId }) => announce({ settledPostId: id, authorId })

/** Stores a finished render and shows the post, if it is still wanted and still allowed. */
export async function publish ({ db, media }, post, { picture, thumbnail, durationSec, width, height }) {
  const keys = await Promise.all([picture, thumbnail].map((output) => media.put({ ...output, ownerId: post.authorId })))
  try {
    await db.transaction(async (tx) => {
      await requireRemixable(tx, post.authorId, sourcePostIdsOf(post.edit))
      const published = await tx.row(sql`
        update posts set status = 'published', progress = 1, edit = null, media_key = ${keys[0]}, thumb_key = ${keys[1]},
          duration_sec = ${durationSec}, width = ${width}, height = ${height}
        where ${isProcessing(post.id)} returning audience, ${announceSettled(post)}`)
      if (!published) return
      await assertAudienceAllowed(tx, post)
      await attach(tx, { ownerId: post.authorId, keys, type: 'post', id: post.id })
      await discardMedia(tx, sql`attached_id = ${post.id} and attached_type = 'edit'`)
      await tx.rows(sql`update post_topics set is_listed = ${published.audience === 'public'} where post_id = ${post.id}`)
    })
  } finally {
    await db.transaction((tx) => discardMedia(tx, sql`key = any(${keys}::uuid[]) and attached_id is null`))
  }
}
