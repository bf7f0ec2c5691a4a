import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { deleteRoomMedia } from '../../publishing/deleteRooms.js'
import { readRoomMedia } from './_media.js'

export default operation({
  route: 'DELETE /rooms/:id/media/:mediaId',
  params: idParams('id', 'mediaId'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const isItem = sql`id = ${params.mediaId} and room_id = ${params.id}`
    // Authors may take their media back even from a room that they can no longer see.
    const isAuthor = await tx.row(sql`select from room_media where ${isItem} and author_id = ${userId}`)
    const canDelete = isAuthor || (await readRoomMedia(tx, userId, params.id, params.mediaId)).canDelete
    if (!canDelete) throw refused('Only its author, the owner and admins can delete this')
    await deleteRoomMedia(tx, isItem)
  })
})
