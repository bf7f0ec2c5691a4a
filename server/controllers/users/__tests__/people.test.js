import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sharp from 'sharp'
import { download, ok, upload } from '../../../../dev/apiClient.js'
import { makePhoto } from '../../../../test/helpers/footage.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { befriend, listAll, listIds, statusOf, uploadPhoto } from '../../../../test/helpers/social.js'
import { PAGE_SIZE } from '../../../db/paging.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)

const members = (count) => Promise.all(Array.from({ length: count }, () => server.member()))

test('lengths count what a person sees as one character, and a refusal names its rule', async () => {
  const member = await server.member()
  const room = await ok(member.post('/rooms', { name: 'Room' }))
  const writes = [
    [160, /A bio/, (bio) => member.patch('/me', { bio })],
    [30, /A circle name/, (name) => member.post('/circles', { name })],
    [50, /A room name/, (name) => member.post('/rooms', { name })],
    [1000, /A comment/, (text) => member.post('/comments', { targetType: 'room', targetId: room.id, text })]
  ]
  for (const [most, rule, write] of writes) {
    await ok(write('👩🏽‍🚀'.repeat(most)))
    const { status, data } = await write('👩🏽‍🚀'.repeat(most + 1))
    assert.equal(status, 400)
    assert.match(data.message, rule)
  }
})

test('a handle is found with or without @, in any case, and a profile keeps its settings to itself', async () => {
  const [member, seeker] = await members(2)
  for (const typed of [member.handle, `@${member.handle.toUpperCase()}`]) {
    const { id, dmPolicy, canMessage } = await ok(seeker.get(`/users/${typed}`))
    assert.deepEqual([id, dmPolicy, canMessage], [member.id, undefined, false])
  }
  assert.equal(await statusOf(seeker.get(`/users/${'_'.repeat(member.handle.length)}`)), 404)
})

test('an avatar is cleaned, replaces the last one, and is hidden by a block', async () => {
  const [member, other] = await members(2)
  const tagged = await sharp(await makePhoto()).withExif({ IFD0: { Make: 'Camera' } }).toBuffer()
  const raw = await upload(member, tagged, { kind: 'image' })
  assert.equal(await statusOf(other.patch('/me', { avatarKey: raw })), 404)
  const { avatarKey: first } = await ok(member.patch('/me', { avatarKey: raw }))
  assert.equal((await sharp(await download(other, first)).metadata()).exif, undefined)
  assert.equal((await ok(member.patch('/me', { avatarKey: first, bio: 'Same photo' }))).avatarKey, first)
  assert.equal(await statusOf(member.patch('/me', { avatarKey: await upload(member, 'not a photo', { kind: 'image' }) })), 400)

  const { avatarKey: second } = await ok(member.patch('/me', { avatarKey: await uploadPhoto(member) }))
  await ok(member.put(`/blocks/${other.id}`))
  assert.equal(await statusOf(other.get(`/media/${second}`)), 404)
  await ok(member.patch('/me', { avatarKey: null }))
  for (const key of [raw, first, second]) assert.equal(await statusOf(member.get(`/media/${key}`)), 404)
})

test('a request is listed on both sides, and can be sent again after a no', async () => {
  const [asker, asked] = await members(2)
  const ask = () => ok(asker.post('/friendships', { addresseeId: asked.id }))
  const { id } = await ask()
  assert.equal((await ask()).id, id)
  assert.deepEqual([await listIds(asked, '/friendships'), await listIds(asker, '/friendships', { requests: 'sent' })], [[id], [id]])
  assert.equal((await ok(asked.get('/me'))).friendRequestCount, 1)

  await ok(asked.patch(`/friendships/${id}`, { status: 'declined' }))
  assert.equal(await statusOf(asked.patch(`/friendships/${id}`, { status: 'accepted' })), 409)
  assert.equal((await ask()).status, 'pending')
  assert.equal(await statusOf(asker.post('/friendships', { addresseeId: asker.id.toUpperCase() })), 400)
  assert.equal(await statusOf(asker.put(`/blocks/${asker.id}`)), 400)
})

test('two people who ask each other at the same moment become friends', async () => {
  const [one, other] = await members(2)
  await Promise.all([ok(one.post('/friendships', { addresseeId: other.id })), ok(other.post('/friendships', { addresseeId: one.id }))])
  assert.deepEqual(await listIds(one, '/friends'), [other.id])
})

test('nobody stays in a circle that was saved while their friendship ended', async () => {
  const [owner, ...friends] = await members(9)
  await Promise.all(friends.map(async (friend) => {
    await befriend(owner, friend)
    await Promise.all([owner.post('/circles', { name: 'Race', memberIds: [friend.id] }), ok(friend.put(`/blocks/${owner.id}`))])
  }))
  assert.deepEqual((await listAll(owner, '/circles')).flatMap((circle) => circle.memberIds), [])
})

test('friends are paged by handle, and searched as plain text', async () => {
  const [member, ...friends] = await members(PAGE_SIZE + 2)
  await Promise.all(friends.map((friend) => befriend(member, friend)))
  await ok(friends[0].patch('/me', { displayName: '100% Ana' }))
  assert.deepEqual((await listAll(member, '/friends')).map(({ handle }) => handle), friends.map(({ handle }) => handle).sort())
  for (const search of ['%', 'ANA', `@${friends[0].handle}`]) assert.deepEqual(await listIds(member, '/friends', { search }), [friends[0].id])
})
