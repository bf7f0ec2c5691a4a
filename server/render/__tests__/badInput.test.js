import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFile, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { test } from 'node:test'
import { setTimeout } from 'node:timers/promises'
import { crc32 } from 'node:zlib'
import sql from 'sql-template-tag'
import { ok, settled } from '../../../dev/apiClient.js'
import { generate, lavfi, makeClip, makePhoto, makeTone } from '../../../test/helpers/footage.js'
import { withGateway } from '../../media/gateway.js'
import { openOwnFile } from '../../media/ownFiles.js'
import { probe } from '../../media/probe.js'
import { audio, author, clipOf, failed, image, published, server, video } from './_studio.js'

const good = await makeClip()
const TEXT = Buffer.from('This is not a video.\n'.repeat(200))

const busy = (extension, args = []) =>
  generate(extension, [...lavfi('testsrc2=s=320x240:d=3'), '-c:v', 'libx264', '-preset', 'ultrafast', ...args])
const firstHalf = async (making) => (await making).subarray(0, (await making).length / 2)

async function pngClaiming (width, height) {
  const png = await makePhoto({ format: 'png' })
  png.writeUInt32BE(width, 16)
  png.writeUInt32BE(height, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  return png
}

/** The clip with its bit rate box turned into a Dolby Vision record. */
function dolbyVision (profile) {
  const clip = Buffer.from(good)
  clip.set([...Buffer.from('dvcC'), 1, 0, profile << 1, 0b101, 0], clip.indexOf('btrt'))
  return clip
}

const SECOND_CLIPS = {
  'a text file': [() => video(TEXT), /damaged, or isn’t a video/],
  'an MP4 cut off after its index': [() => video(firstHalf(busy('mp4', ['-movflags', '+faststart']))), /incomplete/],
  'an MP4 cut off before its index': [() => video(firstHalf(busy('mp4'))), /damaged/],
  'half a Matroska file': [() => video(firstHalf(busy('mkv'))), /incomplete/],
  'an MP4 whose frames are all noise': [() => video(Buffer.from(good).fill(7, good.indexOf('mdat') + 4)), /damaged/],
  'half a JPEG': [() => image(firstHalf(makePhoto({ width: 900, height: 900 }))), /damaged/],
  'an SVG': [() => image(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')), /damaged, or isn’t/],
  'a video over 8192 pixels wide': [() => video(makeClip({ width: 8200, height: 16, seconds: 0.1 })), /up to 8192 pixels a side/],
  'a photo over 250 megapixels': [() => image(pngClaiming(20_000, 13_000)), /up to 250 megapixels/],
  'Dolby Vision with no ordinary picture under it': [() => video(dolbyVision(5)), /Export it as HLG, HDR10 or SDR/],
  'a sound': [() => audio(makeTone()), /no picture/]
}

for (const [name, [uploadIt, cause]] of Object.entries(SECOND_CLIPS)) {
  test(`${name} fails the post, naming the clip and the cause`, async () => {
    const { failure } = await failed({ clips: [clipOf(await video(good)), clipOf(await uploadIt())] })
    assert.match(failure, /^Clip 2 can’t be used\. /)
    assert.match(failure, cause)
  })
}

test('a take that is all noise fails the post, however much good sound is beside it', async () => {
  const take = await generate('m4a', [...lavfi('sine=d=0.5'), '-movflags', '+faststart'])
  const voiceovers = [{ mediaKey: await audio(take.fill(0x55, take.indexOf('mdat') + 600)) }]
  const clips = [clipOf(await video(makeClip({ hz: 440 })), 1000)]
  const { failure } = await failed({ clips, voiceovers, musicKey: await audio(makeTone({ format: 'm4a' })) })
  assert.match(failure, /^Voiceover take 1 can’t be used\. .*damaged/)
})

test('a failure names whichever part of the edit is at fault', async () => {
  const faults = {
    'The music can’t be used. This file has no sound.': { musicKey: await video(good) },
    'Voiceover take 1 can’t be used.': { voiceovers: [{ mediaKey: await audio(TEXT) }] },
    'The background can’t be used.': { background: { type: 'image', value: await video(good) } },
    'Text or sticker 1 can’t be used.': { overlays: [{ type: 'text', imageKey: await image(TEXT) }] },
    'The duet partner of clip 1 can’t be used.': { clips: [clipOf(await video(good), 100, { partner: { mediaKey: await video(TEXT) } })] },
    'Clip 1 can’t be used. It is trimmed past the end of its video, which lasts 1.0 seconds.': { clips: [clipOf(await video(good), 1260)] }
  }
  for (const [sentence, project] of Object.entries(faults)) {
    const { failure } = await failed({ clips: [clipOf(await video(good))], ...project })
    assert.equal(failure.slice(0, sentence.length), sentence)
  }
  assert.match((await failed({ clips: [clipOf(await video(good))] }, 'photo')).failure, /^The photo can’t be used/)
})

test('a playlist named .mp4 is not followed', async (t) => {
  const requests = []
  const host = createServer((request, response) => response.end(requests.push(request.url) && good))
  await once(host.listen(0, '127.0.0.1'), 'listening')
  t.after(() => host.close())
  const url = `http://127.0.0.1:${host.address().port}/clip.mp4`
  const hls = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${url}\n#EXT-X-ENDLIST\n`
  for (const playlist of [hls, `ffconcat version 1.0\nfile '${url}'\n`]) {
    assert.match((await failed({ clips: [clipOf(await video(Buffer.from(playlist)))] })).failure, /^Clip 1 .* isn’t a video/)
  }
  assert.deepEqual(requests, [])
})

test('a failed post keeps its uploads for a retry, and the worker carries on', async () => {
  const mediaKey = await video(TEXT)
  const post = await failed({ clips: [clipOf(mediaKey)] })
  const retried = await settled(author, await ok(author.post(`/posts/${post.id}/retry`)))
  assert.equal(retried.failure, post.failure)
  assert.equal((await published({ clips: [clipOf(await video(good))] })).status, 'published')
})

async function storedWithDamagedEnd (making) {
  const [file] = await server.media.find(sql`key = ${await video(making)}`)
  const stored = await readFile(file.path)
  await writeFile(file.path, stored.fill(0, stored.length - 100))
  return file
}

test('damage on the server’s own disk is an error, not the member’s fault or a shorter clip', async () => {
  const file = await storedWithDamagedEnd(busy('mkv', ['-live', 1]))
  await assert.rejects(withGateway((gateway) => probe(file, gateway)), /authenticate/)
})

test('damage that is met while reading ahead in a Vibe fails that render, and not the process', async () => {
  const tracks = [...lavfi('nullsrc=s=320x240,noise=alls=99:allf=t'), ...lavfi('anullsrc'), '-t', 2]
  const file = await storedWithDamagedEnd(generate('mp4', [...tracks, '-preset', 'ultrafast', '-g', 1, '-movflags', '+faststart']))
  await assert.rejects(withGateway(async (gateway) => {
    const { keyframeSecs, gops } = (await openOwnFile(file, gateway)).video
    for (const sec of keyframeSecs) await gops.read(sec).then(() => setTimeout(20))
  }), /authenticate/)
})
