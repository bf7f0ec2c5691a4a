import sql from 'sql-template-tag'
import { friendIdsOf } from '../../access/people.js'
import { canRemixPost } from '../../access/posts.js'
import { pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { newestIn, remixableVibes } from '../posts/_streams.js'
import { merged, newestAcross, roomsOf } from './_merge.js'

// Circles hold only friends, so friends' streams already carry their circle posts.
const authorsOf = (userId) => sql`select ${userId}::uuid as id union all ${friendIdsOf(userId)}`

export default operation({
  route: 'GET /remixable',
  query: pageQuery,
  run ({ db, userId, query: { cursor } }) {
    const rule = canRemixPost(userId)
    return readPostPage(db, userId, merged([
      newestIn(remixableVibes(cursor, sql`channel = 'open'`), rule),
      newestAcross(authorsOf(userId), (id) => remixableVibes(cursor, sql`author_id = ${id}`), rule),
      newestAcross(roomsOf(userId), (id) => remixableVibes(cursor, sql`room_id = ${id}`), rule)
    ]))
  }
})
