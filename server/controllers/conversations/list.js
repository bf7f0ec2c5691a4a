import sql from 'sql-template-tag'
import { olderThan, pageLimit, pageQuery, toPage } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { ACTIVE_AT, chatColumns, chatsWithLatest, presentChats } from './_present.js'

export default operation({
  route: 'GET /conversations',
  query: pageQuery,
  async run (context) {
    const { db, userId, query } = context
    const rows = await db.rows(sql`
      select ${chatColumns(userId)} from ${chatsWithLatest(userId)}
      where ${olderThan(query.cursor, `${ACTIVE_AT}, chat.id`)} order by active_at desc, chat.id desc ${pageLimit}`)
    const { items, next } = toPage(rows, (chat) => [chat.activeAt, chat.id])
    return { items: await presentChats(context, items), next }
  }
})
