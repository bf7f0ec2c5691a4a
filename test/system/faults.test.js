import { MB } from '@sotto/core/limits'
import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { cp } from 'node:fs/promises'
import { test } from 'node:test'
import pg from 'pg'
import { apiClient, download, ok, publishPost, settled, submitPost, upload } from '../../dev/apiClient.js'
import { colorName, decodePicture } from '../helpers/decode.js'
import { eventually } from '../helpers/eventually.js'
import { makeClip, runTool, withTempFile } from '../helpers/footage.js'
import { plaintextUnder } from '../helpers/plaintext.js'
import { startProcess, startServerProcess, startWorkerProcess } from '../helpers/processes.js'
import { createTestStorage, startTestServer } from '../helpers/server.js'

const clip = await makeClip({ color: 'green', seconds: 4 })

async function storageFor (context) {
  const storage = await createTestStorage()
  context.after(storage.remove)
  return storage
}

async function untilTestEnds (context, starting) {
  const running = await starting
  context.after(running.kill)
  return running
}

const postFields = async (member, outMs = 4000) => ({ project: { clips: [{ mediaKey: await upload(member, clip), inMs: 0, outMs }] } })

async function beginRender (member) {
  const post = await ok(submitPost(member, await postFields(member)))
  await eventually(async () => (await ok(member.get(`/posts/${post.id}`))).progress > 0)
  return post
}

async function assertPlays (member, post) {
  const { mediaKey, status } = await settled(member, post)
  assert.equal(status, 'published')
  assert.equal(colorName((await decodePicture(await download(member, mediaKey))).colorAt(200)), 'green')
}

test('a server killed mid-upload keeps every part it acknowledged, encrypted', async (context) => {
  const storage = await storageFor(context)
  const first = await untilTestEnds(context, startServerProcess(storage, { TMPDIR: storage.mediaDir }))
  const member = await first.member()
  const bytes = Buffer.alloc(30 * MB, clip)
  let location
  let acknowledged = 0
  await assert.rejects(upload(member, bytes, {
    chunkSize: 1_000_003,
    onAfterResponse: (request, response) => { location ??= response.getHeader('location') },
    onChunkComplete (size, accepted) {
      acknowledged = accepted
      if (accepted > 3 * MB) setTimeout(first.kill, 5)
    }
  }))
  assert.deepEqual(await plaintextUnder(storage.mediaDir), [])

  const second = await untilTestEnds(context, startServerProcess(storage))
  const returning = apiClient(second.url, member.token)
  const { headers } = await returning.head(location, { headers: { 'Tus-Resumable': '1.0.0' } })
  assert.ok(Number(headers['upload-offset']) >= acknowledged)
  assert.ok(bytes.equals(await download(returning, await upload(returning, bytes, { uploadUrl: second.url + location }))))
})

test('when a worker is killed mid-render, another finishes the post', async (context) => {
  const server = await startTestServer({ hasWorker: false })
  const { settings } = server
  const doomed = await untilTestEnds(context, startWorkerProcess(settings, { TMPDIR: settings.mediaDir }))
  const member = await server.member()
  const post = await beginRender(member)
  await doomed.kill()
  assert.equal((await ok(member.get(`/posts/${post.id}`))).status, 'processing')
  assert.deepEqual(await plaintextUnder(settings.mediaDir), [])

  await untilTestEnds(context, startWorkerProcess(settings))
  context.after(server.stop)
  await assertPlays(member, post)
})

test('dropped database connections lose no post', async (context) => {
  const storage = await storageFor(context)
  const server = await untilTestEnds(context, startServerProcess(storage))
  const member = await server.member()
  const post = await beginRender(member)

  const admin = new pg.Client({ connectionString: storage.databaseUrl })
  await admin.connect()
  const { rowCount } = await admin.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = user and pid <> pg_backend_pid()')
  await admin.end()
  assert.ok(rowCount > 0)

  await eventually(async () => (await member.get(`/posts/${post.id}`)).data.status === 'published')
  await assertPlays(member, await publishPost(member, await postFields(member, 500)))
})

const ON_SMALL_DISK = ['unshare', '--map-root-user', '--mount', 'sh', '-c', 'mount -t tmpfs -o size=16m tmpfs "$MEDIA_DIR" && exec "$@"', 'sh']
const cannotMount = spawnSync('unshare', ['--map-root-user', '--mount', 'true']).status !== 0 && 'needs Linux user namespaces'

test('a full media disk fails clearly, and the post can be retried once there is room', { skip: cannotMount }, async (context) => {
  const server = await untilTestEnds(context, startProcess('server/index.js', await storageFor(context), {}, ON_SMALL_DISK))
  const member = await server.member()
  const fields = await postFields(member, 500)

  const { originalRequest, originalResponse } = await upload(member, randomBytes(20 * MB), { chunkSize: MB }).catch((error) => error)
  assert.equal(originalResponse.getStatus(), 507)
  assert.match(originalResponse.getBody(), /storage is full/)
  const failed = await settled(member, await ok(submitPost(member, fields)))
  assert.equal(failed.status, 'failed')
  assert.match(failed.failure, /storage is full/)

  await ok(member.delete(new URL(originalRequest.getURL()).pathname))
  await eventually(() => upload(member, randomBytes(MB)).catch(() => false))
  await assertPlays(member, await ok(member.post(`/posts/${failed.id}/retry`)))
})

test('a backup restored by the steps in docs/hosting.md plays every post', async (context) => {
  const [original, spare] = [await storageFor(context), await storageFor(context)]
  const server = await untilTestEnds(context, startServerProcess(original))
  const member = await server.member()
  const source = await publishPost(member, { ...await postFields(member, 500), allowRemix: true })
  await publishPost(member, { project: { clips: [{ sourcePostId: source.id, inMs: 0, outMs: 500 }] } })

  await withTempFile('sotto.dump', async (dump) => {
    await runTool('pg_dump', ['--format=custom', '--file', dump, original.databaseUrl])
    await cp(original.mediaDir, spare.mediaDir, { recursive: true })
    await runTool('pg_restore', ['--no-owner', '--dbname', spare.databaseUrl, dump])
  })

  const restored = await untilTestEnds(context, startServerProcess({ ...spare, encryptionKey: original.encryptionKey }))
  const returning = apiClient(restored.url, member.token)
  const { items } = await ok(returning.get('/feed'))
  assert.equal(items.length, 2)
  for (const post of items) await assertPlays(returning, post)
})
