import sql from 'sql-template-tag'
import { canListPost } from '../../access/posts.js'
import { operation } from '../../http/operation.js'
import { newestIn, postsInTopic } from '../posts/_streams.js'

const newestPost = (viewer) => newestIn(postsInTopic(null, sql`topic.id`), canListPost(viewer), sql`limit 1`)

export default operation({
  route: 'GET /topics',
  run: async ({ db, userId }) => ({
    items: await db.rows(sql`
      select topic.id, topic.name, topic.slug,
        exists (select from topic_follows where topic_id = topic.id and user_id = ${userId}) as is_followed,
        (select thumb_key from posts where id = (select id from (${newestPost(userId)}) newest)) as thumb_key
      from topics topic order by topic.position`),
    next: null
  })
})
