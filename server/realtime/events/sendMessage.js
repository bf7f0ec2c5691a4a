import { newMessageSchema } from '@sotto/core/chat'
import { randomUUID } from 'node:crypto'
import sql from 'sql-template-tag'
import { canWriteInChat, chatsOf } from '../../access/chats.js'
import { messageColumns, presentMessage, sealContent } from '../../controllers/conversations/_messages.js'
import { NO_CHAT } from '../../controllers/conversations/_present.js'
import { found, noSession, refused } from '../../errors.js'
import { attach, discardMedia } from '../../media/attachments.js'
import { announce } from '../notices.js'
import { prepareAttachment } from './_attachment.js'

const CANNOT_SEND = 'You can’t message this person'

async function requireWritable (queries, { sessionId, userId, body }) {
  if (!await queries.row(sql`select from sessions where id = ${sessionId}`)) throw noSession()
  const chat = await queries.row(sql`
    select ${canWriteInChat(userId)} as can_send from ${chatsOf(userId)} where chat.id = ${body.conversationId}`)
  if (!found(chat, NO_CHAT).canSend) throw refused(CANNOT_SEND)
}

// One statement checks, numbers, stores and announces. Only a refusal costs more queries, to find its reason.
async function insertMessage (queries, context, attachment) {
  const { settings, sessionId, userId, body: { conversationId, clientId, text } } = context
  const id = randomUUID()
  const stored = await queries.row(sql`
    with turn as (
      update conversations chat set last_position = last_position + 1
      where chat.id = ${conversationId} and ${canWriteInChat(userId)} and exists (select from sessions where id = ${sessionId})
      returning chat.id, chat.last_position)
    insert into messages as message (id, conversation_id, position, sender_id, client_id, sealed_content)
    select ${id}, turn.id, turn.last_position, ${userId}, ${clientId}, ${sealContent(settings, id, { text: text || null, attachment })}
    from turn on conflict (sender_id, client_id) do nothing
    returning ${messageColumns}, ${announce({ event: 'message:new', conversationId, messageId: id })}`)
  if (stored) return stored
  await requireWritable(queries, context)
  throw refused(CANNOT_SEND)
}

async function storeMessage (context) {
  const { db, userId, body } = context
  if (!body.attachment) return insertMessage(db, context, null)

  await requireWritable(db, context)
  const attachment = await prepareAttachment(context, body.attachment)
  return db.transaction(async (tx) => {
    const stored = await insertMessage(tx, context, attachment)
    await attach(tx, { ownerId: userId, keys: [attachment.key, attachment.thumbKey].filter(Boolean), type: 'message', id: stored.id })
    await discardMedia(tx, sql`key = ${body.attachment.key} and attached_id is null`)
    return stored
  })
}

// A message sent again fails in one of several ways: its clientId is taken, its upload is spent, its sender has left.
async function findFirstCopy ({ db, userId, body }, error) {
  const first = await db.row(sql`
    select ${messageColumns} from messages message where sender_id = ${userId} and client_id = ${body.clientId}`)
  if (!first || error.status === 401) throw error
  return first
}

export default {
  event: 'message:send',
  body: newMessageSchema,
  async run (context) {
    const stored = await storeMessage(context).catch((error) => findFirstCopy(context, error))
    return { id: stored.id, message: presentMessage(context.settings, stored) }
  }
}
