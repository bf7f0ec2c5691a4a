import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { after, test } from 'node:test'
import { ok } from '../../../dev/apiClient.js'
import { friendsOnline, makeGroup } from '../../../test/helpers/chat.js'
import { eventually } from '../../../test/helpers/eventually.js'
import { startTestServer } from '../../../test/helpers/server.js'
import { makeRoom, postingWithoutRender, statusOf } from '../../../test/helpers/social.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)

const [ana, ben] = await friendsOnline(server, 'Ana', 'Ben')
const { post, store } = postingWithoutRender(server)
const [room, chat, vibe] = [await makeRoom(ana, { members: [ben] }), await makeGroup(ana, [ben]), await post(ana)]

const JUNK = [undefined, null, '', '\0', '\ud83d', 'x'.repeat(5000), 'constructor', randomUUID(), -1, 1e300, true, [], [null], {}]

const withEachFieldSpoiled = (fields) =>
  [...JUNK, ...Object.keys(fields).flatMap((name) => JUNK.map((junk) => ({ ...fields, clientId: randomUUID(), [name]: junk })))]

const BODIES = {
  'POST /accounts': { handle: 'someone', displayName: 'Someone' },
  'POST /accounts/restore': { phrase: ana.phrase },
  'PATCH /me': { displayName: 'Ana', bio: '', dmPolicy: 'friends', avatarKey: null },
  'POST /friendships': { addresseeId: ben.id },
  'POST /circles': { name: 'Close', memberIds: [ben.id, ben.id] },
  'POST /comments': { targetType: 'post', targetId: vibe.id, text: 'Hi' },
  'POST /reports': { targetType: 'user', targetId: ben.id, reason: 'spam' },
  'POST /conversations': { type: 'group', memberIds: [ben.id, ben.id], name: 'Us' },
  'POST /posts': {
    clientId: null, kind: 'vibe', audience: 'room', roomId: room.id, caption: '', project: { clips: [{ sourcePostId: vibe.id, inMs: 0, outMs: 500 }] }
  },
  [`PATCH /posts/${vibe.id}`]: { caption: '', allowRemix: true },
  [`PATCH /rooms/${room.id}`]: { name: 'Room', description: '', visibility: 'private' },
  [`POST /rooms/${room.id}/invites`]: { handle: ben.handle },
  [`POST /rooms/${room.id}/media`]: { mediaKey: await store(ana), kind: 'photo' },
  [`PATCH /rooms/${room.id}/members/${ben.id}`]: { role: 'admin' }
}

test('no spoiled field of a body is a server error', async () => {
  for (const [route, fields] of Object.entries(BODIES)) {
    const [method, url] = route.toLowerCase().split(' ')
    for (const body of withEachFieldSpoiled(fields)) {
      const { status, data } = await ana[method](url, JSON.stringify(body), { headers: { 'Content-Type': 'application/json' } })
      assert.ok(status < 300 || (status < 500 && data.code && data.message), `${route} ${JSON.stringify(body)} answered ${status}`)
    }
  }
})

test('no spoiled path or query is a server error', async () => {
  const urls = server.api.routeTable.filter(({ method }) => method === 'GET').map(({ url }) => url)
  const queryOf = (junk) => `cursor=${junk}&search=${junk}&after=${junk}`
  for (const url of urls) {
    for (const junk of ['%00', '%ff', 'null']) {
      for (const address of [url.replace(/:\w+|\*/g, junk), `${url.replace(/:\w+/g, room.id)}?${queryOf(junk)}`]) {
        assert.ok(await statusOf(ana.get(address)) < 500, address)
      }
    }
  }
})

test('no spoiled field of an event is a server error', async () => {
  const fields = { conversationId: chat.id, clientId: null, messageId: randomUUID(), text: 'Hi', attachment: null }
  for (const event of ['message:send', 'typing', 'read']) {
    for (const body of withEachFieldSpoiled(fields)) {
      assert.notEqual((await ana.socket.emitWithAck(event, body)).error?.code, 'server_error', `${event} ${JSON.stringify(body)}`)
    }
  }
})

test('an id in capitals names the same thing', async () => {
  const group = await makeGroup(ana, [ben])
  await ben.type({ id: group.id.toUpperCase() })
  await ana.receive(await ben.say(group, 'Bye'))
  assert.equal(ana.heard('typing').at(-1).conversationId, group.id)
  assert.equal(await statusOf(ben.delete(`/conversations/${group.id}/members/${ben.id.toUpperCase()}`)), 204)
})

test('a monitor may ask for /health and the web app by HEAD', async () => {
  for (const url of ['/health', '/', '/app/']) {
    assert.equal(await statusOf(server.guest.head(url)), await statusOf(server.guest.get(url)), url)
  }
})

test('a write whose body arrives after its account was deleted is refused', async () => {
  const leaver = await server.member()
  const headers = { Authorization: `Bearer ${leaver.token}`, 'Content-Type': 'application/json' }
  const slow = request(`${server.url}/friendships`, { method: 'POST', headers })
  slow.flushHeaders()
  const [received] = await once(server.api.server, 'request')
  await eventually(() => received.readableFlowing)

  await ok(leaver.delete('/me'))
  const [answer] = await once(slow.end(JSON.stringify({ addresseeId: ben.id })), 'response')
  assert.equal(answer.resume().statusCode, 401)
  assert.deepEqual((await ok(ben.get('/friendships'))).items, [])
})
