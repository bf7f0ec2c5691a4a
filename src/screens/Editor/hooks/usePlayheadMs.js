import { useSyncExternalStore } from 'react'
import { clock } from '../state'

/** The playhead's time: exact at rest, and in steps of `stepMs` while playing, so that no tick of the clock costs a render. */
export function usePlayheadMs (stepMs) {
  return useSyncExternalStore(clock.subscribe, () => clock.isPlaying() ? Math.floor(clock.now() / stepMs) * stepMs : clock.now())
}
