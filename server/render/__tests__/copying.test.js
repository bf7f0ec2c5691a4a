import assert from 'node:assert/strict'
import { test } from 'node:test'
import sql from 'sql-template-tag'
import { colorName, decodePicture } from '../../../test/helpers/decode.js'
import { generate, lavfi, makePhoto, makeTone } from '../../../test/helpers/footage.js'
import { attach } from '../../media/attachments.js'
import { readTrack } from '../../media/mp4.js'
import { numberedSource, numberOn } from './_patterns.js'
import { watchInChromium } from './_player.js'
import { audio, author, clipOf, image, published, server, video } from './_studio.js'

// With grain, no frame that is encoded again can come out as the same bytes.
const footage = generate('mp4', [...lavfi(`${numberedSource(30)},noise=c0s=8:c0f=t`), '-t', 4, '-crf', 15])
const original = await published({ clips: [clipOf(await video(footage), 4000)] })

const part = (inMs, outMs, post = original) => ({ sourcePostId: post.id, inMs, outMs })
const range = (from, to) => Array.from({ length: to - from }, (_, step) => from + step)
const numbersIn = async ({ bytes }) => (await decodePicture(bytes)).frames.map((frame) => numberOn(frame))
const packetsOf = async ({ bytes }) => (await readTrack(bytes)).packets.map((packet) => Buffer.from(packet.data).toString('base64'))

const originalPackets = await packetsOf(original)
const countCopied = async (post) => (await packetsOf(post)).filter((packet) => originalPackets.includes(packet)).length

test('new sound on a whole Vibe leaves its picture bit for bit, also in a remix of the remix', async () => {
  const remix = await published({ clips: [part(0, 4000)], musicKey: await audio(makeTone()) })
  const again = await published({ clips: [part(0, 4000, remix)], voiceovers: [{ mediaKey: await audio(makeTone()) }] })
  assert.deepEqual(await packetsOf(again), originalPackets)
})

test('trimmed Vibes keep their whole GOPs, and the joins are exact in FFmpeg and in Chromium', async () => {
  const joined = await published({ clips: [part(810, 2210), part(2900, 4000), part(0, 1100)] })
  const due = [...range(24, 66), ...range(87, 120), ...range(0, 33)]
  assert.equal(await countCopied(joined), 90)
  assert.deepEqual(await numbersIn(joined), due)
  const frames = [5, 6, 35, 36, 107, 44, 45, 60]
  assert.deepEqual(await watchInChromium(joined.bytes, frames), frames.map((frame) => due[frame]))
  assert.deepEqual(await numbersIn(await published({ clips: [part(1167, 2533, joined)] })), due.slice(35, 76))
})

test('only the GOPs that something is drawn on are encoded again', async () => {
  const imageKey = await image(makePhoto({ color: 'magenta', format: 'png' }))
  const remix = await published({ clips: [part(0, 4000)], overlays: [{ type: 'sticker', imageKey, y: 0.2, startMs: 1200, endMs: 1500 }] })
  assert.equal(await countCopied(remix), 90)
  assert.deepEqual(await numbersIn(remix), range(0, 120))
  assert.equal(colorName((await decodePicture(remix.bytes)).colorAt(1300, 0.5, 0.2)), 'magenta')
})

test('an upload is never copied, even one that was a Vibe', async () => {
  assert.equal(await countCopied(await published({ clips: [clipOf(await video(original.bytes), 1000)] })), 0)
})

test('a Vibe from another version of the encoder is encoded again when it is joined', async () => {
  const old = await published({ clips: [part(0, 1000)] })
  const tracks = [...lavfi(`${numberedSource(30)},scale=1080:1920`), ...lavfi('anullsrc=r=48000')]
  const key = await video(generate('mp4', [...tracks, '-t', 0.5, '-g', 5, '-preset', 'ultrafast']))
  await attach(server.db, { ownerId: author.id, keys: [key], type: 'post', id: old.id })
  await server.db.rows(sql`update posts set media_key = ${key} where id = ${old.id}`)
  assert.deepEqual(await numbersIn(await published({ clips: [part(100, 500, old), part(0, 100)] })), [...range(3, 15), 0, 1, 2])
})
