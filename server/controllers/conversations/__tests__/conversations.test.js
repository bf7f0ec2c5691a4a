import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { ok } from '../../../../dev/apiClient.js'
import { askForDirect, askForGroup, friendsOnline, historyOf, makeDirect, makeGroup, textsOf } from '../../../../test/helpers/chat.js'
import { eventually } from '../../../../test/helpers/eventually.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { listAll, listIds, statusOf } from '../../../../test/helpers/social.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)

const trio = () => friendsOnline(server, 'Ana', 'Ben', 'Cy')
const detailsOf = (member, chat) => ok(member.get(`/conversations/${chat.id}`))
const seatOf = (chat, member) => `/conversations/${chat.id}/members/${member.id}`
const sendFile = async (member, chat) => (await member.attach(chat, 'notes', { type: 'file' })).message.attachment

test('two people have one direct chat, whoever opens it and however often', async () => {
  const [ana, ben, cy] = await trio()
  const chats = await Promise.all([makeDirect(ana, ben), makeDirect(ben, ana), makeDirect(ana, ben)])
  assert.equal(new Set(chats.map((chat) => chat.id)).size, 1)
  assert.deepEqual(chats[0].memberIds.sort(), [ana.id, ben.id].sort())
  assert.equal(await statusOf(askForDirect(ana, ana)), 400)
  assert.equal(await statusOf(askForDirect(ana, { id: randomUUID() })), 404)
  assert.equal(await statusOf(ana.put(seatOf(chats[0], cy))), 403)
  assert.equal(await statusOf(askForGroup(ana, [ben, cy], ' ')), 400)
})

test('dmPolicy governs opening a chat, being added to a group and every send', async () => {
  const [, ben, cy] = await trio()
  assert.deepEqual([await statusOf(askForDirect(ben, cy)), await statusOf(askForGroup(ben, [cy]))], [403, 403])

  await ok(cy.patch('/me', { dmPolicy: 'everyone' }))
  const chat = await makeDirect(ben, cy)
  assert.deepEqual([chat.canSend, chat.canReceive], [true, false])
  await cy.receive(await ben.say(chat, 'hello'))

  await ok(cy.patch('/me', { dmPolicy: 'friends' }))
  assert.equal((await ben.say(chat, 'again')).error.code, 'refused')
  assert.deepEqual(textsOf(await historyOf(cy, chat)), ['hello'])
})

test('an outsider finds no trace of a chat and leaves none in it', async () => {
  const [ana, ben, cy] = await trio()
  const chat = await makeGroup(ana, [ben])
  const { key } = await sendFile(ana, chat)
  const calls = [`/conversations/${chat.id}`, `/conversations/${chat.id}/messages`, `/media/${key}`].map((url) => cy.get(url))
  for (const call of [...calls, cy.put(seatOf(chat, cy)), cy.delete(seatOf(chat, ben))]) assert.equal(await statusOf(call), 404)

  assert.equal((await cy.say(chat, 'let me in')).error.code, 'not_found')
  await cy.type(chat)
  await cy.read(chat, (await historyOf(ana, chat))[0])
  await ana.receive(await ben.say(chat, 'last'))
  assert.deepEqual([ana.heard('typing'), ana.heard('read'), cy.heard('message:new')], [[], [], []])
})

test('a block hides a direct chat from both people until it is lifted', async () => {
  const [ana, ben] = await trio()
  const chat = await makeDirect(ana, ben)
  const { key } = await sendFile(ana, chat)
  await ok(ana.put(`/blocks/${ben.id}`))
  for (const member of [ana, ben]) {
    assert.deepEqual(await listAll(member, '/conversations'), [])
    assert.equal((await member.say(chat, 'hello')).error.code, 'not_found')
  }
  assert.equal(await statusOf(ben.get(`/media/${key}`)), 404)
  assert.deepEqual(await ok(ben.get('/conversations/unread')), { count: 0 })

  await ok(ana.delete(`/blocks/${ben.id}`))
  assert.equal((await historyOf(ben, chat)).length, 1)
})

