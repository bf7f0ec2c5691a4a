import sql from 'sql-template-tag'
import { found } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'

export default operation({
  route: 'DELETE /circles/:id',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    found(await db.row(sql`delete from circles where id = ${params.id} and owner_id = ${userId} returning 1`))
  }
})
