import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decodePicture, decodeSound } from '../../../test/helpers/decode.js'
import { generate, generateFrom, lavfi, makeClip, makePhoto, makeTone, withMatrix } from '../../../test/helpers/footage.js'
import { QUARTER_CENTRES, QUARTERS, quartersImage, quartersSource } from './_patterns.js'
import { assertColor, assertNear, audio, clipOf, image, published, video } from './_studio.js'

const HEVC = ['-c:v', 'libx265', '-x265-params', 'log-level=none']

const encode = (filters, args = [], { extension = 'mp4', ...shape } = {}) =>
  generate(extension, [...lavfi(quartersSource(shape)), ...args, '-vf', filters, '-t', 0.1, '-crf', 10])

const turned = async (filter, matrix) => withMatrix(await encode(`${filter},format=yuv420p`, ['-movflags', '+faststart']), matrix)

const tagged = (matrix, primaries, transfer, range = 'tv') =>
  `setparams=colorspace=${matrix}:color_primaries=${primaries}:color_trc=${transfer}:range=${range}`

const TO_709 = 'scale=out_color_matrix=bt709,format=yuv420p'

const VIDEOS = {
  'turned 90°': () => turned('transpose=cclock', [0, 1, -1, 0]),
  'turned 180°': () => turned('hflip,vflip', [-1, 0, 0, -1]),
  'turned 270°': () => turned('transpose=clock', [0, -1, 1, 0]),
  mirrored: () => turned('hflip', [-1, 0, 0, 1]),
  'mirrored and turned 90°': () => turned('transpose=cclock_flip', [0, 1, 1, 0]),
  'mirrored and turned 180°': () => turned('vflip', [1, 0, 0, -1]),
  'mirrored and turned 270°': () => turned('transpose=clock_flip', [0, -1, -1, 0]),
  '10-bit HEVC': () => encode('format=yuv420p10le', HEVC),
  AV1: () => encode('format=yuv420p', ['-c:v', 'libaom-av1', '-cpu-used', 8]),
  'VP8 with no duration': () => encode('format=yuv420p', ['-c:v', 'libvpx', '-live', 1], { extension: 'webm' }),
  'VP9 of an odd size': () => encode('format=yuv420p', ['-c:v', 'libvpx-vp9'], { extension: 'webm', width: 73, height: 129 }),
  '4:4:4': () => encode('format=yuv444p'),
  'Motion JPEG in AVI': () => encode('format=yuvj422p', ['-c:v', 'mjpeg', '-q:v', 2], { extension: 'avi' }),
  'full range': () => encode(`scale=out_color_matrix=bt709:out_range=pc,format=yuv420p,${tagged('bt709', 'bt709', 'bt709', 'pc')}`),
  'BT.601 in HD': () => encode(`format=yuv420p,${tagged('smpte170m', 'smpte170m', 'smpte170m')}`, [], { width: 720, height: 1280 }),
  'Display P3': () => encode(`${TO_709},colorspace=iall=bt709:irange=tv:all=bt709:primaries=smpte432`),
  'non-square pixels': () => encode('setsar=1/2,format=yuv420p', [], { width: 144 }),
  'untagged 4K': () => encode(`${TO_709},scale=2160:3840,${tagged('unknown', 'unknown', 'unknown')}`, ['-preset', 'ultrafast']),
  fragmented: () => encode('format=yuv420p', ['-movflags', 'frag_keyframe+empty_moov']),
  'starting late': () => encode('format=yuv420p', ['-output_ts_offset', 5000], { extension: 'mkv' }),
  'behind a sound track and a larger track of stills': () =>
    encode('format=yuv420p', [...lavfi('anullsrc'), ...lavfi('color=s=320x240:r=10'), '-map', 1, '-map', 2, '-map', 0])
}

