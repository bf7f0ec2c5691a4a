import { DELETED_USER } from '@sotto/core/chat'
import sql from 'sql-template-tag'
import { seatSeesMember } from '../../access/chats.js'
import { seal, unseal } from '../../sealing.js'
import { memberCard } from '../users/_present.js'

export const sealContent = ({ encryptionKey }, messageId, content) => seal(encryptionKey, JSON.stringify(content), `message ${messageId}`)

const openContent = ({ encryptionKey }, { id, sealedContent }) => JSON.parse(unseal(encryptionKey, sealedContent, `message ${id}`))

const withoutFile = (attachment) => attachment && { type: attachment.type, key: null }

/** The row `message` as everyone sees it, for `presentMessage`. */
export const messageColumns = sql`
  message.id, message.conversation_id, message.position, message.sender_id, message.client_id, message.created_at,
  message.sealed_content, ${memberCard(sql`message.sender_id`)} as sender`

/** Who has read the row `message`, as far as the member in `seat` may know. */
export const readByColumn = sql`array(
  select reader.user_id from conversation_members reader
  where reader.conversation_id = message.conversation_id and reader.user_id <> message.sender_id
    and message.position between reader.joined_after + 1 and reader.read_position and ${seatSeesMember(sql`reader.user_id`)}
  ) as read_by`

export function presentMessage (settings, row) {
  const { id, conversationId, position, senderId, sender, clientId, createdAt, readBy = [] } = row
  const { text, attachment } = openContent(settings, row)
  const message = { id, conversationId, position, senderId, sender, clientId, createdAt, readBy, text, attachment }
  if (sender.handle) return message
  return { ...message, sender: { ...DELETED_USER, id: senderId }, attachment: withoutFile(attachment) }
}

/** For an account's purge: its messages keep their text, and lose their files' names, sizes and waveforms. */
export async function forgetAttachments (tx, settings, senderId) {
  const rows = await tx.rows(sql`
    select id, sealed_content from messages
    where id = any(array(select attached_id from media where owner_id = ${senderId} and attached_type = 'message'))`)
  for (const row of rows) {
    const { text, attachment } = openContent(settings, row)
    const sealed = sealContent(settings, row.id, { text, attachment: withoutFile(attachment) })
    await tx.rows(sql`update messages set sealed_content = ${sealed} where id = ${row.id}`)
  }
}
