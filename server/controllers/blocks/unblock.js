import sql from 'sql-template-tag'
import { idParams, operation } from '../../http/operation.js'

export default operation({
  route: 'DELETE /blocks/:userId',
  params: idParams('userId'),
  async run ({ db, userId, params }) {
    await db.rows(sql`delete from blocks where blocker_id = ${userId} and blocked_id = ${params.userId}`)
  }
})
