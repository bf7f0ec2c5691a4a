import { isSameDay } from 'date-fns/isSameDay'

const RUN_GAP_MS = 5 * 60_000

const asMessage = (myId) => (entry) => {
  const { id, text, attachment, queuedAt } = entry
  return { clientId: id, senderId: myId, text, attachment, createdAt: queuedAt, readBy: [], entry }
}

const isOneRun = (older, newer) => Boolean(older && newer) &&
  older.senderId === newer.senderId &&
  isSameDay(older.createdAt, newer.createdAt) &&
  new Date(newer.createdAt) - new Date(older.createdAt) < RUN_GAP_MS

/**
 * What a conversation shows, newest first: what waits in the outbox (with its `entry`), then the stored messages.
 * A message keeps its key when it is stored. A run is one sender's messages close together in time.
 */
export function rowsOf ({ messages, entries, myId }) {
  const storedIds = new Set(messages.filter((message) => message.senderId === myId).map((message) => message.clientId))
  const all = [...entries.filter((entry) => !storedIds.has(entry.id)).map(asMessage(myId)).reverse(), ...messages]
  return all.map((message, index) => {
    const [newer, older] = [all[index - 1], all[index + 1]]
    const endsRun = !isOneRun(message, newer)
    return {
      key: `${message.senderId} ${message.clientId}`,
      message,
      isMine: message.senderId === myId,
      startsDay: !older || !isSameDay(older.createdAt, message.createdAt),
      startsRun: !isOneRun(older, message),
      endsRun,
      hasFootnote: endsRun || Boolean(message.entry ?? newer.entry)
    }
  })
}