const PHOTOS = {
  'a JPEG with an EXIF orientation': () => quartersImage().rotate(270).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }),
  'a Display P3 JPEG': () => quartersImage().withIccProfile('p3').jpeg({ quality: 95 }),
  'a 16-bit PNG': () => quartersImage().toColourspace('rgb16').png(),
  WebP: () => quartersImage().webp({ lossless: true }),
  GIF: () => quartersImage().gif(),
  AVIF: () => quartersImage().avif({ quality: 90, effort: 0 })
}

test('any kind of picture comes out upright and in its own colours', async (t) => {
  const keys = []
  for (const make of Object.values(VIDEOS)) keys.push(await video(make()))
  for (const make of Object.values(PHOTOS)) keys.push(await image(make().toBuffer()))
  const picture = await decodePicture((await published({ clips: keys.map((key) => clipOf(key)) })).bytes)

  for (const [index, name] of Object.keys({ ...VIDEOS, ...PHOTOS }).entries()) {
    await t.test(name, () => {
      const frame = picture.frameAt(index * 100 + 50)
      QUARTER_CENTRES.forEach((point, quarter) => assertColor(frame.colorAt(...point), QUARTERS[quarter], name, 6))
      assertColor(frame.colorAt(0.05, 0.05), 'red', `The corner of ${name}`, 12)
    })
  }
})

test('a turned clip is cropped at its focus', async () => {
  const wide = await encode('transpose=cclock,format=yuv420p', ['-movflags', '+faststart'], { width: 256, height: 72 })
  const mediaKey = await video(withMatrix(wide, [0, 1, -1, 0]))
  const clips = [0, 1].map((focus) => clipOf(mediaKey, 100, { fit: 'cover', focus }))
  const { colorAt } = await decodePicture((await published({ clips })).bytes)
  const seen = [[0, 0.25], [100, 0.25], [0, 0.75], [100, 0.75]].map(([ms, y]) => colorAt(ms, 0.5, y))
  seen.forEach((color, quarter) => assertColor(color, QUARTERS[quarter]))
})

test('a recording that changes size part-way keeps its framing and its overlay', async () => {
  const square = (side) => encode('format=yuv420p', ['-bf', 0], { extension: 'h264', width: side, height: side })
  const halves = await Promise.all([320, 96].map(square))
  const mediaKey = await video(generateFrom(Buffer.concat(halves), 'mp4', (file) => ['-f', 'h264', '-r', 30, '-i', file, '-c', 'copy']))
  const overlays = [{ type: 'sticker', imageKey: await image(makePhoto({ color: 'magenta', format: 'png' })) }]
  const { frames } = await decodePicture((await published({ clips: [clipOf(mediaKey, 200, { fit: 'cover' })], overlays })).bytes)
  for (const frame of frames) {
    QUARTER_CENTRES.forEach((point, quarter) => assertColor(frame.colorAt(...point), QUARTERS[quarter]))
    assertColor(frame.colorAt(), 'magenta')
  }
})

// 10-bit YUV from zimg for an SDR colour shown at 203 nits, then for the brightest highlight, at 1,000 nits.
const HDR_PATCHES = [
  { transfer: 'arib-std-b67', yuv: [463, 460, 569], sdr: [170, 120, 100] },
  { transfer: 'arib-std-b67', yuv: [387, 610, 467], sdr: [60, 110, 160] },
  { transfer: 'arib-std-b67', yuv: [721, 512, 512], sdr: [228, 228, 228] },
  { transfer: 'arib-std-b67', yuv: [940, 512, 512], sdr: [255, 255, 255] },
  { transfer: 'smpte2084', yuv: [432, 488, 535], sdr: [170, 120, 100] },
  { transfer: 'smpte2084', yuv: [391, 554, 490], sdr: [60, 110, 160] },
  { transfer: 'smpte2084', yuv: [573, 512, 512], sdr: [228, 228, 228] },
  { transfer: 'smpte2084', yuv: [723, 512, 512], sdr: [255, 255, 255] }
]

