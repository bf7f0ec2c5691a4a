import { Logger, run } from 'graphile-worker'
import { EventEmitter, once } from 'node:events'
import { setTimeout } from 'node:timers/promises'
import { loadModules } from '../loadModules.js'
import { startHeartbeat } from './heartbeat.js'

const RESTART_AFTER_MS = 1000

const OPTIONS = {
  concurrency: 3,
  crontab: '17 * * * * sweepUploads',
  noHandleSignals: true,
  // Its own messages can quote a payload or an error's text.
  logger: new Logger(() => () => {})
}

async function loadTasks (services) {
  const tasks = await loadModules(new URL('tasks/', import.meta.url))
  return Object.fromEntries(tasks.map(([name, task]) => [
    name,
    (payload, { job, abortSignal }) => task({ ...services, payload, job, signal: abortSignal }).catch((err) => {
      if (!abortSignal.aborted) services.log.error({ err, task: name }, 'job failed')
      throw err
    })
  ]))
}

async function runPool (services, taskList, stopRequested) {
  let stopHeartbeat
  const events = new EventEmitter()
    .once('pool:create', ({ workerPool }) => { stopHeartbeat = startHeartbeat(services, workerPool.id) })
  try {
    const runner = await run({ ...OPTIONS, connectionString: services.settings.databaseUrl, taskList, events })
    await Promise.race([runner.promise, stopRequested.then(() => runner.stop())])
  } finally {
    await stopHeartbeat?.()
  }
}

/** Works through jobs until stopped. A pool that loses the database gives up, so another takes its place. */
export async function startWorker (services) {
  const taskList = await loadTasks(services)
  const stopping = new AbortController()
  const stopRequested = once(stopping.signal, 'abort')

  async function keepRunning () {
    while (!stopping.signal.aborted) {
      await runPool(services, taskList, stopRequested).catch((err) => services.log.error({ err }, 'worker stopped'))
      await Promise.race([stopRequested, setTimeout(RESTART_AFTER_MS, null, { ref: !stopping.signal.aborted })])
    }
  }
  const running = keepRunning()

  return {
    stop () {
      stopping.abort()
      return running
    }
  }
}
