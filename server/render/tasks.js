import { setMaxListeners } from 'node:events'
import { availableParallelism } from 'node:os'
import pLimit from 'p-limit'

export const CORES = availableParallelism()

const [anyEncoder, anyHelper] = [pLimit(CORES), pLimit(CORES)]

export const idleCores = () => CORES - anyEncoder.activeCount

/** A render queues only a few tasks at a time in a lane that all renders share, so they take turns. */
function turnsIn (lane, signal) {
  const inTurn = pLimit(CORES)
  return (task) => inTurn(lane, () => {
    signal.throwIfAborted()
    return task()
  })
}

/**
 * Gives `work` a `signal` and two ways to run a task. `onCore` is for one that keeps a core busy. `aside` is for a
 * short one that spends much of its time waiting, and never holds those up. When `work` fails, its other tasks stop.
 */
export async function withTasks (outerSignal, work) {
  const stopper = new AbortController()
  const { signal } = stopper
  const stop = () => stopper.abort()
  setMaxListeners(0, signal)
  outerSignal.throwIfAborted()
  outerSignal.addEventListener('abort', stop)
  try {
    return await work({ signal, onCore: turnsIn(anyEncoder, signal), aside: turnsIn(anyHelper, signal) })
  } finally {
    outerSignal.removeEventListener('abort', stop)
    stop()
  }
}
