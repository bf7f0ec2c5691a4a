import sql from 'sql-template-tag'
import { canSeeComment } from '../../access/reactions.js'
import { olderThan, PAGE_SIZE, pageQuery, toPage } from '../../db/paging.js'
import { operation } from '../../http/operation.js'
import { commentColumns, requireThread, targetFields } from './_thread.js'

export default operation({
  route: 'GET /comments',
  query: pageQuery.extend(targetFields),
  async run ({ db, userId, query }) {
    const thread = await requireThread(db, userId, query)
    // Most threads fit on a page, so a planner that knew the limit would read and sort even the longest one whole.
    return toPage(await db.rows(sql`
      select ${commentColumns(userId, thread)} from comments comment
      where target_id = ${query.targetId} and ${olderThan(query.cursor, 'created_at, id')} and ${canSeeComment(userId, thread.roomId)}
      order by created_at desc, id desc limit ${PAGE_SIZE + 1}`))
  }
})
