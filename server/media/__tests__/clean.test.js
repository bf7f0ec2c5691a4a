import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sharp from 'sharp'
import sql from 'sql-template-tag'
import { upload } from '../../../dev/apiClient.js'
import { colorName, decodeImage, decodePicture, decodeSound, inspect } from '../../../test/helpers/decode.js'
import { generate, generateFrom, lavfi, makeClip, makePhoto, makeTone, withMatrix } from '../../../test/helpers/footage.js'
import { startTestServer } from '../../../test/helpers/server.js'
import { cleanUpload } from '../clean.js'
import { readTrack } from '../mp4.js'
import { readFileBytes } from '../store.js'

const server = await startTestServer()
after(server.stop)
const owner = await server.member()

const TAGS = ['-metadata', 'title=Telltale', '-metadata:s', 'handler_name=Telltale']
const LATE_TONE = lavfi('aevalsrc=0.2*sin(2*PI*700*t)*gte(t\\,0.5)')

async function cleaned (as, bytes) {
  const result = await cleanUpload(server, { ownerId: owner.id, key: await upload(owner, await bytes), as })
  const [copy, thumbnail] = await Promise.all([result.key, result.thumbKey].map(async (key) => {
    const [file] = await server.media.find(sql`key = ${key}`)
    return file && readFileBytes(file)
  }))
  assert.ok(!copy.includes('Telltale'))
  return { ...result, copy, thumbnail }
}

async function assertToneStartsHalfASecondIn (bytes) {
  const [{ startMs }] = (await decodeSound(bytes)).toneRuns(700)
  assert.ok(Math.abs(startMs - 500) <= 10, `The tone starts at ${startMs} ms`)
}

test('an avatar is a 512 pixel square, and a photo is upright; neither keeps its tags', async () => {
  const tagged = await sharp(await makePhoto()).withMetadata({ orientation: 6 }).withExifMerge({ IFD0: { Model: 'Telltale' } }).toBuffer()
  const avatar = await decodeImage((await cleaned('avatar', tagged)).copy)
  assert.deepEqual([avatar.width, avatar.height, colorName(avatar.colorAt())], [512, 512, 'blue'])
  const photo = await cleaned('photo', tagged)
  assert.deepEqual([photo.width, photo.height, (await decodeImage(photo.thumbnail)).width], [400, 300, 400])
})

test('a phone’s H.264 video is copied, keeping its turn and its timing', async () => {
  const mp4 = await generate('mp4', [...lavfi('testsrc2=s=160x90:r=24'), ...LATE_TONE, '-t', 1, ...TAGS, '-movflags', '+faststart'])
  const { copy, thumbnail, width, height, durationSec } = await cleaned('video', withMatrix(mp4, [0, 1, -1, 0]))
  const laterPackets = async (bytes) => (await readTrack(bytes)).packets.slice(1).map((packet) => Buffer.from(packet.data))
  assert.deepEqual(await laterPackets(copy), await laterPackets(mp4))
  assert.deepEqual([width, height, durationSec, (await decodeImage(thumbnail)).width], [90, 160, 1, 90])
  assert.equal((await inspect(copy)).video.side_data_list[0].rotation, -90)
  await assertToneStartsHalfASecondIn(copy)
})

test('a browser’s recording becomes H.264 and AAC', async () => {
  const webm = generate('webm', [...lavfi('color=red:s=160x90'), ...LATE_TONE, '-t', 1, '-c:v', 'libvpx', '-live', 1, ...TAGS])
  const { copy } = await cleaned('video', webm)
  assert.deepEqual((await inspect(copy)).streams.map((stream) => stream.codec_name), ['h264', 'aac'])
  assert.equal(colorName((await decodePicture(copy)).colorAt(900)), 'red')
  await assertToneStartsHalfASecondIn(copy)
})

test('footage that an edit list hides is not passed on', async () => {
  const trimmed = generateFrom(await makeClip(), 'mp4', (file) => ['-ss', 0.5, '-i', file, '-c', 'copy'])
  assert.equal((await readTrack((await cleaned('video', trimmed)).copy)).packets.length, 15)
})

test('a voice message becomes AAC of its true length', async () => {
  for (const format of ['webm', 'm4a', 'wav', 'aac', 'mka']) {
    const { copy, durationSec, thumbKey } = await cleaned('voice', generate(format, [...LATE_TONE, '-t', 2, ...TAGS]))
    assert.deepEqual([(await inspect(copy)).audio.codec_name, durationSec.toFixed(1), thumbKey], ['aac', '2.0', null], format)
    assert.ok((await decodeSound(copy)).toneDb(700, 600, 1900) > -20, format)
  }
})

test('bad input gets a plain sentence', async () => {
  const text = Buffer.from('Not media')
  const tooLong = makeTone({ seconds: 302, rate: 8000 })
  await assert.rejects(cleaned('voice', tooLong), { status: 413, message: 'Voice messages can last up to 5 minutes' })
  await assert.rejects(cleaned('voice', makeClip()), { status: 400, message: 'This file has no sound' })
  await assert.rejects(cleaned('video', makeTone()), { status: 400, message: 'This file has no picture' })
  for (const as of ['avatar', 'photo', 'video', 'voice']) await assert.rejects(cleaned(as, text), { status: 400, message: /damaged/ })
})

test('only its uploader can have an upload cleaned', async () => {
  const key = await upload(owner, await makePhoto(), { kind: 'image' })
  await assert.rejects(cleanUpload(server, { ownerId: (await server.member()).id, key, as: 'photo' }), { status: 404 })
})
