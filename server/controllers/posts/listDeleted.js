import sql from 'sql-template-tag'
import { olderThan, pageLimit, pageQuery, toPage } from '../../db/paging.js'
import { operation } from '../../http/operation.js'

// It tells the footage's owner that some remix still holds it, but not whose or how many.
const hasLiveRemix = sql`exists (
  with recursive descendant as (
    select post_id from post_sources where source_id = post.id
    union select link.post_id from post_sources link join descendant on link.source_id = descendant.post_id)
  select from descendant where (select deleted_at is null from posts where id = descendant.post_id))`

export default operation({
  route: 'GET /me/deleted-originals',
  query: pageQuery,
  run: async ({ db, userId, query }) => toPage(await db.rows(sql`
    select id, kind, audience, created_at, deleted_at from posts post
    where author_id = ${userId} and deleted_at is not null and ${olderThan(query.cursor, 'created_at, id')} and ${hasLiveRemix}
    order by created_at desc, id desc ${pageLimit}`))
})