test('in a group, blocked members see nothing of each other', async () => {
  const [ana, ben, cy] = await trio()
  const chat = await makeGroup(ana, [ben, cy])
  await ok(cy.put(`/blocks/${ben.id}`))
  const first = await ana.say(chat, 'first')
  for (const member of [ben, cy]) await Promise.all([member.type(chat), member.read(chat, first), member.say(chat, 'hidden')])
  const { key } = await sendFile(ben, chat)
  assert.equal(await statusOf(cy.get(`/media/${key}`)), 404)
  const last = await ana.say(chat, 'last')

  for (const [viewer, hidden] of [[ben, cy], [cy, ben]]) {
    await viewer.receive(last)
    const details = await detailsOf(viewer, chat)
    const seen = [details, await historyOf(viewer, chat), ['message:new', 'typing', 'read'].map(viewer.heard)]
    assert.ok(!JSON.stringify(seen).includes(hidden.id))
    assert.equal(details.unreadCount, 1)
  }
  await ana.receive(last)
  assert.deepEqual(['message:new', 'typing', 'read'].map((event) => ana.heard(event).length), [5, 2, 2])
})

test('a member who blocks the admin can still be found and removed, but not added again', async () => {
  const [ana, ben, cy] = await trio()
  const chat = await makeGroup(ana, [ben, cy])
  await ok(cy.put(`/blocks/${ana.id}`))
  assert.ok((await detailsOf(ana, chat)).memberIds.includes(cy.id))
  await ok(ana.delete(seatOf(chat, cy)))
  assert.equal(await statusOf(ana.put(seatOf(chat, cy))), 404)
})

test('a removed member loses events, history and files at once, and a new one starts from joining', async () => {
  const [ana, ben, cy] = await trio()
  const chat = await makeGroup(ana, [ben, cy])
  const { key } = await sendFile(ana, chat)
  await cy.receive(await ana.say(chat, 'before'))
  assert.equal(await statusOf(cy.get(`/media/${key}`)), 200)
  assert.equal(await statusOf(ben.delete(seatOf(chat, cy))), 403)

  await ok(ana.delete(seatOf(chat, cy)))
  await ben.type(chat)
  await ben.read(chat, await ana.say(chat, 'while away'))
  assert.equal((await cy.say(chat, 'hello?')).error.code, 'not_found')
  assert.equal(await statusOf(cy.get(`/conversations/${chat.id}/messages`)), 404)
  assert.equal(await statusOf(cy.get(`/media/${key}`)), 404)
  await eventually(() => cy.heard('conversation:changed').length === 2)

  assert.equal(await statusOf(ben.put(seatOf(chat, cy))), 403)
  await ok(ana.put(seatOf(chat, cy)))
  await cy.receive(await ana.say(chat, 'welcome back'))
  assert.deepEqual(textsOf(cy.heard('message:new')), [null, 'before', 'welcome back'])
  assert.deepEqual([cy.heard('typing'), cy.heard('read')], [[], []])
  assert.deepEqual(textsOf(await historyOf(cy, chat)), ['welcome back'])
  assert.deepEqual(textsOf(await historyOf(cy, chat, { after: cy.heard('message:new')[0].id })), ['welcome back'])
  assert.equal(await statusOf(cy.get(`/media/${key}`)), 404)
})

test('the admin’s role passes to the longest-standing member, and the last one out takes the chat', async () => {
  const [ana, ben, cy] = await trio()
  const chat = await makeGroup(ana, [ben])
  await ok(ana.put(seatOf(chat, cy)))
  const { key } = await sendFile(ana, chat)
  await ok(ana.delete(seatOf(chat, ana)))
  assert.equal((await detailsOf(cy, chat)).adminId, ben.id)

  await Promise.all([ben, cy].map((member) => ok(member.delete(seatOf(chat, member)))))
  assert.deepEqual(await server.db.rows(sql`select id from conversations where id = ${chat.id} union select key from media where key = ${key}`), [])
})

