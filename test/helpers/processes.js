import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { clientsOf } from './server.js'

export const ROOT = path.join(import.meta.dirname, '../..')

/** The settings that put a production process on storage from `createTestStorage`. */
export const environmentOf = ({ databaseUrl, encryptionKey, mediaDir }, overrides) => ({
  ...process.env,
  DATABASE_URL: databaseUrl,
  ENCRYPTION_KEY: encryptionKey.toString('hex'),
  MEDIA_DIR: mediaDir,
  HOST: '127.0.0.1',
  PORT: '0',
  ...overrides
})

/** Runs a script until it logs that it is ready. `wrapper` is a command to run it under. */
export async function startProcess (script, storage, overrides, wrapper = []) {
  const [command, ...args] = [...wrapper, process.execPath, script]
  // Its own process group, so that killing it takes its FFmpeg children too, as a dead machine would.
  const child = spawn(command, args, { cwd: ROOT, env: environmentOf(storage, overrides), detached: true })
  const exited = once(child, 'close')
  const lines = []
  child.stderr.on('data', (text) => lines.push(String(text)))
  const { url } = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(lines.join('\n').trim())))
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line)
      if (line.includes('"msg":"ready"')) resolve(JSON.parse(line))
    })
  })

  const end = (pid, signal) => async () => {
    if (child.exitCode === null && !child.signalCode) process.kill(pid, signal)
    return (await exited)[0]
  }
  const kill = end(-child.pid, 'SIGKILL')
  process.once('exit', kill)
  exited.then(() => process.off('exit', kill))
  return { ...url && clientsOf(url), pid: child.pid, lines, kill, stop: end(child.pid, 'SIGTERM') }
}

/** What `npm start` runs. `kill` ends it at once; `stop` asks it to finish and gives its exit code. */
export const startServerProcess = (storage, overrides) => startProcess('server/index.js', storage, overrides)

export const startWorkerProcess = (storage, overrides) => startProcess('server/worker.js', storage, overrides)
