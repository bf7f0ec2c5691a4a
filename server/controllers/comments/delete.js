import sql from 'sql-template-tag'
import { canSeeComment } from '../../access/reactions.js'
import { found, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { requireThread } from './_thread.js'

async function assertModerates (db, userId, comment) {
  const thread = await requireThread(db, userId, comment)
  found(await db.row(sql`select from comments comment where id = ${comment.id} and ${canSeeComment(userId, thread.roomId)}`))
  if (!thread.canModerate) throw refused('You can’t delete this comment')
}

export default operation({
  route: 'DELETE /comments/:id',
  params: idParams('id'),
  async run ({ db, userId, params }) {
    const comment = found(await db.row(sql`select id, author_id, target_type, target_id from comments where id = ${params.id}`))
    if (comment.authorId !== userId) await assertModerates(db, userId, comment)
    await db.rows(sql`delete from comments where id = ${comment.id}`)
  }
})
