import { FRAME, photoFrame } from '@sotto/core/edit/format'
import { sum } from '@sotto/core/numbers'
import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'
import sharp from 'sharp'
import sql from 'sql-template-tag'
import { upload } from '../../../dev/apiClient.js'
import { decodePicture, inspect, measureLoudness } from '../../../test/helpers/decode.js'
import { makePhoto, realFiles, runTool } from '../../../test/helpers/footage.js'
import { cleanUpload } from '../../media/clean.js'
import { withGateway } from '../../media/gateway.js'
import { probe } from '../../media/probe.js'
import { readFileBytes } from '../../media/store.js'
import { assertNear, author, clipOf, image, published, server } from './_studio.js'

const SMALL = { width: FRAME.width / 60, height: FRAME.height / 60 }

const files = realFiles()
const uploaded = async ({ path, kind }) => upload(author, await readFile(path), { kind })
const stored = async (key) => (await server.media.find(sql`key = ${key}`))[0]
const meanDifference = (one, other) => sum([...one].map((level, at) => Math.abs(level - other[at]))) / one.length

/** The frame at a time, filling 9:16, as FFmpeg gives it when left to decode from the start and to turn it by itself. */
async function plainFrame ({ path, width, height }, ms) {
  const filters = [
    `setpts=PTS-STARTPTS-${ms + 0.5}/1000/TB,fps=30:round=up:start_time=0,scale=${width}:${height},format=rgb24`,
    `crop='min(iw,ih*9/16)':'min(ih,iw*16/9)',scale=${SMALL.width}:${SMALL.height}:flags=area`
  ]
  return (await runTool('ffmpeg', ['-i', path, '-map', '0:v:0', '-vf', filters, '-frames:v', 1, '-f', 'rawvideo', '-'])).stdout
}

async function assertNoLocation (bytes) {
  assert.doesNotMatch(JSON.stringify(await inspect(bytes)), /"location|ISO6709|com\.apple|com\.android/)
}

if (!files.length) test('real files', { skip: 'set SOTTO_MEDIA_DIR to a folder of them with a manifest.json' })

for (const file of files.filter(({ kind }) => kind === 'video')) {
  test(`${file.file} works as a clip and a partner, to its true end`, async () => {
    const mediaKey = await uploaded(file)
    const { video } = await withGateway(async (gateway) => probe(await stored(mediaKey), gateway))
    assert.deepEqual([video.width, video.height, Boolean(video.toneTablePath)], [file.width, file.height, file.hdr])
    assertNear(video.lengthSec, file.durationSec, 0.15, 'Its length')

    const outMs = Math.round(file.durationSec * 1000)
    const inMs = Math.max(0, outMs - 190)
    const { bytes } = await published({
      clips: [{ mediaKey, inMs, outMs, fit: 'cover' }, clipOf(await image(makePhoto()), 100, { partner: { mediaKey, layout: 'inset' } })]
    })
    const { frames } = await decodePicture(bytes, SMALL)
    // The plain frame of an HDR clip is not tone-mapped, so it is only roughly alike.
    assertNear(meanDifference(frames[0].data, await plainFrame(file, inMs)), 0, file.hdr ? 45 : 4, 'Its difference from a plain decode')
    await assertNoLocation(bytes)
  })
}

for (const file of files.filter(({ kind, gps }) => kind === 'video' && gps)) {
  test(`${file.file} loses its location when it is sent as it is`, async () => {
    const { key, width, height } = await cleanUpload(server, { ownerId: author.id, key: await uploaded(file), as: 'video' })
    assert.deepEqual([width, height], [file.width, file.height])
    await assertNoLocation(await readFileBytes(await stored(key)))
  })
}

for (const file of files.filter(({ kind }) => kind === 'image')) {
  test(`${file.file} works as a photo post, a clip and a background`, async () => {
    const photo = await published({ clips: [{ mediaKey: await uploaded(file) }] }, 'photo')
    const { width, height, exif, xmp } = await sharp(photo.bytes).metadata()
    assert.deepEqual([{ width, height }, exif, xmp], [photoFrame(file), undefined, undefined])

    // Two posts, because a see-through photo over itself would show twice.
    const sliver = await image(makePhoto({ width: 1080, height: 2 }))
    const asClip = await published({ clips: [clipOf(await uploaded(file), 100, { fit: 'cover' })] })
    const asBackground = await published({ clips: [clipOf(sliver)], background: { type: 'image', value: await uploaded(file) } })
    const shrunk = (picture) => picture.resize({ ...SMALL, fastShrinkOnLoad: false }).raw().toBuffer()
    const due = await shrunk(sharp(await sharp(photo.bytes).resize(FRAME).toBuffer()))
    const pictures = await Promise.all([asClip, asBackground].map(({ bytes }) => decodePicture(bytes, FRAME)))
    for (const { data } of pictures.flatMap(({ frames }) => frames)) {
      const seen = await shrunk(sharp(data, { raw: { ...FRAME, channels: 3 } }))
      assertNear(meanDifference(seen, due), 0, 3, 'Its difference from the photo')
    }
  })
}

for (const file of files.filter(({ hasAudio }) => hasAudio)) {
  test(`${file.file} works as music and a take`, async () => {
    const key = await uploaded(file)
    const inMs = Math.round(file.durationSec * 400)
    const clips = [clipOf(await image(makePhoto()), 200)]
    const { bytes } = await published({ clips, musicKey: key, voiceovers: [{ mediaKey: key, inMs }] })
    const [source, vibe] = await Promise.all([await readFile(file.path), bytes].map(measureLoudness))
    assert.ok(vibe.truePeakDb <= -1 && (source.truePeakDb < -50 || vibe.truePeakDb > -50), `Its peak is ${vibe.truePeakDb} dB`)
  })
}
