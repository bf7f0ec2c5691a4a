import { canListPost } from '../../access/posts.js'
import { pageQuery, toPage } from '../../db/paging.js'
import { idParams, operation } from '../../http/operation.js'
import { readPosts } from '../posts/_present.js'
import { newestIn, postsInRoom } from '../posts/_streams.js'
import { listRoomMedia } from './_media.js'
import { assertEnters } from './_present.js'

const newestFirst = (one, other) => other.createdAt - one.createdAt || (other.id > one.id ? 1 : -1)

const typed = (type, items) => items.map((item) => ({ ...item, type }))

export default operation({
  route: 'GET /rooms/:id/grid',
  params: idParams('id'),
  query: pageQuery,
  async run ({ db, userId, params, query: { cursor } }) {
    await assertEnters(db, userId, params.id)
    const listed = await db.rows(newestIn(postsInRoom(cursor, params.id), canListPost(userId)))
    const posts = await readPosts(db, userId, listed)
    const media = await listRoomMedia(db, userId, params.id, cursor)
    return toPage([...typed('post', posts), ...typed('media', media)].sort(newestFirst))
  }
})
