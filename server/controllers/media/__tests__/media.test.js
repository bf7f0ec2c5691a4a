import { MB } from '@sotto/core/limits'
import fc from 'fast-check'
import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readFile, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { download, upload } from '../../../../dev/apiClient.js'
import { eventually } from '../../../../test/helpers/eventually.js'
import { startTestServer } from '../../../../test/helpers/server.js'

const APP_ORIGIN = 'http://localhost:8081'

const server = await startTestServer({ settings: { appOrigins: [APP_ORIGIN] } })
after(server.stop)
const owner = await server.member()

const TUS = { 'Tus-Resumable': '1.0.0' }
const begin = (size, kind = 'file') =>
  owner.post('/media', undefined, { headers: { ...TUS, 'Upload-Length': size, 'Upload-Metadata': `kind ${btoa(kind)}` } })
const partHeaders = (offset) => ({ ...TUS, 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream' })
const sendPart = (key, offset, bytes, member = owner) => member.patch(`/media/${key}`, bytes, { headers: partHeaders(offset) })
const storedFile = async (key) => (await server.media.find(sql`key = ${key}`))[0]

test('parts of any size read back whole and by any range', async () => {
  const partSize = fc.oneof(fc.integer({ min: 1, max: 150_000 }), fc.constantFrom(65_535, 65_536, 65_537))
  const fraction = fc.double({ min: 0, max: 0.999, noNaN: true })
  await fc.assert(fc.asyncProperty(fc.array(partSize, { minLength: 1, maxLength: 5 }), fraction, fraction, async (sizes, one, other) => {
    const parts = sizes.map((size) => randomBytes(size))
    const bytes = Buffer.concat(parts)
    const { key } = (await begin(bytes.length)).data
    let offset = 0
    for (const part of parts) offset = Number((await sendPart(key, offset, part)).headers['upload-offset'])
    assert.ok(bytes.equals(await download(owner, key)))

    const [start, end] = [one, other].map((share) => Math.floor(share * bytes.length)).sort((a, b) => a - b)
    const ranged = await owner.get(`/media/${key}`, { responseType: 'arraybuffer', headers: { Range: `bytes=${start}-${end}` } })
    assert.equal(ranged.status, 206)
    assert.ok(bytes.subarray(start, end + 1).equals(ranged.data))
  }), { seed: 1, numRuns: 25 })
})

test('a stock tus client resumes from the server’s offset', async () => {
  const bytes = randomBytes(9 * MB)
  const { key } = (await begin(bytes.length)).data
  await sendPart(key, 0, bytes.subarray(0, 100_001))
  let sent = 0
  await upload(owner, bytes, { uploadUrl: `${server.url}/media/${key}`, onChunkComplete: (size) => { sent += size } })
  assert.equal(sent, bytes.length - 100_001)
  assert.ok(bytes.equals(await download(owner, key)))
})

test('media is checked again on each use, and no other answer is cached at all', async () => {
  const key = await upload(owner, randomBytes(10))
  assert.equal((await owner.get(`/media/${key}`)).headers['cache-control'], 'private, no-cache')
  assert.equal((await owner.get('/conversations')).headers['cache-control'], 'no-store')
})

test('an empty document passes', async () => {
  assert.equal((await download(owner, await upload(owner, Buffer.alloc(0), { kind: 'file' }))).length, 0)
})

test('neither the disk nor the row of an unfinished upload holds plaintext', async () => {
  const { key } = (await begin(MB)).data
  await sendPart(key, 0, Buffer.alloc(100_000, 'private footage '))
  const file = await storedFile(key)
  assert.equal(Buffer.concat([await readFile(file.path), file.tail]).includes('private footage'), false)
  assert.equal((await owner.get(`/media/${key}`)).status, 404)
})

test('too large for its kind is refused at creation', async () => {
  const { status, data } = await begin(60 * MB)
  assert.deepEqual([status, data], [413, { code: 'too_large', message: 'Files must be 50 MB or smaller' }])
  assert.equal((await begin(60 * MB, 'video')).status, 201)
  assert.equal((await begin(1, 'script')).status, 400)
})

test('a part at the wrong offset or past the declared size is refused', async () => {
  const { key } = (await begin(10)).data
  assert.equal((await sendPart(key, 5, randomBytes(5))).status, 409)
  assert.equal((await sendPart(key, 0, randomBytes(11))).status, 413)
})

test('another member can neither read nor continue an upload', async () => {
  const stranger = await server.member()
  const finished = await upload(owner, randomBytes(10))
  const { key } = (await begin(10)).data
  assert.equal((await stranger.get(`/media/${finished}`)).status, 404)
  assert.equal((await server.guest.get(`/media/${finished}`)).status, 401)
  assert.equal((await stranger.head(`/media/${key}`, { headers: TUS })).status, 404)
  assert.equal((await sendPart(key, 0, randomBytes(10), stranger)).status, 404)
})

test('the media cookie opens media and nothing else, until sign-out', async () => {
  const key = await upload(owner, randomBytes(10))
  const restored = await server.guest.post('/accounts/restore', { phrase: owner.phrase })
  const [cookie] = restored.headers['set-cookie']
  assert.match(cookie, /HttpOnly.*SameSite=Strict/)
  const headers = { Cookie: cookie.split(';')[0] }
  assert.equal((await server.guest.get(`/media/${key}`, { headers })).status, 200)
  assert.equal((await server.guest.get('/feed', { headers })).status, 401)
  assert.equal((await server.guest.delete(`/media/${key}`, { headers })).status, 401)

  await server.guest.delete('/session', { headers: { Authorization: `Bearer ${restored.data.token}` } })
  assert.equal((await server.guest.get(`/media/${key}`, { headers })).status, 401)
})

test('a flipped byte in a stored file is an error, never wrong bytes', async () => {
  const key = await upload(owner, randomBytes(3 * MB))
  const { path } = await storedFile(key)
  const stored = await readFile(path)
  stored[2 * MB + 30_000] ^= 1
  await writeFile(path, stored)
  await assert.rejects(download(owner, key))
  assert.equal((await owner.get(`/media/${key}`, { headers: { Range: `bytes=${2 * MB}-` } })).status, 500)
  assert.equal((await owner.get(`/media/${key}`, { headers: { Range: 'bytes=0-99' } })).status, 206)
})

test('anyone may ask what the tus server supports', async () => {
  const { status, headers } = await fetch(`${server.url}/media`, { method: 'OPTIONS' })
  assert.equal(status, 204)
  assert.deepEqual(['version', 'extension', 'max-size'].map((name) => headers.get(`tus-${name}`)),
    ['1.0.0', 'creation,creation-with-upload', String(200 * MB)])
})

test('a browser’s preflight for an upload passes for the app’s origin alone', async () => {
  async function allowedOrigin (Origin) {
    const { headers } = await fetch(`${server.url}/media`, { method: 'OPTIONS', headers: { Origin, 'Access-Control-Request-Method': 'POST' } })
    return headers.get('access-control-allow-origin')
  }
  assert.deepEqual([await allowedOrigin(APP_ORIGIN), await allowedOrigin('http://localhost:9')], [APP_ORIGIN, null])
})

test('a stock tus client may send bytes with the creation, but must know the size', async () => {
  const bytes = randomBytes(200_000)
  assert.ok(bytes.equals(await download(owner, await upload(owner, bytes, { uploadDataDuringCreation: true, chunkSize: 150_000 }))))
  const { originalResponse } = await upload(owner, bytes, { uploadLengthDeferred: true, chunkSize: 150_000 }).catch((error) => error)
  assert.equal(originalResponse.getStatus(), 400)
})

test('a part that breaks off can be resumed at once', async () => {
  const bytes = randomBytes(12 * MB)
  const { key } = (await begin(bytes.length)).data
  const headers = { ...partHeaders(0), Authorization: `Bearer ${owner.token}`, 'Content-Length': bytes.length }
  const part = request(`${server.url}/media/${key}`, { method: 'PATCH', headers }).on('error', () => {})
  part.write(bytes.subarray(0, 10 * MB))
  await eventually(async () => (await storedFile(key)).received)
  part.destroy()
  await upload(owner, bytes, { uploadUrl: `${server.url}/media/${key}` })
  assert.ok(bytes.equals(await download(owner, key)))
})
