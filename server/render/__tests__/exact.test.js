import { FRAME_MS } from '@sotto/core/edit/format'
import { slotsOf } from '@sotto/core/edit/timeline'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { decodeImage, decodePicture, decodeSound, inspect } from '../../../test/helpers/decode.js'
import { generate, generateFrom, lavfi } from '../../../test/helpers/footage.js'
import { BEEP_HZ, beepSource, numberedSource, numberOn } from './_patterns.js'
import { watchInChromium } from './_player.js'
import { assertNear, clipOf, published, video } from './_studio.js'

const SECRETS = ['-metadata', 'location=+48.8584+002.2945/', '-metadata', 'model=Telltale 9', '-metadata:s', 'handler_name=Telltale']

const lastBeforeGap = (frame) => frame - Math.max(0, frame % 30 - 19)

const SOURCES = [
  { fps: 24, args: ['-g', 24, ...SECRETS], extension: 'mov' },
  { fps: 25, args: ['-g', 10, '-movflags', 'frag_keyframe+delay_moov'], rate: 44_100 },
  { fps: 30_000 / 1001, args: ['-c:v', 'libx265', '-x265-params', 'keyint=16:open-gop=1:b-adapt=0:log-level=none'] },
  { fps: 30, args: ['-c:v', 'libvpx-vp9', '-deadline', 'realtime', '-g', 20], extension: 'webm' },
  { fps: 50, args: ['-c:v', 'libvpx', '-deadline', 'realtime', '-g', 40, '-live', 1], extension: 'webm' },
  { fps: 60, args: ['-g', 45], lateSec: 0.9 },
  { fps: 240, args: ['-g', 100] },
  { fps: 60, args: ['-vf', 'select=lt(mod(n\\,30)\\,20)', '-fps_mode', 'vfr', '-g', 25], lastKept: lastBeforeGap },
  { fps: 30, args: ['-g', 22, '-sc_threshold', 0], hiddenSec: 1 }
]

async function make ({ fps, args, extension = 'mp4', lateSec = 0, hiddenSec = 0, rate }) {
  const inputs = [...lavfi(numberedSource(fps)), '-itsoffset', lateSec, ...lavfi(beepSource({ rate, lateSec }))]
  const bytes = await generate(extension, [...inputs, '-t', 3.8 + hiddenSec, ...args])
  return hiddenSec ? generateFrom(bytes, 'mp4', (file) => ['-ss', hiddenSec, '-i', file, '-c', 'copy']) : bytes
}

const keys = await Promise.all(SOURCES.map((source) => video(make(source))))

// Each clip is cut at odd milliseconds around one beep.
const clips = Array.from({ length: 31 }, (_, index) => {
  const speed = { 27: 0.5, 28: 1.5, 29: 2, 30: 3 }[index] ?? 1
  const beepMs = 1000 * (1 + Math.floor(index / SOURCES.length) % 3)
  const [before, after] = [53 + index * 37 % 90, 101 + index * 53 % 70].map((ms) => Math.round(ms * speed))
  return { mediaKey: keys[index % keys.length], inMs: beepMs - before, outMs: beepMs + after, speed, beepMs }
})
const slots = slotsOf(clips)
const coverMs = slots[5].startMs

function numberDue ({ clip, index, startFrame }, frame) {
  const { fps, hiddenSec = 0, lastKept = Number } = SOURCES[index % SOURCES.length]
  const sourceMs = Math.min(clip.inMs + (frame - startFrame) * FRAME_MS * clip.speed + 0.5, clip.outMs - 0.51)
  return lastKept(Math.floor((sourceMs / 1000 + hiddenSec) * fps))
}
const numbersDue = slots.flatMap((slot) =>
  Array.from({ length: slot.endFrame - slot.startFrame }, (_, step) => numberDue(slot, slot.startFrame + step)))

const vibe = await published({ clips, coverMs })
const shown = (await decodePicture(vibe.bytes)).frames.map((frame) => numberOn(frame))

test('after 30 cuts over mixed frame rates, every frame is the one a player shows at that time', () => {
  assert.deepEqual(shown, numbersDue)
})

