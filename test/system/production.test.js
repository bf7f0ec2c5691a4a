import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { isBuiltin } from 'node:module'
import path from 'node:path'
import { after, test } from 'node:test'
import { ROOT, startServerProcess } from '../helpers/processes.js'
import { createTestStorage } from '../helpers/server.js'

const storage = await createTestStorage()
const server = await startServerProcess(storage)
after(() => server.kill().then(storage.remove))

const BAD_SETTINGS = [
  [{ DATABASE_URL: '' }, /^Set DATABASE_URL/],
  [{ DATABASE_URL: `postgres://sotto@${encodeURIComponent(storage.mediaDir)}/sotto` }, /^PostgreSQL is not answering/],
  [{ DATABASE_URL: Object.assign(new URL(storage.databaseUrl), { username: 'sotto_nobody' }).href }, /^PostgreSQL refused the login/],
  [{ ENCRYPTION_KEY: 'abc' }, /^Set ENCRYPTION_KEY to 64 hex digits/],
  [{ ENCRYPTION_KEY: 'a'.repeat(64) }, /^ENCRYPTION_KEY does not match the stored data/],
  [{ HOST: '0.0.0.0' }, /^To listen beyond this machine, set TLS_CERT/],
  [{ TLS_CERT: 'package.json', TLS_KEY: 'package.json' }, /^Set TLS_CERT and TLS_KEY to a certificate and its key/],
  [{ PORT: new URL(server.url).port }, /^Port \d+ is in use/],
  [{ PATH: storage.mediaDir }, /FFmpeg/]
]

for (const [settings, sentence] of BAD_SETTINGS) {
  test(`a bad ${Object.keys(settings)[0]} stops the server with one sentence: ${sentence.source.replace('^', '')}`, async () => {
    const { message } = await startServerProcess(storage, settings).then(({ kill }) => kill(), (error) => error)
    assert.match(message, sentence)
    assert.doesNotMatch(message, /\n/)
  })
}

test('restores are limited by address, and the refusal says when to try again', async () => {
  const member = await server.member()
  const answers = []
  for (let count = 0; count < 600; count++) answers.push(await server.guest.post('/accounts/restore', { phrase: 'wrong' }))
  assert.deepEqual(answers.slice(-2).map(({ status }) => status), [404, 429])
  assert.match(answers.at(-1).data.message, /Try again in \d+ min/)
  assert.equal((await member.patch('/me', { bio: 'Members carry on' })).status, 200)
})

test('it stops cleanly when asked, having logged nothing about its visitors', async () => {
  assert.equal(await server.stop(), 0)
  assert.deepEqual(server.lines.map((line) => JSON.parse(line).msg), ['ready'])
})

for (const workspace of ['server', 'core']) {
  test(`${workspace} imports only its own dependencies, so it runs without the app's`, () => {
    const folder = path.join(ROOT, workspace)
    const { dependencies } = JSON.parse(readFileSync(path.join(folder, 'package.json')))
    const imported = readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith('.js') && !/__tests__|node_modules/.test(file))
      .flatMap((file) => [...readFileSync(path.join(folder, file), 'utf8').matchAll(/ from '((?:@[\w.-]+\/)?\w[\w.:-]*)/g)])
      .map(([, name]) => name)
      .filter((name) => !isBuiltin(name))
    assert.deepEqual([...new Set(imported)].sort(), Object.keys(dependencies).sort())
  })
}
