import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { startTestServer } from '../../../test/helpers/server.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)

const PUBLIC = [
  'POST /accounts', 'POST /accounts/restore', 'OPTIONS *', 'OPTIONS /media',
  ...['/health', '/', '/app', '/app/*'].flatMap((url) => [`GET ${url}`, `HEAD ${url}`])
]

async function routesThatAnswer (headers) {
  const answering = []
  for (const { method, url } of server.api.routeTable) {
    const { statusCode } = await server.api.inject({ method, url: url.replace(/:\w+|\*/g, randomUUID()), headers })
    if (statusCode !== 401) answering.push(`${method} ${url}`)
  }
  return answering.sort()
}

async function credentials () {
  const member = await server.member()
  const [cookie] = (await member.get('/me')).headers['set-cookie'][0].split(';')
  return { member, cookie, authorization: `Bearer ${member.token}` }
}

test('without a session, only the public routes answer', async (t) => {
  t.diagnostic(`${server.api.routeTable.length} routes`)
  assert.deepEqual(await routesThatAnswer({}), PUBLIC.toSorted())
  assert.deepEqual(await routesThatAnswer({ authorization: 'Bearer made-up' }), PUBLIC.toSorted())
})

test('the media cookie opens media and nothing else', async () => {
  const { cookie } = await credentials()
  assert.deepEqual(await routesThatAnswer({ cookie }), [...PUBLIC, 'GET /media/:key'].sort())
})

test('a deleted account’s token and cookie open nothing', async () => {
  const { member, cookie, authorization } = await credentials()
  await member.delete('/me')
  assert.deepEqual(await routesThatAnswer({ authorization }), PUBLIC.toSorted())
  assert.deepEqual(await routesThatAnswer({ cookie }), PUBLIC.toSorted())
})
