import { COUNT_LIMITS } from '@sotto/core/limits'
import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { ok, upload } from '../../../../dev/apiClient.js'
import { eventually } from '../../../../test/helpers/eventually.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { postingWithoutRender, statusOf, uploadPhoto } from '../../../../test/helpers/social.js'
import { enqueue } from '../../../jobs/enqueue.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)
const { submit, finish } = postingWithoutRender(server)
const { unattachedUploads, queuedRenders } = COUNT_LIMITS

test('a member at the cap on unattached uploads is refused until they discard one', async () => {
  const member = await server.member()
  await ok(submit(member))
  await server.db.rows(sql`
    insert into media (key, owner_id, kind, content_type, sealed_name, wrapped_key, size)
    select gen_random_uuid(), ${member.id}, 'file', '', '', '', 1 from generate_series(2, ${unattachedUploads.max})`)
  const last = await upload(member, 'the last')

  const { originalResponse: refusal } = await upload(member, 'one more').catch((error) => error)
  assert.deepEqual([refusal.getStatus(), JSON.parse(refusal.getBody()).message], [429, unattachedUploads.message])
  assert.ok(await upload(await server.member(), 'someone else’s'))
  await ok(member.delete(`/media/${last}`))
  assert.ok(await upload(member, 'one more'))
})

test('a member at the cap on queued renders can neither post nor retry until one finishes', async () => {
  const member = await server.member()
  const failed = await ok(submit(member))
  await server.db.rows(sql`update posts set status = 'failed' where id = ${failed.id}`)
  await server.db.rows(sql`
    insert into posts (author_id, client_id, kind, audience)
    select ${member.id}, gen_random_uuid(), 'vibe', 'public' from generate_series(2, ${queuedRenders.max})`)
  const last = await ok(submit(member))

  const { status, data } = await submit(member)
  assert.deepEqual([status, data.message], [429, queuedRenders.message])
  assert.equal(await statusOf(member.post(`/posts/${failed.id}/retry`)), 429)
  assert.equal((await ok(member.get(`/posts/${failed.id}`))).status, 'failed')
  assert.equal((await ok(submit(member, { clientId: last.clientId }))).id, last.id)
  assert.equal(await statusOf(submit(await server.member())), 201)
  await finish(member, last)
  assert.equal(await statusOf(submit(member)), 201)
})

test('the sweep erases uploads left alone for three days, and nothing that is in use or newer', async (context) => {
  const { db, media, member: signUp, stop } = await startTestServer()
  context.after(stop)
  const member = await signUp()
  const { avatarKey } = await ok(member.patch('/me', { avatarKey: await uploadPhoto(member) }))
  const [abandoned, recent] = [await upload(member, 'abandoned'), await upload(member, 'recent')]
  await db.rows(sql`update media set touched_at = now() - interval '1 hour' * case key when ${recent} then 71 else 73 end`)
  const [{ path }] = await media.find(sql`key = ${abandoned}`)
  const [{ fileKey }] = (await ok(member.get('/music'))).items

  await enqueue(db, 'sweepUploads', {})
  await eventually(() => !existsSync(path))
  const statuses = await Promise.all([abandoned, recent, avatarKey, fileKey].map((key) => statusOf(member.get(`/media/${key}`))))
  assert.deepEqual(statuses, [404, 200, 200, 200])
})
