import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'
import { postsInTopic } from '../posts/_streams.js'

export default operation({
  route: 'GET /topics',
  run: async ({ db, userId }) => ({
    items: await db.rows(sql`
      select topic.id, topic.name, topic.slug,
        exists (select from topic_follows where topic_id = topic.id and user_id = ${userId}) as is_followed,
        (select thumb_key from posts where id = (select id from (${postsInTopic(userId, null, sql`topic.id`)} limit 1) newest)) as thumb_key
      from topics topic order by topic.position`),
    next: null
  })
})
