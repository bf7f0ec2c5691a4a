import sql from 'sql-template-tag'
import * as z from 'zod'
import { olderThan, pageLimit, pageQuery, toPage } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { memberCard } from '../users/_present.js'

const SIDES = {
  received: { mine: sql`addressee_id`, theirs: sql`requester_id` },
  sent: { mine: sql`requester_id`, theirs: sql`addressee_id` }
}

export default operation({
  route: 'GET /friendships',
  query: pageQuery.extend({ requests: z.enum(Object.keys(SIDES)).default('received') }),
  async run ({ db, userId, query }) {
    const { mine, theirs } = SIDES[query.requests]
    return toPage(await db.rows(sql`
      select *, ${memberCard(theirs)} as person from friendships
      where ${mine} = ${userId} and status = 'pending' and ${olderThan(query.cursor, 'created_at, id')}
      order by created_at desc, id desc ${pageLimit}`))
  }
})
