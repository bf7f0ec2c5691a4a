import { postChangesSchema } from '@sotto/core/post'
import sql from 'sql-template-tag'
import { ownsPost } from '../../access/posts.js'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { readPost } from './_present.js'

export default operation({
  route: 'PATCH /posts/:id',
  params: idParams('id'),
  body: postChangesSchema,
  async run ({ db, userId, params, body }) {
    const changed = await db.row(sql`
      update posts post set caption = coalesce(${body.caption}, caption), allow_remix = coalesce(${body.allowRemix}, allow_remix),
        allow_comments = coalesce(${body.allowComments}, allow_comments)
      where post.id = ${params.id} and ${ownsPost(userId)} returning 1`)
    const post = await readPost(db, userId, params.id)
    if (!changed) throw refused('Only its author can change a post')
    return post
  }
})
