import sql from 'sql-template-tag'
import { areFriends, canSeeMember, isBlocked } from './people.js'

/* These rules read the rows `chat` (conversations), `seat` (conversation_members) and `message`. */

/** The other person of a direct chat. Null in a group. */
export const partnerOf = (member) => sql`(case when chat.first_id = ${member} then chat.second_id else chat.first_id end)`

/** Whether one member may write to another directly, or add them to a group. */
export const canMessage = (sender, recipient) => sql`coalesce(
  ${canSeeMember(sender, recipient)} and (
    ${areFriends(sender, recipient)} or (select reached.dm_policy = 'everyone' from users reached where reached.id = ${recipient})),
  false)`

/** The chats that a member may see, each with their seat in it. A block hides a direct chat from both people. */
export const chatsOf = (viewer) => sql`
  conversations chat join conversation_members seat
  on seat.conversation_id = chat.id and seat.user_id = ${viewer} and not ${isBlocked(viewer, partnerOf(viewer))}`

export const canWriteInChat = (member) => sql`(
  exists (select from conversation_members where conversation_id = chat.id and user_id = ${member})
  and (chat.type = 'group' or ${canMessage(member, partnerOf(member))}))`

export const canManageChat = (member) => sql`(chat.admin_id is not distinct from ${member})`

/** Whether the seat's member sees what another does in the chat: their messages, typing and receipts. */
export const seatSeesMember = (member) => sql`(not ${isBlocked(sql`seat.user_id`, member)})`

/** An admin sees every name, or blocking the admin would make a member impossible to remove. */
export const seatListsMember = (member) => sql`(${canManageChat(sql`seat.user_id`)} or ${seatSeesMember(member)})`

export const seatSeesMessage = sql`(
  message.conversation_id = seat.conversation_id and message.position > seat.joined_after
  and ${seatSeesMember(sql`message.sender_id`)})`

/** A deleted sender's words stay in the chat, but their files go. */
export const canReadMessageMedia = (viewer, messageId) => sql`exists (
  select from messages message join conversation_members seat on seat.user_id = ${viewer} and ${seatSeesMessage}
  where message.id = ${messageId} and ${canSeeMember(viewer, sql`message.sender_id`)})`
