import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'

export default operation({
  route: 'GET /health',
  config: { isPublic: true },
  run: ({ db }) => db.row(sql`select true as ok`)
})
