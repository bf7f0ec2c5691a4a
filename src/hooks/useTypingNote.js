import { useAtomValue } from 'jotai'
import { typistsAtom } from '../api/typing'

/** A sentence about who is typing in a chat, or null. */
export function useTypingNote (chat) {
  const ids = useAtomValue(typistsAtom).filter((typist) => typist.conversationId === chat.id).map((typist) => typist.userId)
  const typists = chat.members.filter((member) => ids.includes(member.id))
  if (!typists.length) return null
  return typists.length === 1 ? `${typists[0].displayName} is typing…` : `${typists.length} people are typing…`
}
