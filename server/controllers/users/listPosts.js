import { findHandleSchema } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import { pageLimit, pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { postsByAuthor } from '../posts/_streams.js'
import { readByHandle } from './_present.js'

export default operation({
  route: 'GET /users/:handle/posts',
  params: findHandleSchema,
  query: pageQuery,
  async run ({ db, userId, params, query }) {
    const author = await readByHandle(db, userId, params.handle)
    return readPostPage(db, userId, sql`${postsByAuthor(userId, query.cursor, author.id)} ${pageLimit}`)
  }
})
