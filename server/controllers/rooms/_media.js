import sql from 'sql-template-tag'
import { canModerateRoom, canSeeRoomMedia } from '../../access/rooms.js'
import { olderThan, pageLimit } from '../../db/paging.js'
import { found } from '../../errors.js'
import { memberCard } from '../users/_present.js'

const mediaWhere = (db, viewer, condition) => db.rows(sql`
  select item.id, item.room_id, item.author_id, ${memberCard(sql`item.author_id`)} as author, item.kind, item.media_key,
    item.thumb_key, item.width, item.height, item.duration_sec, item.created_at,
    item.author_id = ${viewer} or ${canModerateRoom(viewer, sql`item.room_id`)} as can_delete
  from room_media item where ${condition} and ${canSeeRoomMedia(viewer)}
  order by item.created_at desc, item.id desc ${pageLimit}`)

export const readRoomMedia = async (db, viewer, roomId, id) =>
  found((await mediaWhere(db, viewer, sql`item.id = ${id}`)).find((item) => item.roomId === roomId))

export const listRoomMedia = (db, viewer, roomId, cursor) =>
  mediaWhere(db, viewer, sql`item.room_id = ${roomId} and ${olderThan(cursor, 'item.created_at, item.id')}`)
