import sql from 'sql-template-tag'
import { canManageChat, canMessage, chatsOf } from '../../access/chats.js'
import { canSeeMember } from '../../access/people.js'
import { found, notFound, refused } from '../../errors.js'
import { discardMedia } from '../../media/attachments.js'
import { announce } from '../../realtime/notices.js'
import { NO_CHAT } from './_present.js'

const announceChange = (tx, conversationId, leaverId) =>
  tx.rows(sql`select ${announce({ event: 'conversation:changed', conversationId, leaverId })}`)

/** Holds a group still, messages included, while its members change. */
export async function lockGroup (tx, userId, id) {
  const chat = found(await tx.row(sql`
    select chat.id, chat.type, ${canManageChat(userId)} as can_manage from ${chatsOf(userId)}
    where chat.id = ${id} for no key update of chat`), NO_CHAT)
  if (chat.type !== 'group') throw refused('Only a group’s members can change')
  return chat
}

/** The lock makes an account's deletion wait, so that it also leaves the chat it is being added to. */
export async function requireReachable (tx, userId, memberIds) {
  const members = await tx.rows(sql`
    select invitee.handle, ${canMessage(userId, sql`invitee.id`)} as is_reachable from users invitee
    where invitee.id = any(${memberIds}::uuid[]) and invitee.deleted_at is null and ${canSeeMember(userId, sql`invitee.id`)}
    order by invitee.id for share`)
  if (members.length < memberIds.length) throw notFound('That person isn’t available')
  const closed = members.find((member) => !member.isReachable)
  if (closed) throw refused(`@${closed.handle} only accepts messages from friends`)
}

export async function seatMembers (tx, chatId, memberIds) {
  await tx.rows(sql`
    insert into conversation_members (conversation_id, user_id, joined_after)
    select id, unnest(${memberIds}::uuid[]), last_position from conversations where id = ${chatId}`)
  await announceChange(tx, chatId)
}

/** The admin's role goes to whoever has been there longest. The last one out takes the chat with them. */
export async function unseatMember (tx, chatId, userId) {
  await tx.rows(sql`delete from conversation_members where conversation_id = ${chatId} and user_id = ${userId}`)
  const heir = await tx.row(sql`
    select user_id from conversation_members where conversation_id = ${chatId} order by joined_at, user_id limit 1`)
  if (heir) {
    await tx.rows(sql`update conversations set admin_id = ${heir.userId} where id = ${chatId} and admin_id = ${userId}`)
  } else {
    await discardMedia(tx, sql`attached_id in (select id from messages where conversation_id = ${chatId})`)
    await tx.rows(sql`delete from conversations where id = ${chatId}`)
  }
  await announceChange(tx, chatId, userId)
}

/** For an account's deletion. */
export async function leaveAllChats (tx, userId) {
  const chats = await tx.rows(sql`
    select id from conversations where id in (select conversation_id from conversation_members where user_id = ${userId})
    order by id for no key update`)
  for (const chat of chats) await unseatMember(tx, chat.id, userId)
}
