import sql, { join } from 'sql-template-tag'
import { friendIdsOf } from '../../access/people.js'
import { pageLimit, pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { postsByAuthor, postsInRoom, postsInTopic } from '../posts/_streams.js'

// Circles hold only friends, so friends' streams already carry their circle posts.
const subscriptionsOf = (userId) => [
  [postsByAuthor, sql`select ${userId}::uuid as id union all ${friendIdsOf(userId)}`],
  [postsInRoom, sql`
    select room_id as id from room_members where user_id = ${userId} and status = 'active'
    union select room_id from room_follows where user_id = ${userId}`],
  [postsInTopic, sql`select topic_id as id from topic_follows where user_id = ${userId}`]
]

// A page can only come from the streams with the newest heads, so only those are read in depth.
const newestOf = (streamOf, subscriptions) => sql`
  select entry.* from (
    select subscription.id from (${subscriptions}) subscription, lateral (${streamOf(sql`subscription.id`)} limit 1) head
    order by head.created_at desc, head.id desc ${pageLimit}
  ) freshest, lateral (${streamOf(sql`freshest.id`)} ${pageLimit}) entry`

export default operation({
  route: 'GET /feed',
  query: pageQuery,
  run ({ db, userId, query }) {
    const entries = subscriptionsOf(userId)
      .map(([stream, subscriptions]) => newestOf((id) => stream(userId, query.cursor, id), subscriptions))
    return readPostPage(db, userId, sql`${join(entries, ' union ')} order by created_at desc, id desc ${pageLimit}`)
  }
})
