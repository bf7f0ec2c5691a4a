import sql from 'sql-template-tag'
import { friendIdsOf } from '../../access/people.js'
import { pageLimit, pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { postsByAuthor, postsForFriends, postsInCircle, postsInRoom, postsInTopic } from '../posts/_streams.js'
import { circlesOf, merged, newestOf, roomsOf, topicsOf } from './_merge.js'

export default operation({
  route: 'GET /feed',
  query: pageQuery,
  run: ({ db, userId, query: { cursor } }) => readPostPage(db, userId, merged([
    sql`${postsByAuthor(userId, cursor, userId)} ${pageLimit}`,
    newestOf(friendIdsOf(userId), (id) => postsForFriends(userId, cursor, id)),
    newestOf(circlesOf(userId), (id) => postsInCircle(userId, cursor, id)),
    newestOf(roomsOf(userId), (id) => postsInRoom(userId, cursor, id)),
    newestOf(topicsOf(userId), (id) => postsInTopic(userId, cursor, id))
  ]))
})
