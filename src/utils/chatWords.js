import { DELETED_USER } from '@sotto/core/chat'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

export const ATTACHMENT_NOUNS = { image: 'Photo', video: 'Video', voice: 'Voice message', file: 'Document' }

export const partnerIn = (chat, myId) => chat.members.find((member) => member.id !== myId) ?? DELETED_USER

export const titleOf = (chat, myId) => chat.type === 'group' ? chat.name ?? 'Group' : partnerIn(chat, myId).displayName

const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' })
const WEEKDAY = new Intl.DateTimeFormat(undefined, { weekday: 'long' })
const DATE = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' })

export const formatClock = (time) => CLOCK.format(new Date(time))

export function formatDay (time) {
  const daysAgo = differenceInCalendarDays(Date.now(), time)
  if (daysAgo < 2) return daysAgo < 1 ? 'Today' : 'Yesterday'
  return (daysAgo < 7 ? WEEKDAY : DATE).format(new Date(time))
}
