import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import pino from 'pino'
import { apiClient, signUp } from '../../dev/apiClient.js'
import { dropDatabase, ensureDatabase } from '../../dev/database.js'
import { start } from '../../server/start.js'

const randomSuffix = () => randomBytes(4).toString('hex')

/** A server with a worker, on a database and a media folder of its own. */
export async function startTestServer ({ settings: overrides, ...handedIn } = {}) {
  const database = `sotto_test_${randomSuffix()}`
  const settings = {
    databaseUrl: await ensureDatabase(database),
    encryptionKey: randomBytes(32),
    mediaDir: await mkdtemp(path.join(tmpdir(), 'sotto-media-')),
    host: '127.0.0.1',
    port: 0,
    appOrigins: [],
    ...overrides
  }
  const running = await start({ settings, log: pino({ level: 'error' }), ...handedIn })

  return {
    ...running.services,
    url: running.url,
    api: running.api,
    guest: apiClient(running.url),
    member: (name = 'member') => signUp(running.url, `${name.toLowerCase()}_${randomSuffix()}`, name),
    async stop () {
      await running.stop()
      await dropDatabase(database)
      await rm(settings.mediaDir, { recursive: true, force: true })
    }
  }
}
