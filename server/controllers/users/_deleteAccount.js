import sql from 'sql-template-tag'
import { enqueue } from '../../jobs/enqueue.js'
import { deletePosts } from '../../publishing/deletePosts.js'
import { leaveAllChats } from '../conversations/_membership.js'

// The emptied row stays, for the member's chat messages, their blocks and the limits on others' remixes.
async function closeAccount (tx, userId) {
  await tx.rows(sql`delete from recovery_credentials where user_id = ${userId}`)
  await tx.rows(sql`delete from sessions where user_id = ${userId}`)
  await tx.rows(sql`
    update users set deleted_at = now(), handle = null, display_name = 'Deleted user', bio = '', avatar_key = null where id = ${userId}`)
  await tx.rows(sql`delete from friendships where requester_id = ${userId} or addressee_id = ${userId}`)
  await tx.rows(sql`delete from circle_members where user_id = ${userId}`)
  await tx.rows(sql`delete from circles where owner_id = ${userId}`)
  await tx.rows(sql`delete from room_members where user_id = ${userId}`)
  await leaveAllChats(tx, userId)
  await tx.rows(sql`insert into pending_purges (user_id) values (${userId}) on conflict do nothing`)
}

const isRemixOfPostBy = (userId) => sql`id in (
  select post_id from post_sources join posts source on source.id = source_id where source.author_id = ${userId})`

/** Hides everything of a member's and ends their sessions at once. A job then removes it all. */
export async function deleteAccount (tx, userId, { withRemixes }) {
  await closeAccount(tx, userId)
  if (withRemixes) await deletePosts(tx, isRemixOfPostBy(userId), { withRemixes })
  await enqueue(tx, 'purgeAccount', { userId, withRemixes })
}
