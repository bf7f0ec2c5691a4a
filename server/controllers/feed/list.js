import { friendIdsOf } from '../../access/people.js'
import { canListPost } from '../../access/posts.js'
import { pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { newestIn, postsByAuthor, postsForFriends, postsInCircle, postsInRoom, postsInTopic } from '../posts/_streams.js'
import { circlesOf, merged, newestAcross, roomsOf, topicsOf } from './_merge.js'

export default operation({
  route: 'GET /feed',
  query: pageQuery,
  run ({ db, userId, query: { cursor } }) {
    const rule = canListPost(userId)
    return readPostPage(db, userId, merged([
      newestIn(postsByAuthor(cursor, userId), rule),
      newestAcross(friendIdsOf(userId), (id) => postsForFriends(cursor, id), rule),
      newestAcross(circlesOf(userId), (id) => postsInCircle(cursor, id), rule),
      newestAcross(roomsOf(userId), (id) => postsInRoom(cursor, id), rule),
      newestAcross(topicsOf(userId), (id) => postsInTopic(cursor, id), rule)
    ]))
  }
})
