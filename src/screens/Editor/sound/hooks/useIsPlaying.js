import { useSyncExternalStore } from 'react'
import { clock } from '../../state'

export const useIsPlaying = () => useSyncExternalStore(clock.subscribe, clock.isPlaying)
