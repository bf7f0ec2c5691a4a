import { Refusal } from '@sotto/core/limits'
import { AppState } from 'react-native'
import { isReachableAtom, store } from '../state'
import { messageOf } from '../utils/notify'

const TRIES = 3
const FINAL_STATUSES = [undefined, 400, 403, 413]

/** Being offline or suspended is not a failure. */
export function isInterruption (error) {
  if (error.isOffline) return true
  return !(error instanceof Refusal) && (AppState.currentState === 'background' || !store.get(isReachableAtom))
}

/** What a real failure changes in an entry. A rule that refused it once would refuse it again, so that ends its tries. */
export function afterFailure (entry, error) {
  const failures = entry.failures + 1
  const isFinal = failures >= TRIES || (error instanceof Refusal && FINAL_STATUSES.includes(error.status))
  return isFinal ? { failures, status: 'failed', failure: messageOf(error) } : { failures }
}

/** Pauses that `wake` cuts short. */
export function createPauses () {
  const sleepers = new Set()
  const pause = (ms) => new Promise((resolve) => {
    const timer = setTimeout(end, ms)
    sleepers.add(end)
    function end () {
      clearTimeout(timer)
      sleepers.delete(end)
      resolve()
    }
  })
  return { pause, wake: () => sleepers.forEach((end) => end()) }
}
