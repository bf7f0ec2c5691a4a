import sql from 'sql-template-tag'
import { idParams, operation } from '../../http/operation.js'

export default operation({
  route: 'DELETE /rooms/:id/follow',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    await db.rows(sql`delete from room_follows where user_id = ${userId} and room_id = ${params.id}`)
  }
})
