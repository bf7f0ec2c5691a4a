import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { deleteRoomMedia } from '../../publishing/deleteRooms.js'
import { readRoomMedia } from './_media.js'

export default operation({
  route: 'DELETE /rooms/:id/media/:mediaId',
  params: idParams('id', 'mediaId'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const { id, canDelete } = await readRoomMedia(tx, userId, params.id, params.mediaId)
    if (!canDelete) throw refused('Only its author, the owner and admins can delete this')
    await deleteRoomMedia(tx, sql`id = ${id}`)
  })
})
