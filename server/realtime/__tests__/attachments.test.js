import { MB } from '@sotto/core/limits'
import { parse } from 'content-disposition'
import assert from 'node:assert/strict'
import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { after, test } from 'node:test'
import sharp from 'sharp'
import sql, { raw } from 'sql-template-tag'
import { download, upload } from '../../../dev/apiClient.js'
import { friendsOnline, goOnline, historyOf, makeGroup } from '../../../test/helpers/chat.js'
import { makeClip, makePhoto, makeTone } from '../../../test/helpers/footage.js'
import { startTestServer } from '../../../test/helpers/server.js'
import { statusOf } from '../../../test/helpers/social.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)

const [ana, ben] = await friendsOnline(server, 'Ana', 'Ben')
const chat = await makeGroup(ana, [ben], 'Confidential plans')

const delivered = async (bytes, description) => (await ben.receive(await ana.attach(chat, bytes, description))).attachment

test('a document arrives byte for byte under its own name, and can only be downloaded', async () => {
  const page = '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'
  for (const name of ['page.html', 'drawing.svg', 'a "quoted"\r\nSet-Cookie: x=1.txt', 'отчёт 日本語 تقرير.pdf']) {
    const attachment = await delivered(page, { type: 'file', name })
    assert.deepEqual([attachment.name, attachment.sizeBytes], [name, page.length])
    const { data, headers } = await ben.get(`/media/${attachment.key}`)
    const { type, parameters } = parse(headers['content-disposition'])
    assert.deepEqual([data, type, parameters.filename, headers['set-cookie']], [page, 'attachment', name, undefined])
    assert.deepEqual([headers['content-type'], headers['x-content-type-options']], ['application/octet-stream', 'nosniff'])
  }
})

test('photos, videos and voice arrive as clean, measured copies', async () => {
  const tagged = await sharp(await makePhoto()).withExif({ IFD0: { Make: 'Telltale' } }).toBuffer()
  const photo = await delivered(tagged, { type: 'image' })
  assert.deepEqual([photo.width, photo.height], [300, 400])
  for (const key of [photo.key, photo.thumbKey]) assert.ok(!(await download(ben, key)).includes('Telltale'))

  const video = await delivered(await makeClip({ seconds: 2 }), { type: 'video' })
  const voice = await delivered(await makeTone({ seconds: 20, format: 'webm' }), { type: 'voice' })
  assert.deepEqual([video.durationSec, voice.durationSec].map(Math.round), [2, 20])
  assert.equal((await ben.get(`/media/${voice.key}`)).headers['content-type'], 'audio/mp4')
})

test('limits hold whatever an upload calls itself', async () => {
  const refusalOf = async (bytes, description) => (await ana.attach(chat, bytes, description)).error
  const tooLarge = (message) => ({ code: 'too_large', message })
  assert.deepEqual(await refusalOf(Buffer.alloc(50 * MB + 1), { type: 'file', kind: 'video' }), tooLarge('Files must be 50 MB or smaller'))
  assert.deepEqual(await refusalOf(Buffer.alloc(20 * MB + 1), { type: 'image', kind: 'file' }), tooLarge('Photos must be 20 MB or smaller'))
  const speech = await makeTone({ seconds: 305, rate: 8000 })
  assert.deepEqual(await refusalOf(speech, { type: 'voice' }), tooLarge('Voice messages can last up to 5 minutes'))
  assert.equal((await refusalOf('<html>', { type: 'image' })).code, 'invalid')
})

test('an upload serves its uploader, for one message, even when that is sent twice at once', async () => {
  const group = await makeGroup(ana, [ben])
  for (const type of ['file', 'image']) {
    const attachment = { type, key: await upload(ana, await makePhoto(), { kind: type }) }
    assert.equal((await ben.send(group, { attachment })).error.code, 'not_found')
    const acks = await Promise.all([ana, ana, await goOnline(ana)].map((sender) => sender.send(group, { clientId: type, attachment })))
    assert.equal(new Set(acks.map((ack) => ack.message.id)).size, 1)
    assert.ok((await ana.send(chat, { attachment })).error)
    assert.equal(await statusOf(ana.get(`/media/${attachment.key}`)), type === 'file' ? 200 : 404)
  }
  assert.equal((await historyOf(ben, group)).length, 2)
})

test('neither a dump of the database nor the disk holds a text, a name or a document', async () => {
  await ana.say(chat, 'Confidential words')
  await delivered('Confidential contents', { type: 'file', name: 'Confidential name.txt' })

  const tables = await server.db.rows(sql`select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`)
  const dump = JSON.stringify(await Promise.all(tables.map(({ name }) => server.db.rows(sql`select line::text from ${raw(name)} line`))))
  assert.ok(dump.includes(chat.id))
  for (const encoding of ['utf8', 'hex']) assert.ok(!dump.includes(Buffer.from('Confidential').toString(encoding)))

  const entries = await readdir(server.settings.mediaDir, { recursive: true, withFileTypes: true })
  for (const file of entries.filter((entry) => entry.isFile())) {
    assert.ok(!(await readFile(path.join(file.parentPath, file.name))).includes('Confidential'))
  }
})