test('HLG and PQ become SDR with natural colour, and highlights stay brighter than white', async () => {
  const keys = await Promise.all(HDR_PATCHES.map(({ transfer, yuv: [y, u, v] }) => video(generate('mp4', [
    ...lavfi(`color=s=72x128:d=0.1,format=yuv420p10le,lutyuv=y=${y}:u=${u}:v=${v}`),
    '-vf', tagged('bt2020nc', 'bt2020', transfer), ...HEVC, '-crf', 0
  ]))))
  const { colorAt } = await decodePicture((await published({ clips: keys.map((key) => clipOf(key)) })).bytes)
  HDR_PATCHES.forEach(({ transfer, sdr }, index) => assertColor(colorAt(index * 100), sdr, transfer))
})

const TONE = lavfi('aevalsrc=0.1*sin(2*PI*500*t):s=48000:d=0.3')

const withCoverArt = async () =>
  generateFrom(await makePhoto(), 'mp3', (cover) => [...TONE, '-i', cover, '-map', 0, '-map', 1, '-c:v', 'copy'])

async function behindAnUndecodableTrack () {
  const bytes = await generate('mov', [...lavfi('anullsrc=d=0.3'), ...TONE, '-map', 0, '-map', 1, '-c:a:0', 'alac', '-c:a:1', 'aac'])
  return Buffer.from(bytes.toString('latin1').replaceAll('alac', 'apac'), 'latin1')
}

const SOUNDS = {
  ...Object.fromEntries(['wav', 'm4a', 'mp3', 'flac', 'opus', 'ogg', 'aiff', 'caf'].map((format) => (
    [format, () => makeTone({ hz: 500, seconds: 0.3, format })]
  ))),
  'WebM with no duration': () => generate('webm', [...TONE, '-live', 1]),
  'MP3 with cover art': withCoverArt,
  'AAC behind a track that FFmpeg can’t decode': behindAnUndecodableTrack,
  '8 kHz': () => makeTone({ hz: 500, seconds: 0.3, rate: 8000 })
}

test('any kind of sound plays at its place and level', async (t) => {
  const takeOf = async (make, index) => ({ mediaKey: await audio(make()), atMs: 50 + index * 400 })
  const voiceovers = await Promise.all(Object.values(SOUNDS).map(takeOf))
  const clips = [clipOf(await image(makePhoto()), voiceovers.length * 400)]
  const sound = await decodeSound((await published({ clips, voiceovers })).bytes)
  for (const [index, name] of Object.keys(SOUNDS).entries()) {
    await t.test(name, () => {
      const { atMs } = voiceovers[index]
      assertNear(sound.toneRuns(500, atMs - 40, atMs + 100)[0].startMs, atMs, 10, 'Its start')
      assertNear(sound.toneDb(500, atMs + 50, atMs + 250), sound.toneDb(500, 100, 300), 1, 'Its level')
    })
  }
})

// FFmpeg has no AMR encoder of its own, but any 32 bytes with this first one are 20 ms of noise.
test('an AMR recording can be a take', async () => {
  const frames = Buffer.from(Array.from({ length: 32 * 15 }, (_, at) => at % 32 ? at * 37 : 0x3c))
  const voiceovers = [{ mediaKey: await audio(Buffer.concat([Buffer.from('#!AMR\n'), frames])), atMs: 100 }]
  const { rmsDb } = await decodeSound((await published({ clips: [clipOf(await video(makeClip()), 500)], voiceovers })).bytes)
  assert.deepEqual([[0, 70], [110, 200], [300, 390], [430, 500]].map((stretch) => rmsDb(...stretch) > -50), [false, true, true, false])
})

test('the sound of a video can be the music', async () => {
  const musicKey = await video(makeClip({ color: 'blue', hz: 700 }))
  const { bytes } = await published({ clips: [clipOf(await video(makeClip()), 300)], musicKey })
  assertColor((await decodePicture(bytes)).colorAt(0), 'red')
  assert.ok((await decodeSound(bytes)).toneDb(700) > -35)
})
