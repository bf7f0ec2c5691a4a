import { fromEnvironment } from '../production.js'
import { openServices } from '../services.js'
import { runCommand, SetupError } from '../setupError.js'
import { COMMANDS } from './commands.js'

await runCommand(async () => {
  const [name, ...given] = process.argv.slice(2)
  const args = COMMANDS[name]?.args?.safeParse(given).data
  if (!args) throw new SetupError('Use one of: reports | media POST_ID > FILE | takedown post|comment|user|room ID | dismiss ID.')
  const services = await openServices(fromEnvironment())
  await COMMANDS[name].run(services, ...args)
  await services.db.close()
})
