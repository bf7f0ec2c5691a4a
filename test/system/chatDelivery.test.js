import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { apiClient } from '../../dev/apiClient.js'
import { goOnline, historyOf, makeFriends, makeGroup, textsOf } from '../helpers/chat.js'
import { eventually } from '../helpers/eventually.js'
import { startServerProcess } from '../helpers/processes.js'
import { createTestStorage } from '../helpers/server.js'

const NAMES = ['Ana', 'Ben', 'Cy', 'Di', 'Eli']
const EACH = 200
const IN_FLIGHT = 5

/**
 * A client that follows docs/chat.md: it resends what was not acknowledged, and catches up on every connection.
 * It never sorts, so `received` is in the order that the servers gave.
 */
function createClient ({ token }, chat, nextServer) {
  const received = []
  const stats = { connections: 0, resent: 0, caughtUp: 0 }
  let online

  async function connect () {
    const link = await goOnline(apiClient(nextServer().url, token))
    const after = received.at(-1)?.id
    const missed = await historyOf(link, chat, { after })
    received.push(...after ? missed : missed.reverse())
    stats.caughtUp += missed.length
    stats.connections++

    // Only what the catch-up covered may come again. Any other repeat shows in `received`.
    const covered = new Set(received.map(({ id }) => id))
    const take = (message) => covered.has(message.id) || received.push(message)
    link.heard('message:new').forEach(take)
    link.socket.on('message:new', take)
    return link
  }

  async function stayOnline () {
    await eventually(async () => online?.socket.connected || (online = await connect().catch(() => null))?.socket.connected)
  }

  async function sendAll (texts, disturb) {
    await stayOnline()
    const acks = Promise.allSettled(texts.map((text) => online.send(chat, { clientId: text, text })))
    await disturb?.(online.socket)
    const results = await acks
    const unsure = texts.filter((_, index) => !results[index].value?.id)
    stats.resent += unsure.length
    if (unsure.length) await sendAll(unsure)
  }

  return { received, stats, stayOnline, sendAll }
}

async function cutMidFlight (socket) {
  const waiting = new AbortController()
  await Promise.any(['message:new', 'disconnect'].map((event) => once(socket, event, waiting)))
  waiting.abort()
  socket.io.engine.transport.ws?.terminate()
}

test('1,000 messages reach five clients once and in one order, through cut connections and a killed server', async (t) => {
  const storage = await createTestStorage()
  const servers = await Promise.all([startServerProcess(storage), startServerProcess(storage)])
  t.after(() => Promise.all(servers.map((server) => server.kill())).then(storage.remove))

  const members = await makeFriends(servers[0], ...NAMES)
  const chat = await makeGroup(members[0], members.slice(1))
  const clients = members.map((member, turn) => createClient(member, chat, () => servers[turn++ % servers.length]))
  const scripts = NAMES.map((name) => Array.from({ length: EACH }, (_, index) => `${name} ${index}`))

  function disturbanceOf (seat, round) {
    if (seat === 0 && round === 22) return servers[1].kill
    if ((seat + round) % 4 === 0) return cutMidFlight
  }
  await Promise.all(clients.map(async (client, seat) => {
    for (let round = 0; round < EACH / IN_FLIGHT; round++) {
      await client.sendAll(scripts[seat].slice(round * IN_FLIGHT, (round + 1) * IN_FLIGHT), disturbanceOf(seat, round))
    }
  }))

  const stored = textsOf(await historyOf(members[0], chat)).reverse()
  assert.deepEqual(NAMES.map((name) => stored.filter((text) => text.startsWith(name))), scripts)
  for (const { received, stats, stayOnline } of clients) {
    await eventually(() => stayOnline().then(() => received.at(-1).text === stored.at(-1)))
    assert.deepEqual(textsOf(received), stored)
    assert.ok(stats.connections > 5 && stats.resent > 0 && stats.caughtUp > 0, 'the client was really disturbed')
    t.diagnostic(JSON.stringify(stats))
  }
})
