import { useIsFocused, useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent } from 'react'
import { useIsForeground } from '../../../hooks/useIsForeground'

/** Leaving the screen or the app ends a recording and keeps it. Going back waits, so the Editor finds the clip. */
export function useKeepOnLeaving ({ isBusy = false, stop }) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isWatched = useIsForeground() && isFocused
  const onLeave = useEffectEvent(stop)
  useEffect(() => { if (!isWatched) onLeave() }, [isWatched])
  usePreventRemove(isBusy, ({ data }) => stop().then(() => navigation.dispatch(data.action)))
}