test('after 30 cuts, every beep is within one frame of its picture', async () => {
  const { toneRuns } = await decodeSound(vibe.bytes)
  for (const { clip, index, startMs, endMs } of slots) {
    const dueMs = startMs + (clip.beepMs - clip.inMs) / clip.speed
    assertNear(toneRuns(BEEP_HZ, startMs, endMs)[0].startMs, dueMs, clip.speed === 1 ? 10 : FRAME_MS, `Beep ${index}`)
  }
})

test('no trimmed-off sound is heard, even through a transition', async () => {
  const mediaKey = await video(make({ fps: 30, args: ['-c:a', 'pcm_s16le'], extension: 'mov' }))
  const { bytes } = await published({
    clips: [clipOf(mediaKey, 1000, { inMs: 815 }), clipOf(mediaKey, 2260, { inMs: 2061 })],
    transitions: [{ afterClip: 0, type: 'fade' }]
  })
  assert.equal((await decodeSound(bytes)).rmsDb(), -Infinity)
})

test('the thumbnail is the frame at the cover time', async () => {
  assert.equal(numberOn(await decodeImage(vibe.thumbnail)), numbersDue[slots[5].startFrame])
  const { format, exif } = await sharp(vibe.thumbnail).metadata()
  assert.deepEqual([format, exif], ['jpeg', undefined])
})

test('a Vibe is index-first H.264 and AAC, with no tag of its sources', async () => {
  const { streams, video: picture, audio: sound, format } = await inspect(vibe.bytes)
  const values = (stream, names) => names.split(' ').map((name) => stream[name]).join(' ')
  assert.equal(streams.length, 2)
  assert.equal(values(picture, 'codec_name pix_fmt width height avg_frame_rate r_frame_rate'), 'h264 yuv420p 1080 1920 30/1 30/1')
  assert.equal(values(picture, 'color_range color_space color_transfer color_primaries start_pts'), 'tv bt709 bt709 bt709 0')
  assert.equal(values(sound, 'codec_name sample_rate channels start_pts'), 'aac 48000 2 0')
  assert.equal(picture.side_data_list, undefined)
  assertNear(Number(format.duration), numbersDue.length / 30, 0.001)
  assertNear(vibe.durationSec, numbersDue.length / 30, 0.001)
  assert.ok(vibe.bytes.indexOf('moov') < vibe.bytes.indexOf('mdat'))
  for (const secret of ['48.8584', 'Telltale']) assert.ok(!vibe.bytes.includes(secret), secret)
})

test('Chromium plays a Vibe to its end and seeks to the right frames', async () => {
  const frames = [slots[20].startFrame, slots[9].endFrame - 1, 0, slots[13].startFrame + 2, numbersDue.length - 1]
  assert.deepEqual(await watchInChromium(vibe.bytes, frames), frames.map((frame) => numbersDue[frame]))
})

test('a clip trimmed just past its end, and a partner that has ended, hold their last frames', async () => {
  const mediaKey = await video(generate('mp4', [...lavfi(numberedSource(30)), '-t', 1, '-g', 10]))
  const withPartner = (inMs) => clipOf(mediaKey, 133, { partner: { mediaKey, inMs, layout: 'stack' } })
  const { bytes } = await published({
    clips: [clipOf(mediaKey, 1100, { inMs: 933 }), clipOf(mediaKey, 1250, { inMs: 1150 }), withPartner(933), withPartner(5000)]
  })
  const lowerHalves = (await decodePicture(bytes)).frames.map((frame) => numberOn(frame, 0.75))
  assert.deepEqual(lowerHalves, [[28, 29, 29, 29, 29], [29, 29, 29], [28, 29, 29, 29], [29, 29, 29, 29]].flat())
})

test('a transition shows only the edge frames of its clips', async () => {
  const mediaKey = await video(generate('mp4', [...lavfi(numberedSource(30)), '-t', 2, '-g', 10]))
  const { bytes } = await published({
    clips: [clipOf(mediaKey, 533, { inMs: 333 }), clipOf(mediaKey, 1700, { inMs: 1500 })],
    transitions: [{ afterClip: 0, type: 'rise' }]
  })
  const { frames } = await decodePicture(bytes)
  assert.deepEqual(frames.map((frame) => numberOn(frame, 0.05)), [10, 11, 12, 13, 14, 15, 15, 15, 15, 48, 49, 50])
  assert.deepEqual(frames.map((frame) => numberOn(frame, 0.95)), [10, 11, 12, 13, 45, 45, 45, 46, 47, 48, 49, 50])
})
