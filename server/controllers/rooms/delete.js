import sql from 'sql-template-tag'
import { canConfigureRoom } from '../../access/rooms.js'
import { idParams, operation } from '../../http/operation.js'
import { deleteRooms } from '../../publishing/deleteRooms.js'
import { assertRight } from './_present.js'

export default operation({
  route: 'DELETE /rooms/:id',
  params: idParams('id'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    await assertRight(tx, userId, params.id, canConfigureRoom, 'Only its owner can delete a room')
    await deleteRooms(tx, sql`id = ${params.id}`)
  })
})
