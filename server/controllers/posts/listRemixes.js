import { canListPost } from '../../access/posts.js'
import { pageQuery } from '../../db/paging.js'
import { idParams, operation } from '../../http/operation.js'
import { readPostPage } from './_present.js'
import { requireVisiblePost } from './_requireVisible.js'
import { newestIn, remixesOf } from './_streams.js'

export default operation({
  route: 'GET /posts/:id/remixes',
  params: idParams('id'),
  query: pageQuery,
  async run ({ db, userId, params, query }) {
    await requireVisiblePost(db, userId, params.id)
    return readPostPage(db, userId, newestIn(remixesOf(query.cursor, params.id), canListPost(userId)))
  }
})
