import { createLog } from '../log.js'
import { openServices } from '../services.js'
import { readSettings } from '../settings.js'
import { runCommand } from '../setupError.js'
import { addTrack } from './library.js'
import { trackFromArguments } from './trackFromArguments.js'

await runCommand(async () => {
  const settings = readSettings(process.env)
  const track = await trackFromArguments(process.argv.slice(2))
  const services = await openServices({ settings, log: createLog() })
  await addTrack(services, track).finally(services.db.close)
  console.log(`Added “${track.title}”: ${track.durationSec.toFixed(1)} s, ${track.beatsMs.length} beats marked.`)
})
