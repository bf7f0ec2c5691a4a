import sql from 'sql-template-tag'
import * as z from 'zod'
import { chatsOf, seatSeesMessage } from '../../access/chats.js'
import { found } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { messageColumns, presentMessage, readByColumn } from './_messages.js'
import { NO_CHAT } from './_present.js'

const PAGE_SIZE = 30

const SCANS = {
  before: (position) => sql`message.position < ${position} order by message.position desc`,
  after: (position) => sql`message.position > ${position} order by message.position`
}

const cursor = z.string().regex(/^(before|after)-\d{1,9}$/, 'That page is not valid').transform((text) => text.split('-'))

async function startOf ({ db, userId, params, query }) {
  const { lastPosition, afterPosition } = found(await db.row(sql`
    select chat.last_position, (select position from messages where id = ${query.after} and conversation_id = chat.id) as after_position
    from ${chatsOf(userId)} where chat.id = ${params.id}`), NO_CHAT)
  if (query.cursor) return query.cursor
  return query.after ? ['after', found(afterPosition, 'That message isn’t available')] : ['before', lastPosition + 1]
}

export default operation({
  route: 'GET /conversations/:id/messages',
  params: idParams('id'),
  query: z.object({ cursor: cursor.optional(), after: z.guid().optional() }),
  async run (context) {
    const { db, settings, userId, params } = context
    const [direction, position] = await startOf(context)
    const rows = await db.rows(sql`
      select ${messageColumns}, ${readByColumn} from conversation_members seat, lateral (
        select * from messages message where ${seatSeesMessage} and ${SCANS[direction](position)} limit ${PAGE_SIZE + 1}) message
      where seat.conversation_id = ${params.id} and seat.user_id = ${userId} and ${SCANS[direction](position)}`)
    const items = rows.slice(0, PAGE_SIZE).map((row) => presentMessage(settings, row))
    return { items, next: rows.length > PAGE_SIZE ? `${direction}-${items.at(-1).position}` : null }
  }
})
