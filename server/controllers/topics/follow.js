import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'
import { topicIdOf, topicParams } from './_find.js'

export default operation({
  route: 'PUT /topics/:slug/follow',
  params: topicParams,
  async run ({ db, userId, params }) {
    const topicId = await topicIdOf(db, params.slug)
    await db.rows(sql`insert into topic_follows (user_id, topic_id) values (${userId}, ${topicId}) on conflict do nothing`)
  }
})
