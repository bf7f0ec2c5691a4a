import { fromEnvironment } from './production.js'
import { runCommand } from './setupError.js'
import { start } from './start.js'
import { stopOnSignal } from './stopOnSignal.js'

await runCommand(async () => {
  const { url, services, stop } = await start(fromEnvironment())
  stopOnSignal(stop)
  services.log.info({ url }, 'ready')
})
