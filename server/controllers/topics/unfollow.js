import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'
import { topicIdOf, topicParams } from './_find.js'

export default operation({
  route: 'DELETE /topics/:slug/follow',
  params: topicParams,
  async run ({ db, userId, params }) {
    const topicId = await topicIdOf(db, params.slug)
    await db.rows(sql`delete from topic_follows where user_id = ${userId} and topic_id = ${topicId}`)
  }
})
