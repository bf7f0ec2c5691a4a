import sql from 'sql-template-tag'
import { forgetAttachments } from '../../controllers/conversations/_messages.js'
import { discardMedia } from '../../media/attachments.js'
import { deletePosts } from '../../publishing/deletePosts.js'
import { deleteRoomMedia, deleteRooms } from '../../publishing/deleteRooms.js'

/** Removes what a deleted account's closing has already hidden. */
export default function purgeAccount ({ db, settings, payload: { userId, withRemixes } }) {
  return db.transaction(async (tx) => {
    await deletePosts(tx, sql`author_id = ${userId}`, { withRemixes })
    await deleteRooms(tx, sql`owner_id = ${userId}`)
    await deleteRoomMedia(tx, sql`author_id = ${userId}`)
    await tx.rows(sql`delete from comments where author_id = ${userId}`)
    await tx.rows(sql`delete from reports where reporter_id = ${userId}`)
    for (const table of [sql`likes`, sql`topic_follows`, sql`room_follows`, sql`room_members`, sql`pending_purges`]) {
      await tx.rows(sql`delete from ${table} where user_id = ${userId}`)
    }
    await forgetAttachments(tx, settings, userId)
    await discardMedia(tx, sql`owner_id = ${userId}`)
  })
}
