import sql from 'sql-template-tag'
import { idParams, operation } from '../../http/operation.js'
import { requireVisiblePost } from './_requireVisible.js'

export default operation({
  route: 'PUT /posts/:id/like',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    await requireVisiblePost(db, userId, params.id)
    await db.rows(sql`insert into likes (post_id, user_id) values (${params.id}, ${userId}) on conflict do nothing`)
  }
})