test('a deleted account leaves its words as "Deleted user", and takes its files and its role', async () => {
  const [ana, ben] = await trio()
  const [group, direct] = [await makeGroup(ana, [ben]), await makeDirect(ana, ben)]
  await ana.say(group, 'goodbye')
  const { key } = await sendFile(ana, group)
  await ok(ana.delete('/me'))

  const [file, words] = await historyOf(ben, group)
  assert.deepEqual([words.text, words.sender.displayName, file.attachment], ['goodbye', 'Deleted user', { type: 'file', key: null }])
  assert.equal(await statusOf(ben.get(`/media/${key}`)), 404)
  const { adminId, memberIds } = await detailsOf(ben, group)
  assert.deepEqual([adminId, memberIds], [ben.id, [ben.id]])
  assert.equal((await ben.say(direct, 'are you there?')).error.code, 'refused')
  await eventually(() => ana.socket.disconnected)
})

test('chats list by their latest message, with unread counts that reading lowers', async () => {
  const [ana, ben] = await trio()
  const chats = await Promise.all(Array.from({ length: 30 }, () => makeGroup(ana, [ben])))
  const [first, second] = [await ana.say(chats[3], 'one'), await ana.say(chats[3], 'two'), await ana.say(chats[3], 'three')]
  assert.deepEqual((await listIds(ben, '/conversations')).sort(), chats.map((chat) => chat.id).sort())
  const [top] = await listAll(ben, '/conversations')
  assert.deepEqual([top.id, top.lastMessage.text, top.unreadCount], [chats[3].id, 'three', 3])

  await ben.read(top, second)
  await ben.read(top, first)
  assert.deepEqual([await ok(ben.get('/conversations/unread')), await ok(ana.get('/conversations/unread'))], [{ count: 1 }, { count: 0 }])
  assert.deepEqual((await historyOf(ana, top)).map((message) => message.readBy), [[], [ben.id], [ben.id]])
})

test('a group needs no name', async () => {
  const [ana, ben, cy] = await trio()
  const chat = await ok(ana.post('/conversations', { type: 'group', memberIds: [ben.id, cy.id] }))
  assert.deepEqual([chat.name, chat.memberIds.length], [null, 3])
})

test('a chat’s unread count stops at 1,000, so a long absence costs no more to count', async () => {
  const [ana, ben] = await trio()
  const chat = await makeDirect(ana, ben)
  await server.db.rows(sql`
    insert into messages (id, conversation_id, position, sender_id, client_id, sealed_content)
    select gen_random_uuid(), ${chat.id}, turn, ${ben.id}, turn, '' from generate_series(1, 1200) turn`)
  await server.db.rows(sql`update conversations set last_position = 1200 where id = ${chat.id}`)
  assert.deepEqual(await ok(ana.get('/conversations/unread')), { count: 1000 })
})

test('an admin can leave just as the next in line deletes their account', async () => {
  const [ana, ben] = await trio()
  const chat = await makeGroup(ana, [ben])
  const waiters = (count) => eventually(() => server.db.row(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' having count(*) = ${count}`))
  // Holding the chat lines the two up so that each needs a row that the other has locked.
  const calls = await server.db.transaction(async (tx) => {
    await tx.rows(sql`select from conversations where id = ${chat.id} for update`)
    const leaving = ana.delete(seatOf(chat, ana))
    await waiters(1)
    const deleting = ben.delete('/me')
    await waiters(2)
    return [leaving, deleting]
  })
  assert.deepEqual(await Promise.all(calls.map(statusOf)), [204, 204])
  assert.equal(await server.db.row(sql`select from conversations where id = ${chat.id}`), undefined)
})
