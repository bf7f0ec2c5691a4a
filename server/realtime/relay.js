import sql from 'sql-template-tag'
import { seatSeesMember, seatSeesMessage } from '../access/chats.js'
import { messageColumns, presentMessage } from '../controllers/conversations/_messages.js'

// Asked anew for each event, so that a removal, a block or a sign-out also holds on a socket that is already open.
const listeningSessions = sql`array(
  select id from sessions where user_id = any(notice.leaver_id || array(
    select seat.user_id from conversation_members seat
    where seat.conversation_id = notice.conversation_id and case notice.event
      when 'message:new' then ${seatSeesMessage}
      when 'read' then message.position > seat.joined_after and ${seatSeesMember(sql`notice.user_id`)}
      when 'typing' then seat.user_id <> notice.user_id and ${seatSeesMember(sql`notice.user_id`)}
      when 'conversation:changed' then true
    end)))`

function address (db, notices) {
  const each = (field) => notices.map((notice) => notice[field])
  return db.rows(sql`
    select ${listeningSessions} as session_ids, ${messageColumns},
      (select joined_after from conversation_members where conversation_id = notice.conversation_id and user_id = notice.user_id)
    from unnest(
      ${each('event')}::text[], ${each('conversationId')}::uuid[], ${each('messageId')}::uuid[],
      ${each('userId')}::uuid[], ${each('leaverId')}::uuid[]
    ) with ordinality as notice (event, conversation_id, message_id, user_id, leaver_id, turn)
    left join lateral (select * from messages where id = notice.message_id limit 1) message on true
    order by notice.turn`)
}

function payloadOf (settings, { event, leaverId, ...ids }, row) {
  if (event === 'message:new') return presentMessage(settings, row)
  return event === 'read' ? { ...ids, fromPosition: row.joinedAfter + 1, position: row.position } : ids
}

/** Gives a function that emits notices to this process's sockets, in order. Those that pile up share one query. */
export function createRelay (io, { db, settings, log }, onGap) {
  const waiting = []
  let isBusy = false

  async function emit (notices) {
    for (const [index, row] of (await address(db, notices)).entries()) {
      // An empty list of rooms would mean everyone.
      if (row.sessionIds.length) io.to(row.sessionIds).emit(notices[index].event, payloadOf(settings, notices[index], row))
    }
  }

  function giveUp (err) {
    log.error({ err }, 'chat events could not be relayed')
    onGap()
  }

  return async (notice) => {
    waiting.push(notice)
    if (isBusy) return
    isBusy = true
    while (waiting.length) await emit(waiting.splice(0)).catch(giveUp)
    isBusy = false
  }
}
