import { DELETED_USER } from '@sotto/core/chat'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

export const ATTACHMENT_NOUNS = { image: 'Photo', video: 'Video', voice: 'Voice message', file: 'Document' }

export const partnerIn = (chat, myId) => chat.members.find((member) => member.id !== myId) ?? DELETED_USER

export const titleOf = (chat, myId) => chat.name ?? partnerIn(chat, myId).displayName

const formatter = (options) => (time) => new Date(time).toLocaleString(undefined, options)

export const formatClock = formatter({ hour: 'numeric', minute: '2-digit' })

export function formatDay (time) {
  const daysAgo = differenceInCalendarDays(Date.now(), time)
  if (daysAgo < 2) return daysAgo < 1 ? 'Today' : 'Yesterday'
  return formatter(daysAgo < 7 ? { weekday: 'long' } : { day: 'numeric', month: 'short', year: 'numeric' })(time)
}
