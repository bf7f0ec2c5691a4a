import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import pino from 'pino'
import { apiClient, signUp } from '../../dev/apiClient.js'
import { dropDatabase, ensureDatabase } from '../../dev/database.js'
import { start } from '../../server/start.js'

const randomSuffix = () => randomBytes(4).toString('hex')

/** A database, a key and a media folder for one test file. */
export async function createTestStorage () {
  const database = `sotto_test_${randomSuffix()}`
  const databaseUrl = await ensureDatabase(database)
  const mediaDir = await mkdtemp(path.join(tmpdir(), 'sotto-media-'))
  const remove = () => Promise.all([dropDatabase(database), rm(mediaDir, { recursive: true, force: true })])
  return { databaseUrl, mediaDir, encryptionKey: randomBytes(32), remove }
}

export const clientsOf = (url) => ({
  url,
  guest: apiClient(url),
  member: (name = 'member') => signUp(url, `${name.toLowerCase()}_${randomSuffix()}`, name)
})

/** A server in this process, on storage of its own. */
export async function startTestServer ({ settings: overrides, hasWorker, ...handedIn } = {}) {
  const { remove, ...storage } = await createTestStorage()
  const settings = { ...storage, host: '127.0.0.1', port: 0, appOrigins: [], ...overrides }
  const { url, api, services, stop } = await start({ settings, log: pino({ level: 'error' }), ...handedIn }, { hasWorker })
  return { ...services, ...clientsOf(url), api, stop: () => stop().then(remove) }
}
