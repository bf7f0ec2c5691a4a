import { pageQuery } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { readPostPage } from '../posts/_present.js'
import { postsByAuthor, postsInRoom, postsInTopic } from '../posts/_streams.js'
import { authorsOf, merged, newestOf, roomsOf, topicsOf } from './_merge.js'

export default operation({
  route: 'GET /feed',
  query: pageQuery,
  run: ({ db, userId, query: { cursor } }) => readPostPage(db, userId, merged([
    newestOf(authorsOf(userId), (id) => postsByAuthor(userId, cursor, id)),
    newestOf(roomsOf(userId), (id) => postsInRoom(userId, cursor, id)),
    newestOf(topicsOf(userId), (id) => postsInTopic(userId, cursor, id))
  ]))
})
