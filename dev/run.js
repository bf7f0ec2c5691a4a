import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { runCommand, SetupError } from '../server/setupError.js'
import { stopOnSignal } from '../server/stopOnSignal.js'
import { ensureSamples } from './samples/index.js'
import { startDevServer } from './server.js'

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values
const appPort = process.env.APP_PORT || '8081'
const appUrl = `http://localhost:${appPort}`

async function assertAppPortFree () {
  const probe = createServer().listen(Number(appPort))
  await once(probe, 'listening').catch(() => {
    throw new SetupError(`Port ${appPort} is in use: stop what is using it, or set APP_PORT to another.`)
  })
  await once(probe.close(), 'close')
}

const startApp = (apiPort) => spawn(
  process.execPath,
  [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', import.meta.dirname, '--port', appPort, ...lan ? ['--dev-client'] : ['--localhost']],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    // A lazy bundle outside this Expo root would have no address.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_API_PORT: apiPort }
  }
)

function welcome (members) {
  console.log('\nSample members. Choose Restore and paste a phrase to be one of them:')
  for (const { handle, phrase } of members) console.log(`  @${handle.padEnd(14)} ${phrase}`)
  console.log(`\nSotto is running at ${appUrl}. The first visit takes a minute to build. Ctrl-C stops it.\n`)
}

await runCommand(async () => {
  await assertAppPortFree()
  const server = await startDevServer({ appUrl, host: lan ? '0.0.0.0' : '127.0.0.1' })
  const app = startApp(new URL(server.url).port)
  const appEnded = once(app, 'exit')
  process.on('exit', () => app.kill())
  stopOnSignal(() => Promise.all([app.kill(), appEnded, server.stop()]))
  appEnded.then(() => process.kill(process.pid, 'SIGTERM'))
  welcome(await ensureSamples(server))
})
