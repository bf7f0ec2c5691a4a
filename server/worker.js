import { startWorker } from './jobs/startWorker.js'
import { fromEnvironment } from './production.js'
import { openServices } from './services.js'
import { runCommand } from './setupError.js'
import { stopOnSignal } from './stopOnSignal.js'

await runCommand(async () => {
  const services = await openServices(fromEnvironment())
  const worker = await startWorker(services)
  stopOnSignal(() => worker.stop().then(services.db.close))
  services.log.info('ready')
})
