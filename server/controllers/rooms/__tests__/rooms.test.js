import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { download, ok, upload } from '../../../../dev/apiClient.js'
import { generate, lavfi } from '../../../../test/helpers/footage.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { addRoomPhoto, listAll, listIds, makeRoom, postingWithoutRender, statusOf } from '../../../../test/helpers/social.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)
const { post } = postingWithoutRender(server)

const [owner, admin, member, visitor] = await Promise.all([1, 2, 3, 4].map(() => server.member()))
const OPEN = { visibility: 'public', canViewMedia: 'anyone' }

test('a new room is private, and its members view, comment and post', async () => {
  const { visibility, canViewMedia, canComment, canPostMedia } = await makeRoom(owner)
  assert.deepEqual([visibility, canViewMedia, canComment, canPostMedia], ['private', 'members', 'members', 'members'])
})

test('search takes % and _ as plain text, ignores case, and never lists a private room', async () => {
  for (const name of ['100% Cars', '1000 cars', 'snake_case', 'snake case']) await makeRoom(owner, { name, visibility: 'public' })
  await makeRoom(owner, { name: 'Secret cars', canViewMedia: 'anyone' })
  const found = async (search) => (await listAll(owner, '/rooms', { search })).map((room) => room.name).sort()
  assert.deepEqual(await found('0%'), ['100% Cars'])
  assert.deepEqual(await found('e_c'), ['snake_case'])
  assert.deepEqual(await found(' CARS\0'), ['100% Cars', '1000 cars'])
  assert.deepEqual(await found('\\'), [])
})

test('search finds old rooms behind hundreds of newer ones, page after page', async () => {
  await server.db.rows(sql`
    insert into rooms (owner_id, name, description, visibility, created_at)
    select ${owner.id}, 'Hall ' || n, case when n % 10 = 0 then 'For Kites' else '' end, 'public', now() - n * interval '1 hour'
    from generate_series(1, 1200) n`)
  const found = async (search) => (await listAll(visitor, '/rooms', { search })).map((room) => room.name)
  assert.deepEqual(await found('kites'), Array.from({ length: 120 }, (_, index) => `Hall ${10 * index + 10}`))
  assert.deepEqual(await found('hall 1199'), ['Hall 1199'])
})

test('a room’s counts follow every change of seat, and leave out whoever the viewer can’t see', async () => {
  const [guest, asker, leaver] = await Promise.all([1, 2, 3].map(() => server.member()))
  const url = `/rooms/${(await makeRoom(owner, { members: [leaver] })).id}`
  async function countsAfter (change, viewer = owner) {
    await ok(change)
    const { memberCount, inviteCount, requestCount } = await ok(viewer.get(url))
    return [memberCount, inviteCount, requestCount]
  }
  assert.deepEqual(await countsAfter(owner.post(`${url}/invites`, { handle: guest.handle })), [2, 1, 0])
  assert.deepEqual(await countsAfter(asker.post(`${url}/join`)), [2, 1, 1])
  assert.deepEqual(await countsAfter(guest.post(`${url}/join`)), [3, 0, 1])
  assert.deepEqual(await countsAfter(owner.patch(`${url}/members/${asker.id}`, { status: 'active' })), [4, 0, 0])
  assert.deepEqual(await countsAfter(owner.patch(`${url}/members/${guest.id}`, { role: 'admin' })), [4, 0, 0])
  assert.deepEqual(await countsAfter(asker.put(`/blocks/${guest.id}`), guest), [3, 0, 0])
  assert.deepEqual(await countsAfter(leaver.post(`${url}/leave`)), [3, 0, 0])
  assert.deepEqual(await countsAfter(asker.delete('/me')), [2, 0, 0])
})

test('an invite is answered by the guest alone, and a removal holds until the next invite', async () => {
  const url = `/rooms/${(await makeRoom(owner, { visibility: 'public' })).id}`
  const invite = () => ok(owner.post(`${url}/invites`, { handle: ` @${member.handle.toUpperCase()}` }))
  await invite()
  assert.equal((await ok(member.get('/me'))).roomInviteCount, 1)
  assert.equal(await statusOf(owner.patch(`${url}/members/${member.id}`, { status: 'active' })), 403)
  await ok(owner.patch(`${url}/members/${member.id}`, { status: 'removed' }))

  await ok(member.post(`${url}/leave`))
  await ok(member.put(`/blocks/${owner.id}`))
  await ok(member.delete(`/blocks/${owner.id}`))
  assert.equal(await statusOf(member.post(`${url}/join`)), 403)
  await invite()
  assert.equal((await ok(member.post(`${url}/join`))).myStatus, 'active')
})

