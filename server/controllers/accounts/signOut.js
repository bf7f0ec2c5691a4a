import sql from 'sql-template-tag'
import { clearMediaCookie } from '../../http/authenticate.js'
import { operation } from '../../http/operation.js'

export default operation({
  route: 'DELETE /session',
  async run ({ db, request, reply }) {
    clearMediaCookie(reply)
    await db.rows(sql`delete from sessions where id = ${request.session.id}`)
  }
})
