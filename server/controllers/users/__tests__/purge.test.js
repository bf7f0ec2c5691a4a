import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { after, test } from 'node:test'
import sql, { raw } from 'sql-template-tag'
import { ok, publishPost, upload } from '../../../../dev/apiClient.js'
import { eventually } from '../../../../test/helpers/eventually.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { addRoomPhoto, befriend, makeRoom, postPhoto, statusOf, uploadPhoto } from '../../../../test/helpers/social.js'

const server = await startTestServer()
after(server.stop)

const MARK = 'zanzibar'

async function tablesHolding (text) {
  const holding = []
  const tables = await server.db.rows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker') order by 1`)
  for (const { name } of tables) {
    if (await server.db.row(sql`select from ${raw(name)} stored where stored::text ilike ${`%${text}%`}`)) holding.push(name)
  }
  return holding
}

async function stillOnDisk (keys) {
  const files = await readdir(server.settings.mediaDir, { recursive: true })
  return keys.filter((key) => files.some((file) => file.endsWith(key)))
}

async function liveALittle (member, friend) {
  await befriend(member, friend)
  await ok(member.patch('/me', { bio: MARK, avatarKey: await uploadPhoto(member) }))
  await ok(member.post('/circles', { name: MARK, memberIds: [friend.id] }))
  await upload(member, 'never attached')
  const ownRoom = await makeRoom(member, { name: MARK, description: MARK, members: [friend] })
  const friendsRoom = await makeRoom(friend, { members: [member] })
  await ok(addRoomPhoto(member, friendsRoom))
  await ok(member.post('/comments', { targetType: 'room', targetId: friendsRoom.id, text: MARK }))

  const post = await postPhoto(member, { caption: MARK, allowRemix: true })
  await ok(friend.post('/comments', { targetType: 'post', targetId: post.id, text: MARK }))
  await ok(friend.post('/comments', { targetType: 'room', targetId: ownRoom.id, text: MARK }))
  await ok(addRoomPhoto(friend, ownRoom))
  await publishPost(friend, { kind: 'photo', project: { clips: [{ sourcePostId: post.id, inMs: 0, outMs: 1000 }] } })
}

test('after a purge none of an account’s files are on disk, and none of its words in the database', async () => {
  const [member, friend] = [await server.member(MARK), await server.member()]
  await liveALittle(member, friend)
  const doomed = (await server.db.rows(sql`select key from media where owner_id is not null`)).map(({ key }) => key)
  const kept = await postPhoto(friend)
  assert.equal((await stillOnDisk(doomed)).length, 10)
  assert.deepEqual(await tablesHolding(MARK), ['circles', 'comments', 'posts', 'rooms', 'users'].map((name) => `public.${name}`))

  await ok(member.delete('/me?remixes=delete'))
  assert.equal(await statusOf(server.guest.post('/accounts/restore', { phrase: member.phrase })), 404)
  await eventually(async () => !await server.db.row(sql`select from graphile_worker.jobs`))

  assert.deepEqual(await stillOnDisk([...doomed, kept.mediaKey]), [kept.mediaKey])
  assert.deepEqual(await tablesHolding(MARK), [])
  assert.equal(await statusOf(server.guest.post('/accounts', { handle: member.handle, displayName: 'Next' })), 201)
})
