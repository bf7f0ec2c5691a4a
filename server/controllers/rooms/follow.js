import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { lockRoom } from './_present.js'

export default operation({
  route: 'PUT /rooms/:id/follow',
  params: idParams('id'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const room = await lockRoom(tx, userId, params.id)
    if (room.visibility !== 'public') throw refused('Only public rooms can be followed')
    await tx.rows(sql`insert into room_follows (user_id, room_id) values (${userId}, ${room.id}) on conflict do nothing`)
  })
})
