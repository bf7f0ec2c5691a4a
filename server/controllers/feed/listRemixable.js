import sql from 'sql-template-tag'
import { friendIdsOf } from '../../access/people.js'
import { pageLimit, pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { remixableVibes } from '../posts/_streams.js'
import { merged, newestOf, roomsOf } from './_merge.js'

// Circles hold only friends, so friends' streams already carry their circle posts.
const authorsOf = (userId) => sql`select ${userId}::uuid as id union all ${friendIdsOf(userId)}`

export default operation({
  route: 'GET /remixable',
  query: pageQuery,
  run: ({ db, userId, query: { cursor } }) => readPostPage(db, userId, merged([
    newestOf(authorsOf(userId), (id) => remixableVibes(userId, cursor, sql`post.author_id = ${id}`)),
    newestOf(roomsOf(userId), (id) => remixableVibes(userId, cursor, sql`post.room_id = ${id}`)),
    sql`${remixableVibes(userId, cursor, sql`post.channel = 'open'`)} ${pageLimit}`
  ]))
})
