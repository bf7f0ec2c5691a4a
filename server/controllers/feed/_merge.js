import sql, { join } from 'sql-template-tag'
import { pageLimit } from '../../db/paging.js'

export const circlesOf = (userId) => sql`select circle_id as id from circle_members where user_id = ${userId}`

export const roomsOf = (userId) => sql`
  select room_id as id from room_members where user_id = ${userId} and status = 'active'
  union select room_id from room_follows where user_id = ${userId} and (select is_open from rooms where id = room_id)`

export const topicsOf = (userId) => sql`select topic_id as id from topic_follows where user_id = ${userId}`

/** A page can only come from the streams with the newest heads, so only those are read in depth. */
export const newestOf = (subscriptions, streamOf) => sql`
  select entry.* from (
    select subscription.id from (${subscriptions}) subscription, lateral (${streamOf(sql`subscription.id`)} limit 1) head
    order by head.created_at desc, head.id desc ${pageLimit}
  ) freshest, lateral (${streamOf(sql`freshest.id`)} ${pageLimit}) entry`

export const merged = (selections) => sql`(${join(selections, ') union (')}) order by created_at desc, id desc ${pageLimit}`
