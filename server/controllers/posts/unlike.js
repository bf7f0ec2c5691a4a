import sql from 'sql-template-tag'
import { idParams, operation } from '../../http/operation.js'
import { requireVisiblePost } from './_requireVisible.js'

export default operation({
  route: 'DELETE /posts/:id/like',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    await requireVisiblePost(db, userId, params.id)
    await db.rows(sql`delete from likes where post_id = ${params.id} and user_id = ${userId}`)
  }
})
