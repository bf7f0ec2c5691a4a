import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'
import { peoplePageQuery, readPeoplePage } from '../users/_present.js'

// Handles only: a block hides the rest of a profile, in both directions.
export default operation({
  route: 'GET /blocks',
  query: peoplePageQuery,
  run: ({ db, userId, query }) => readPeoplePage(db, sql`
    select id, handle from users where id = any(array(select blocked_id from blocks where blocker_id = ${userId}))`, query.cursor)
})
