import { typingSchema } from '@sotto/core/chat'
import sql from 'sql-template-tag'
import { canWriteInChat } from '../../access/chats.js'
import { announce } from '../notices.js'

export default {
  event: 'typing',
  body: typingSchema,
  async run ({ db, userId, body }) {
    await db.rows(sql`
      select ${announce({ event: 'typing', ...body, userId })} from conversations chat
      where chat.id = ${body.conversationId} and ${canWriteInChat(userId)}`)
  }
}
