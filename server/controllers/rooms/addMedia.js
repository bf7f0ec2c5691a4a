import sql from 'sql-template-tag'
import * as z from 'zod'
import { canPostInRoom, isMembersOnlyNow } from '../../access/rooms.js'
import { idParams, operation } from '../../http/operation.js'
import { attach, discardMedia, requireUploads } from '../../media/attachments.js'
import { cleanUpload } from '../../media/clean.js'
import { readRoomMedia } from './_media.js'
import { assertRight, lockRoom } from './_present.js'

const assertMayPost = (db, userId, roomId) => assertRight(db, userId, roomId, canPostInRoom, 'You can’t add media to this room')

export default operation({
  route: 'POST /rooms/:id/media',
  status: 201,
  params: idParams('id'),
  body: z.object({ mediaKey: z.guid(), kind: z.enum(['photo', 'video']) }),
  async run (context) {
    const { db, userId, params, body: { mediaKey, kind } } = context
    await assertMayPost(db, userId, params.id)
    // Cleaning takes a while. If the room opens up meanwhile, this still goes to the audience that it was sent to.
    const sent = await db.row(sql`select ${isMembersOnlyNow(params.id)} as members_only`)
    const { key, thumbKey, width, height, durationSec } = await cleanUpload(context, { ownerId: userId, key: mediaKey, as: kind })

    return db.transaction(async (tx) => {
      const room = await lockRoom(tx, userId, params.id)
      await assertMayPost(tx, userId, room.id)
      await requireUploads(tx, userId, [mediaKey])
      const { id } = await tx.row(sql`
        insert into room_media (room_id, author_id, kind, media_key, thumb_key, width, height, duration_sec, members_only)
        values (${room.id}, ${userId}, ${kind}, ${key}, ${thumbKey}, ${width}, ${height}, ${durationSec},
          ${sent.membersOnly} or ${isMembersOnlyNow(room.id)})
        returning id`)
      await attach(tx, { ownerId: userId, keys: [key, thumbKey], type: 'room_media', id })
      await discardMedia(tx, sql`key = ${mediaKey}`)
      return readRoomMedia(tx, userId, room.id, id)
    })
  }
})
