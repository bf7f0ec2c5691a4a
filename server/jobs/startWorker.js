import { Logger, run } from 'graphile-worker'
import { loadModules } from '../loadModules.js'

async function loadTasks (services) {
  const tasks = await loadModules(new URL('tasks/', import.meta.url))
  return Object.fromEntries(tasks.map(([name, task]) => [
    name,
    (payload, { job, abortSignal }) => task({ ...services, payload, job, signal: abortSignal }).catch((err) => {
      services.log.error({ err, task: name }, 'job failed')
      throw err
    })
  ]))
}

export async function startWorker (services) {
  return run({
    connectionString: services.settings.databaseUrl,
    taskList: await loadTasks(services),
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => () => {})
  })
}
