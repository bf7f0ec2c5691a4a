import sql, { raw } from 'sql-template-tag'
import { canMessage, canWriteInChat, chatsOf, partnerOf, seatListsMember, seatSeesMessage } from '../../access/chats.js'
import { found } from '../../errors.js'
import { seal, unseal } from '../../sealing.js'
import { memberCard } from '../users/_present.js'
import { messageColumns, presentMessage, readByColumn } from './_messages.js'

export const NO_CHAT = 'This chat isn’t available'

export const sealName = ({ encryptionKey }, chatId, name) => seal(encryptionKey, name, `chat ${chatId}`)

/** A member's chats, each with the `latest` message that they may see. */
export const chatsWithLatest = (viewer) => sql`${chatsOf(viewer)} left join lateral (
  select message.id, message.created_at from messages message where ${seatSeesMessage} order by message.position desc limit 1
  ) latest on true`

export const ACTIVE_AT = 'coalesce(latest.created_at, seat.joined_at)'

/** It stops at 1,000, because it is counted again for every message that arrives. */
export const unreadCount = sql`(select count(*)::int from (
  select from messages message
  where ${seatSeesMessage} and message.position > seat.read_position and message.sender_id <> seat.user_id
  limit 1000) unread)`

export const chatColumns = (viewer) => sql`
  chat.id, chat.type, chat.sealed_name, latest.id as latest_id, ${raw(ACTIVE_AT)} as active_at, ${unreadCount} as unread_count,
  case when ${seatListsMember(sql`chat.admin_id`)} then chat.admin_id end as admin_id,
  ${canWriteInChat(viewer)} as can_send,
  chat.type = 'group' or ${canMessage(partnerOf(viewer), viewer)} as can_receive,
  (select json_agg(${memberCard(sql`fellow.user_id`)} order by fellow.joined_at, fellow.user_id) from conversation_members fellow
    where fellow.conversation_id = chat.id and ${seatListsMember(sql`fellow.user_id`)}) as members`

export async function presentChats ({ db, settings, userId }, rows) {
  const latest = await db.rows(sql`
    select ${messageColumns}, ${readByColumn}
    from messages message join conversation_members seat on seat.user_id = ${userId} and ${seatSeesMessage}
    where message.id = any(${rows.map((row) => row.latestId)}::uuid[])`)
  const messages = new Map(latest.map((row) => [row.id, presentMessage(settings, row)]))
  return rows.map(({ sealedName, latestId, ...chat }) => ({
    ...chat,
    name: sealedName && unseal(settings.encryptionKey, sealedName, `chat ${chat.id}`).toString(),
    memberIds: chat.members.map((member) => member.id),
    lastMessage: messages.get(latestId) ?? null
  }))
}

export async function readChat (context, id) {
  const { db, userId } = context
  const row = await db.row(sql`select ${chatColumns(userId)} from ${chatsWithLatest(userId)} where chat.id = ${id}`)
  return (await presentChats(context, [found(row, NO_CHAT)]))[0]
}
