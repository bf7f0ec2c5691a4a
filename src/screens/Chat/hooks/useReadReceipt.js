import { useIsFocused } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useEffect } from 'react'
import { isLiveAtom, tell } from '../../../api/realtime'
import { useIsForeground } from '../../../hooks/useIsForeground'

/** Tells the server that the member has read up to a message, once the app and this screen are in front. */
export function useReadReceipt (conversationId, messageId) {
  const isLive = useAtomValue(isLiveAtom)
  const isScreenInFront = useIsFocused()
  const isAppInFront = useIsForeground()
  const canTell = isLive && isScreenInFront && isAppInFront
  useEffect(() => {
    if (canTell && messageId) tell('read', { conversationId, messageId })
  }, [canTell, conversationId, messageId])
}
