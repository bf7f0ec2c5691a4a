import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { requireComment } from './_thread.js'

export default operation({
  route: 'DELETE /comments/:id',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    // Authors may take their words back even from a thread that they can no longer see.
    const isAuthor = await db.row(sql`select from comments where id = ${params.id} and author_id = ${userId}`)
    if (!isAuthor && !(await requireComment(db, userId, params.id)).canModerate) throw refused('You can’t delete this comment')
    await db.rows(sql`delete from comments where id = ${params.id}`)
  }
})
