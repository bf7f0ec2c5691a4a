import { findHandleSchema } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import { areFriends } from '../../access/people.js'
import { canListPost } from '../../access/posts.js'
import { pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { circlesOf, merged, newestAcross, roomsOf } from '../feed/_merge.js'
import { readPostPage } from '../posts/_present.js'
import { newestIn, postsByAuthor, postsOnChannel } from '../posts/_streams.js'
import { readByHandle } from './_present.js'

const sharedChannels = (viewer, authorId) => sql`
  select 'open' as id
  union all select 'friends' where ${areFriends(viewer, authorId)}
  union all select id::text from circles where owner_id = ${authorId} and id in (${circlesOf(viewer)})
  union all select id::text from (${roomsOf(viewer)}) room`

export default operation({
  route: 'GET /users/:handle/posts',
  params: findHandleSchema,
  query: pageQuery,
  async run ({ db, userId, params, query: { cursor } }) {
    const { id } = await readByHandle(db, userId, params.handle)
    return readPostPage(db, userId, id === userId
      ? newestIn(postsByAuthor(cursor, id), canListPost(userId))
      : merged([newestAcross(sharedChannels(userId, id), (channel) => postsOnChannel(cursor, id, channel), canListPost(userId))]))
  }
})
