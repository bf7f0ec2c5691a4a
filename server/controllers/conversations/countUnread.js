import sql from 'sql-template-tag'
import { chatsOf } from '../../access/chats.js'
import { operation } from '../../http/operation.js'
import { unreadCount } from './_present.js'

export default operation({
  route: 'GET /conversations/unread',
  run: ({ db, userId }) => db.row(sql`
    select coalesce(sum(${unreadCount}), 0)::int as count from ${chatsOf(userId)} where chat.last_position > seat.read_position`)
})
