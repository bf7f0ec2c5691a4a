import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** While `isActive`, Android's Back button calls `onBack` and the screen stays. */
export function useBackButton (isActive, onBack) {
  const answer = useEffectEvent(() => {
    onBack()
    return true
  })
  useEffect(() => {
    if (!isActive) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => answer())
    return () => subscription.remove()
  }, [isActive])
}
