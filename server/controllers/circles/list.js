import sql from 'sql-template-tag'
import { olderThan, pageLimit, pageQuery, toPage } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { CIRCLE_COLUMNS } from './_members.js'

export default operation({
  route: 'GET /circles',
  query: pageQuery,
  run: async ({ db, userId, query }) => toPage(await db.rows(sql`
    select ${CIRCLE_COLUMNS} from circles where owner_id = ${userId} and ${olderThan(query.cursor, 'created_at, id')}
    order by created_at desc, id desc ${pageLimit}`))
})