test('an admin manages plain members, but not the owner, roles or settings', async () => {
  const url = `/rooms/${(await makeRoom(owner, { members: [admin, member] })).id}`
  const change = (actor, target, body) => statusOf(actor.patch(`${url}/members/${target.id}`, body))
  assert.equal(await change(owner, admin, { role: 'admin' }), 200)
  assert.equal(await change(admin, owner, { status: 'removed' }), 403)
  assert.equal(await change(admin, owner, { role: 'member' }), 403)
  assert.equal(await change(admin, member, { role: 'admin' }), 403)
  assert.equal(await statusOf(admin.patch(url, OPEN)), 403)
  assert.equal(await change(admin, member, { status: 'removed' }), 200)
})

test('what was shared while a room was closed stays with its members when it opens', async () => {
  const room = await makeRoom(owner, OPEN)
  const early = await post(owner, { audience: 'room', roomId: room.id })
  const threads = [{ targetType: 'room', targetId: room.id }, { targetType: 'post', targetId: early.id }]
  await ok(owner.patch(`/rooms/${room.id}`, { visibility: 'private' }))
  await post(owner, { audience: 'room', roomId: room.id })
  await ok(addRoomPhoto(owner, room))
  for (const thread of threads) await ok(owner.post('/comments', { ...thread, text: 'Between us' }))

  await ok(owner.patch(`/rooms/${room.id}`, OPEN))
  assert.deepEqual(await listIds(visitor, `/rooms/${room.id}/grid`), [early.id])
  assert.equal((await ok(visitor.get(`/posts/${early.id}`))).commentCount, 0)
  for (const thread of threads) assert.deepEqual(await listIds(visitor, '/comments', thread), [])
})

test('a room video loses its location, gets a thumbnail, and goes with the room', async () => {
  const room = await makeRoom(owner, { members: [member] })
  const located = await generate('mov', [...lavfi('testsrc=s=64x64:d=0.3'), '-pix_fmt', 'yuv420p', '-metadata', 'location=+48.8577+002.2950/'])
  assert.ok(located.includes('48.8577'))
  const raw = await upload(member, located)
  assert.equal(await statusOf(owner.post(`/rooms/${room.id}/media`, { mediaKey: raw, kind: 'video' })), 404)

  const { mediaKey, thumbKey } = await ok(member.post(`/rooms/${room.id}/media`, { mediaKey: raw, kind: 'video' }))
  assert.ok(!(await download(owner, mediaKey)).includes('48.8577'))
  assert.equal((await owner.get(`/media/${thumbKey}`)).headers['content-type'], 'image/jpeg')
  await ok(owner.delete(`/rooms/${room.id}`))
  for (const key of [raw, mediaKey, thumbKey]) assert.equal(await statusOf(member.get(`/media/${key}`)), 404)
})

test('someone who left or was removed can still delete their own media, and learns nothing of the rest', async () => {
  const room = await makeRoom(owner, { members: [member, visitor] })
  const [left, removed, kept] = await Promise.all([member, visitor, owner].map((author) => ok(addRoomPhoto(author, room))))
  await ok(member.post(`/rooms/${room.id}/leave`))
  await ok(owner.patch(`/rooms/${room.id}/members/${visitor.id}`, { status: 'removed' }))
  const remove = (actor, item) => statusOf(actor.delete(`/rooms/${room.id}/media/${item.id}`))
  assert.deepEqual([await remove(member, kept), await remove(member, left), await remove(visitor, removed)], [404, 204, 204])
  assert.deepEqual(await listIds(owner, `/rooms/${room.id}/media`), [kept.id])
  assert.equal(await statusOf(owner.get(`/media/${left.mediaKey}`)), 404)
})

test('members are listed by handle across pages, without anyone blocked, and not to visitors', async () => {
  const [viewer, blocked, ...others] = await Promise.all(Array.from({ length: 28 }, () => server.member()))
  const room = await makeRoom(owner, { ...OPEN, members: [viewer, blocked, ...others] })
  await ok(viewer.put(`/blocks/${blocked.id}`))
  const handlesOf = (people) => people.map((person) => person.handle)
  assert.deepEqual(handlesOf(await listAll(viewer, `/rooms/${room.id}/members`)), handlesOf([owner, viewer, ...others]).sort())
  assert.deepEqual(await listAll(visitor, `/rooms/${room.id}/members`), [])
})
