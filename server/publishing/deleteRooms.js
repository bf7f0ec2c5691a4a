import sql from 'sql-template-tag'
import { discardMedia } from '../media/attachments.js'

const anyOf = (rows) => sql`any(${rows.map((row) => row.id)}::uuid[])`

export async function deleteRoomMedia (tx, condition) {
  const items = anyOf(await tx.rows(sql`delete from room_media where ${condition} returning id`))
  await discardMedia(tx, sql`attached_id = ${items}`)
}

/** Deletes the matching rooms with their media and threads. Posts made to them stay, for their authors alone. */
export async function deleteRooms (tx, condition) {
  const rooms = anyOf(await tx.rows(sql`select id from rooms where ${condition} for update`))
  await deleteRoomMedia(tx, sql`room_id = ${rooms}`)
  await tx.rows(sql`delete from comments where target_id = ${rooms}`)
  await tx.rows(sql`delete from rooms where id = ${rooms}`)
  await tx.rows(sql`delete from tallies where target_id = ${rooms}`)
}
