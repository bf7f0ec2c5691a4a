import assert from 'node:assert/strict'
import { readdir } from 'node:fs/promises'
import { after, test } from 'node:test'
import sql, { raw } from 'sql-template-tag'
import { ok, publishPost, upload } from '../../../../dev/apiClient.js'
import { friendsOnline, historyOf, makeDirect } from '../../../../test/helpers/chat.js'
import { eventually } from '../../../../test/helpers/eventually.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { addRoomPhoto, befriend, makeRoom, postPhoto, statusOf, uploadPhoto } from '../../../../test/helpers/social.js'
import { unseal } from '../../../sealing.js'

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

const jobsDone = () => eventually(async () => !await server.db.row(sql`select from graphile_worker.jobs`))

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
  assert.deepEqual(await tablesHolding(MARK), ['circles', 'comments', 'posts', 'room_members', 'rooms', 'users'].map((name) => `public.${name}`))

  await ok(member.delete('/me?remixes=delete'))
  assert.equal(await statusOf(server.guest.post('/accounts/restore', { phrase: member.phrase })), 404)
  await jobsDone()

  assert.deepEqual(await stillOnDisk([...doomed, kept.mediaKey]), [kept.mediaKey])
  assert.deepEqual(await tablesHolding(MARK), [])
  assert.equal(await statusOf(server.guest.post('/accounts', { handle: member.handle, displayName: 'Next' })), 201)
})

test('a purge also erases what its messages said about their files', async () => {
  const [member, friend] = await friendsOnline(server, 'Ana', 'Ben')
  const chat = await makeDirect(member, friend)
  const key = await upload(member, 'notes', { kind: 'file', name: `${MARK}.pdf` })
  const { id } = await member.send(chat, { text: 'Here', attachment: { type: 'file', key } })
  await ok(member.delete('/me'))
  await jobsDone()

  const { sealedContent } = await server.db.row(sql`select sealed_content from messages where id = ${id}`)
  assert.doesNotMatch(unseal(server.settings.encryptionKey, sealedContent, `message ${id}`).toString(), new RegExp(MARK))
  const [{ text, attachment }] = await historyOf(friend, chat)
  assert.deepEqual([text, attachment], ['Here', { type: 'file', key: null }])
})
