import { receiptSchema } from '@sotto/core/chat'
import sql from 'sql-template-tag'
import { seatSeesMessage } from '../../access/chats.js'
import { announce } from '../notices.js'

export default {
  event: 'read',
  body: receiptSchema,
  async run ({ db, userId, body }) {
    await db.rows(sql`
      update conversation_members seat set read_position = message.position from messages message
      where seat.conversation_id = ${body.conversationId} and seat.user_id = ${userId}
        and message.id = ${body.messageId} and ${seatSeesMessage} and message.position > seat.read_position
      returning ${announce({ event: 'read', ...body, userId })}`)
  }
}
