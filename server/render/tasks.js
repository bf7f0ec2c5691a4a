import { setMaxListeners } from 'node:events'
import { availableParallelism } from 'node:os'
import pLimit from 'p-limit'

export const CORES = availableParallelism()

const onAnyCore = pLimit(CORES)

/**
 * Gives `work` a `signal` and `onCore(task)`, which runs a task when a core is free. A render queues
 * only a few tasks at a time, so renders take turns. When `work` fails, its other tasks stop.
 */
export async function withTasks (outerSignal, work) {
  const stopper = new AbortController()
  const { signal } = stopper
  const stop = () => stopper.abort()
  const inTurn = pLimit(CORES)
  setMaxListeners(0, signal)
  outerSignal.throwIfAborted()
  outerSignal.addEventListener('abort', stop)

  const onCore = (task) => inTurn(onAnyCore, () => {
    signal.throwIfAborted()
    return task()
  })
  try {
    return await work({ signal, onCore })
  } finally {
    outerSignal.removeEventListener('abort', stop)
    stop()
  }
}
