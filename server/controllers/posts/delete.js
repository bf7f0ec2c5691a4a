import sql from 'sql-template-tag'
import * as z from 'zod'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { deletePosts } from '../../publishing/deletePosts.js'
import { readPost } from './_present.js'

export default operation({
  route: 'DELETE /posts/:id',
  params: idParams('id'),
  query: z.object({ remixes: z.literal('delete').optional() }),
  run: ({ db, userId, params, query }) => db.transaction(async (tx) => {
    // An author may come back to a post already deleted, to take its remixes down.
    const isAuthor = await tx.row(sql`select from posts where id = ${params.id} and author_id = ${userId}`)
    if (!isAuthor) {
      const { canModerate } = await readPost(tx, userId, params.id)
      if (!canModerate) throw refused('Only its author can delete a post')
      if (query.remixes) throw refused('Only its author can take down a post’s remixes')
    }
    await deletePosts(tx, sql`id = ${params.id}`, { withRemixes: Boolean(query.remixes) })
  })
})
