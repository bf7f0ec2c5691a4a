import { canListPost } from '../../access/posts.js'
import { pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { newestIn, postsInTopic } from '../posts/_streams.js'
import { topicIdOf, topicParams } from './_find.js'

export default operation({
  route: 'GET /topics/:slug/posts',
  params: topicParams,
  query: pageQuery,
  run: async ({ db, userId, params, query }) =>
    readPostPage(db, userId, newestIn(postsInTopic(query.cursor, await topicIdOf(db, params.slug)), canListPost(userId)))
})
