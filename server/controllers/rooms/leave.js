import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { readRoom } from './_present.js'

export default operation({
  route: 'POST /rooms/:id/leave',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    const { myRole } = await readRoom(db, userId, params.id)
    if (myRole === 'owner') throw refused('An owner can’t leave their room, but can delete it')
    // This also declines an invite or withdraws a request. A removal stays on record.
    await db.rows(sql`delete from room_members where room_id = ${params.id} and user_id = ${userId} and status <> 'removed'`)
  }
})
