import { atom } from 'jotai'
import { store } from '../state'
import { tell } from './realtime'

const TELL_EVERY_MS = 2500
const SHOW_FOR_MS = 5000

/** Everyone who is typing now, as `{ conversationId, userId }`. */
export const typistsAtom = atom([])

const dropTypists = (matches) =>
  store.set(typistsAtom, (typists) => typists.some(matches) ? typists.filter((one) => !matches(one)) : typists)

export const endTyping = ({ conversationId, userId }) =>
  dropTypists((typist) => typist.conversationId === conversationId && typist.userId === userId)

export function showTyping (typist) {
  endTyping(typist)
  store.set(typistsAtom, (typists) => [...typists, typist])
  setTimeout(() => dropTypists((other) => other === typist), SHOW_FOR_MS)
}

/** Gives a function to call with the composer's text at each change. An emptied composer starts afresh. */
export function createTypingTeller (conversationId) {
  let toldAt = 0
  return (text) => {
    if (text && Date.now() - toldAt < TELL_EVERY_MS) return
    toldAt = text ? Date.now() : 0
    if (text) tell('typing', { conversationId })
  }
}
