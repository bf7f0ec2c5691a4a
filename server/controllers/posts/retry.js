import sql from 'sql-template-tag'
import { ownsPost } from '../../access/posts.js'
import { conflict, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { queueRender } from '../../publishing/queueRender.js'
import { readPost } from './_present.js'

export default operation({
  route: 'POST /posts/:id/retry',
  params: idParams('id'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const reopened = await tx.row(sql`
      update posts post set status = 'processing', progress = 0, failure = null
      where post.id = ${params.id} and ${ownsPost(userId)} and post.status = 'failed' returning 1`)
    const post = await readPost(tx, userId, params.id)
    if (post.authorId !== userId) throw refused('Only its author can retry a post')
    if (!reopened) throw conflict('Only a failed post can be retried')
    await queueRender(tx, post)
    return post
  })
})
