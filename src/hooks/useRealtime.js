import { useAtomValue } from 'jotai'
import { useEffect } from 'react'
import { cacheMessage, cacheReceipt, refreshChats } from '../api/chatCache'
import { postQuery } from '../api/posts'
import { queryClient } from '../api/queryClient'
import { openRealtime } from '../api/realtime'
import { endTyping, showTyping } from '../api/typing'
import { messageOutbox } from '../outbox/messages'
import { isReachableAtom, sessionAtom, store } from '../state'

const listenersFor = (session) => ({
  // On connecting this catches up. On losing the connection it finds out why: no network, or an ended session.
  onLive (isLive) {
    if (store.get(sessionAtom) === session) refreshChats()
    if (isLive) messageOutbox.resume()
  },
  'message:new' (message) {
    cacheMessage(message)
    endTyping({ conversationId: message.conversationId, userId: message.senderId })
    refreshChats('overview')
  },
  typing: showTyping,
  read (receipt) {
    cacheReceipt(receipt)
    if (receipt.userId === session.userId) refreshChats('overview')
  },
  'conversation:changed' ({ conversationId }) {
    // The member may have been removed, so no copy of the chat may wait unchecked.
    queryClient.resetQueries({ queryKey: ['chats', conversationId], type: 'inactive' })
    refreshChats(conversationId)
    refreshChats('overview')
  },
  'post:settled': ({ postId }) => queryClient.prefetchQuery(postQuery(postId))
})

/** Keeps the member connected while the server can be reached. A socket that outlived its network would swallow sends. */
export function useRealtime () {
  const session = useAtomValue(sessionAtom)
  const isReachable = useAtomValue(isReachableAtom)
  useEffect(() => {
    if (session && isReachable) return openRealtime(session, listenersFor(session))
  }, [session, isReachable])
}
