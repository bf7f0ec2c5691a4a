import sql, { join, raw } from 'sql-template-tag'
import { PAGE_SIZE, pageLimit } from '../../db/paging.js'
import { entryPasses, NEWEST_FIRST, newestIn } from '../posts/_streams.js'

export const circlesOf = (userId) => sql`select circle_id as id from circle_members where user_id = ${userId}`

export const roomsOf = (userId) => sql`
  select room_id as id from room_members where user_id = ${userId} and status = 'active'
  union select room_id from room_follows where user_id = ${userId} and (select is_open from rooms where id = room_id)`

export const topicsOf = (userId) => sql`select topic_id as id from topic_follows where user_id = ${userId}`

/**
 * `newestIn` for each subscription's stream. Once a page's worth of the streams' heads pass the rule, nothing older than
 * those can be on the page, so most streams cost one index probe. `offset 0` makes the rule wait for the sort.
 */
export function newestAcross (subscriptions, streamOf, rule) {
  const recentPart = sql`${streamOf(sql`head.stream_id`)} and created_at >= (select at from cutoff)`
  return sql`
    with head as (
      select subscription.id as stream_id, newest.*
      from (${subscriptions}) subscription, lateral (${streamOf(sql`subscription.id`)} ${NEWEST_FIRST} limit 1) newest
    ), cutoff as (
      select coalesce((
        select created_at from (select * from head ${NEWEST_FIRST} offset 0) entry
        where ${entryPasses(rule)} ${NEWEST_FIRST} offset ${raw(String(PAGE_SIZE))} limit 1), '-infinity') as at
    )
    select entry.* from head, lateral (${newestIn(recentPart, rule)}) entry where head.created_at >= (select at from cutoff)`
}

export const merged = (selections) => sql`(${join(selections, ') union (')}) ${NEWEST_FIRST} ${pageLimit}`
