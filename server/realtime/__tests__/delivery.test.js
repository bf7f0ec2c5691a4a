import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { apiClient, ok } from '../../../dev/apiClient.js'
import { friendsOnline, goOnline, historyOf, makeDirect, textsOf } from '../../../test/helpers/chat.js'
import { eventually } from '../../../test/helpers/eventually.js'
import { startTestServer } from '../../../test/helpers/server.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)

async function pair () {
  const [ana, ben] = await friendsOnline(server, 'Ana', 'Ben')
  return { ana, ben, chat: await makeDirect(ana, ben) }
}

test('a socket needs a live session, and ends with it', async () => {
  for (const token of [undefined, 'wrong', {}]) {
    await assert.rejects(goOnline({ url: server.url, token }), ({ data }) => data.code === 'no_session')
  }
  const { ana, ben, chat } = await pair()
  const { token } = await ok(server.guest.post('/accounts/restore', { phrase: ben.phrase }))
  const tablet = await goOnline(apiClient(server.url, token))
  await ok(ben.delete('/session'))
  await tablet.receive(await ana.say(chat, 'hello'))
  await eventually(() => ben.socket.disconnected)
  assert.deepEqual(ben.heard('message:new'), [])
})

test('a burst is stored, delivered and paged in the order sent', async () => {
  const { ana, ben, chat } = await pair()
  const texts = Array.from({ length: 100 }, (_, index) => `message ${index}`)
  const acks = await Promise.all(texts.map((text) => ana.say(chat, text)))
  await ben.receive(acks.at(-1))
  assert.deepEqual(textsOf(ben.heard('message:new')), texts)
  assert.deepEqual((await historyOf(ben, chat)).reverse(), ben.heard('message:new'))
  assert.deepEqual(textsOf(await historyOf(ben, chat, { after: acks[9].id })), texts.slice(10))
})

test('a clientId stores one message for each sender, however many sockets repeat it', async () => {
  const { ana, ben, chat } = await pair()
  const senders = [ana, ana, await goOnline(ana), await goOnline(ana)]
  const acks = await Promise.all(senders.map((sender) => sender.send(chat, { clientId: 'same', text: 'from Ana' })))
  assert.equal(new Set(acks.map((ack) => ack.message.id)).size, 1)
  await ben.receive(await ben.send(chat, { clientId: 'same', text: 'from Ben' }))
  assert.deepEqual(textsOf(ben.heard('message:new')), ['from Ana', 'from Ben'])
  assert.equal((await historyOf(ben, chat)).length, 2)
})

test('a bad event is refused with its reason, and the socket carries on', async () => {
  const { ana, chat } = await pair()
  for (const event of ['message:send', 'typing', 'read']) {
    ana.socket.emit(event)
    for (const input of [null, 7, [], { conversationId: 'x' }]) assert.equal((await ana.socket.emitWithAck(event, input)).error.code, 'invalid')
  }
  assert.equal((await ana.say(chat, ' \n')).error.message, 'Write a message or attach something')
  assert.equal((await ana.say(chat, 'a'.repeat(4001))).error.message, 'A message can have up to 4,000 characters')
  const longest = '👩‍👩‍👧'.repeat(4000)
  assert.equal((await ana.receive(await ana.say(chat, longest))).text, longest)
})

test('a flood is slowed for its member alone', async () => {
  const { ana, ben, chat } = await pair()
  for (let count = 0; count < 6000; count++) ana.socket.emit('typing')
  assert.equal((await ana.say(chat, 'one more')).error.code, 'too_fast')
  await ana.receive(await ben.say(chat, 'still here'))
})

test('a server that loses its database connection sends its clients to catch up, then delivers again', async () => {
  const { ana, ben, chat } = await pair()
  await server.db.rows(sql`
    select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen chat'`)
  await eventually(() => ben.socket.disconnected)
  const [anaAgain, benAgain] = await Promise.all([ana, ben].map(goOnline))
  assert.equal((await benAgain.receive(await anaAgain.say(chat, 'back'))).text, 'back')
})
