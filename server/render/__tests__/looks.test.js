import { EFFECTS } from '@sotto/core/edit/effects'
import { FILTERS } from '@sotto/core/edit/filters'
import { FRAME } from '@sotto/core/edit/format'
import { LAYOUTS } from '@sotto/core/edit/layout'
import { TRANSITIONS } from '@sotto/core/edit/transitions'
import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { colorName, decodeImage, decodePicture } from '../../../test/helpers/decode.js'
import { COLORS, hexOf, makeClip, makePhoto } from '../../../test/helpers/footage.js'
import { differencesFromScene, graded } from './_painter.js'
import { quartersClip, quartersImage } from './_patterns.js'
import { assertColor, assertNear, clipOf, image, published, video } from './_studio.js'

const TALL = { width: 360, height: 640 }
const WIDE = { width: 640, height: 360 }
const ON_CYAN = { type: 'color', value: hexOf('cyan') }

const sticker = async (width, height, place) =>
  ({ type: 'sticker', imageKey: await image(makePhoto({ color: 'magenta', format: 'png', width, height })), ...place })

const halfClearRed = () => sharp({ create: { width: 90, height: 160, channels: 4, background: `${hexOf('red')}80` } }).png().toBuffer()

async function assertDrawsItsScenes (projectFor, size) {
  const [tall, wide, photo] = await Promise.all([
    video(quartersClip({ ...TALL, seconds: 3 })), video(quartersClip(WIDE)), image(quartersImage(400, 400).png().toBuffer())
  ])
  const project = { background: ON_CYAN, ...projectFor({ tall, wide, photo }) }
  const { frames } = await decodePicture((await published(project)).bytes, size)
  const sizes = { [tall]: TALL, [wide]: WIDE, [photo]: { width: 400, height: 400 } }
  differencesFromScene(project, sizes, frames)
    .forEach((difference, frame) => assertNear(difference, 0, 3, `The difference in frame ${frame}`))
}

test('every transition draws its scenes', () => assertDrawsItsScenes((keys) => ({
  clips: [500, 500, 300, 500, 500, 500, 100].map((outMs, index) => clipOf(Object.values(keys)[index % 3], outMs)),
  transitions: Object.keys(TRANSITIONS).map((type, afterClip) => ({ type, afterClip }))
}), { width: 108, height: 192 }))

test('every effect draws its scenes, alone and over others and a transition', () => assertDrawsItsScenes(({ tall, wide }) => ({
  clips: [clipOf(tall, 2600), clipOf(wide, 500)],
  transitions: [{ type: 'slide', afterClip: 0 }],
  effects: [
    ...Object.keys(EFFECTS).map((type, index) => ({ type, atMs: index * 333, durationMs: 300 })),
    ...['punch', 'shake', 'flash', 'rainbow'].map((type) => ({ type, atMs: 2400 }))
  ]
})))

test('every fit and duet layout draws its scene', () => assertDrawsItsScenes(({ tall, wide, photo }) => ({
  clips: [
    clipOf(wide),
    clipOf(wide, 100, { fit: 'cover', focus: 0.4 }),
    clipOf(photo, 100, { fit: 'cover', focus: 0.9 }),
    ...Object.keys(LAYOUTS).map((layout) => clipOf(tall, 100, { focus: 0.25, partner: { mediaKey: wide, layout } })),
    clipOf(photo, 100, { partner: { mediaKey: tall, layout: 'side' } })
  ]
}), { width: 108, height: 192 }))

test('the most effects and overlays that an edit may have can all be on at once', async () => {
  const { imageKey } = await sticker(40, 40)
  const { bytes } = await published({
    clips: [clipOf(await video(makeClip()), 200)],
    effects: Array.from({ length: 100 }, () => ({ type: 'punch', atMs: 0 })),
    overlays: Array.from({ length: 50 }, (_, index) => ({ type: 'text', content: '\';[x],$(y)', imageKey, x: index / 49, y: 0.5 }))
  })
  const { colorAt } = await decodePicture(bytes)
  assert.deepEqual([colorAt(100, 0.3, 0.5), colorAt(100, 0.3, 0.2)].map(colorName), ['magenta', 'red'])
})

