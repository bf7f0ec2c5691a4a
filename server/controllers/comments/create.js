import { commentSchema } from '@sotto/core/comment'
import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { commentColumns, requireThread, targetFields } from './_thread.js'

const TABLES = { post: sql`posts`, room: sql`rooms` }

export default operation({
  route: 'POST /comments',
  status: 201,
  body: commentSchema.extend(targetFields),
  run: ({ db, userId, body }) => db.transaction(async (tx) => {
    // The lock makes the target's deletion wait, so that it takes this comment too.
    await tx.rows(sql`select from ${TABLES[body.targetType]} where id = ${body.targetId} for share`)
    const thread = await requireThread(tx, userId, body)
    if (!thread.canComment) throw refused('You can’t comment here')
    return tx.row(sql`
      insert into comments as comment (target_type, target_id, author_id, text, members_only)
      values (${body.targetType}, ${body.targetId}, ${userId}, ${body.text}, ${thread.isMembersOnly})
      returning ${commentColumns(userId, thread)}`)
  })
})
