import { DELETED_USER } from '@sotto/core/chat'
import sql from 'sql-template-tag'
import { seatSeesMember } from '../../access/chats.js'
import { seal, unseal } from '../../sealing.js'
import { memberCard } from '../users/_present.js'

export const sealContent = ({ encryptionKey }, messageId, content) => seal(encryptionKey, JSON.stringify(content), `message ${messageId}`)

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

export function presentMessage ({ encryptionKey }, row) {
  const { id, conversationId, position, senderId, sender, clientId, createdAt, readBy = [] } = row
  const { text, attachment } = JSON.parse(unseal(encryptionKey, row.sealedContent, `message ${id}`))
  const message = { id, conversationId, position, senderId, sender, clientId, createdAt, readBy, text, attachment }
  if (sender.handle) return message
  return { ...message, sender: { ...DELETED_USER, id: senderId }, attachment: attachment && { type: attachment.type, key: null } }
}