for (const [filter, { grade }] of Object.entries(FILTERS)) {
  test(`the ${filter} filter colours the clip, and not the background or an overlay`, async () => {
    const clips = [clipOf(await video(makeClip({ color: [180, 120, 90], ...WIDE, seconds: 0.1 })))]
    const { bytes, thumbnail } = await published({ clips, filter, background: ON_CYAN, overlays: [await sticker(200, 200, { x: 0.2 })] })
    for (const { colorAt } of [(await decodePicture(bytes)).frames[0], await decodeImage(thumbnail)]) {
      assertColor(colorAt(0.7, 0.5), graded([180, 120, 90], grade))
      assertColor(colorAt(0.5, 0.1), 'cyan')
      assertColor(colorAt(0.2, 0.5), 'magenta')
    }
  })
}

test('an overlay shows at its own size, place and time, even past the frame’s edge', async () => {
  const overlays = [
    await sticker(301, 101, { x: 0.25, y: 0.25, startMs: 100, endMs: 200 }),
    await sticker(3000, 200, { x: 1, y: 1 }),
    await sticker(1, 1, { x: 0, y: 0 })
  ]
  const clips = [clipOf(await video(makeClip({ color: 'green' })), 267)]
  const { frames } = await decodePicture((await published({ clips, overlays })).bytes, FRAME)
  const shows = (frame, x, y) => colorName(frame.colorAt(x / FRAME.width, y / FRAME.height)) === 'magenta'
  assert.deepEqual(frames.map((frame) => Number(shows(frame, 270, 480))), [0, 0, 0, 1, 1, 1, 0, 0])
  assert.deepEqual([116, 123, 417, 424].map((x) => shows(frames[3], x, 480)), [false, true, true, false])
  assert.deepEqual([426, 433, 527, 534, 1816, 1823].map((y) => shows(frames[3], 270, y)), [false, true, true, false, false, true])
})

test('an image background covers the frame, and shows through transparency', async () => {
  const { bytes } = await published({
    clips: [clipOf(await video(makeClip({ color: 'white', ...WIDE }))), clipOf(await image(halfClearRed()))],
    background: { type: 'image', value: await image(quartersImage(300, 100).png().toBuffer()) }
  })
  const { colorAt } = await decodePicture(bytes)
  assert.deepEqual([[0.02, 0.02], [0.5, 0.5], [0.98, 0.98]].map((point) => colorName(colorAt(0, ...point))), ['red', 'white', 'yellow'])
  assertColor(colorAt(100, 0.25, 0.75), [130, 55, 130])
})

test('a photo post keeps its shape, takes the looks and loses its metadata', async () => {
  const photo = sharp(await makePhoto({ width: 3001, height: 1500 })).withExif({ IFD0: { Model: 'Telltale' } }).toBuffer()
  const overlays = [await sticker(256, 128, { x: 0.1, y: 1 })]
  const post = await published({ clips: [{ mediaKey: await image(photo) }], filter: 'sepia', overlays }, 'photo')
  const { width, height, colorAt } = await decodeImage(post.bytes)
  assert.deepEqual([width, height, post.durationSec], [2560, 1280, null])
  assertColor(colorAt(), graded(COLORS.blue, FILTERS.sepia.grade))
  assertColor((await decodeImage(post.thumbnail)).colorAt(), colorAt())
  assert.deepEqual([0.045, 0.055, 0.145, 0.155].map((x) => colorName(colorAt(x, 0.96)) === 'magenta'), [false, true, true, false])
  assert.ok(!post.bytes.includes('Telltale'))
})

test('a small photo is not enlarged, and its transparency shows the background', async () => {
  const { bytes } = await published({ clips: [{ mediaKey: await image(halfClearRed()) }], background: ON_CYAN, filter: 'mono' }, 'photo')
  const { width, height, colorAt } = await decodeImage(bytes)
  assert.deepEqual([width, height], [90, 160])
  assertColor(colorAt(), [59, 139, 144])
})
