import sql from 'sql-template-tag'

/*
 * Every rule in this folder is an SQL condition. A member is given as an id or as a column (`raw`), and a
 * row as its alias (`raw`), so single reads, lists, counts, media and sockets all ask the same question.
 */

export const isBlocked = (one, other) => sql`exists (
  select from blocks
  where (blocker_id = ${one} and blocked_id = ${other}) or (blocker_id = ${other} and blocked_id = ${one}))`

/** Matches the `friendships` row between two members, whoever asked. */
export const isPair = (one, other) => sql`(
  least(requester_id, addressee_id) = least(${one}::uuid, ${other}::uuid) and
  greatest(requester_id, addressee_id) = greatest(${one}::uuid, ${other}::uuid))`

export const areFriends = (one, other) => sql`exists (select from friendships where ${isPair(one, other)} and status = 'accepted')`

export const friendIdsOf = (member) => sql`
  select addressee_id as id from friendships where requester_id = ${member} and status = 'accepted'
  union all
  select requester_id from friendships where addressee_id = ${member} and status = 'accepted'`

/** Whether the viewer may see a member at all: their profile, and anything they made. */
export const canSeeMember = (viewer, member) => sql`(
  (select seen.deleted_at is null from users seen where seen.id = ${member}) and not ${isBlocked(viewer, member)})`

/** The few members whom `canSeeMember` denies and who may still have likes or comments, to take out of a total. */
export const hiddenMemberIds = (viewer) => sql`array(
  select blocked_id from blocks where blocker_id = ${viewer}
  union select blocker_id from blocks where blocked_id = ${viewer}
  union select user_id from pending_purges)`
