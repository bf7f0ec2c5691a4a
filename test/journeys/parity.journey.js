import { EFFECTS } from '@sotto/core/edit/effects'
import { FILTERS } from '@sotto/core/edit/filters'
import { frameStartMs } from '@sotto/core/edit/format'
import { LAYOUTS } from '@sotto/core/edit/layout'
import { addToLane } from '@sotto/core/edit/operations/lanes'
import { setBackgroundImage, setOverlay } from '@sotto/core/edit/operations/looks'
import { resolve } from '@sotto/core/edit/resolve'
import { sceneAt } from '@sotto/core/edit/scene'
import { mapUploadKeys } from '@sotto/core/edit/sources'
import { effectWindow, overlayWindow, slotsOf, transitionWindows } from '@sotto/core/edit/timeline'
import { TRANSITIONS } from '@sotto/core/edit/transitions'
import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { download, publishPost, upload } from '../../dev/apiClient.js'
import { decodeImage, decodePicture } from '../helpers/decode.js'
import { generate, lavfi, withMatrix } from '../helpers/footage.js'
import { numberOn } from '../helpers/numberedClip.js'
import { seekTo, tool } from './support/editor.js'
import { button, expect, test } from './support/fixtures.js'
import { expectParity, reportParity } from './support/parity.js'
import { publishFromComposer, publishFromEditor } from './support/posting.js'
import { assetFrom, choice, numberedAsset, openProject, previewPicture, projectOf } from './support/preview.js'

const EFFECT_FRAMES = 4

const text = (content, pose, style) => ({ type: 'text', content, ...pose, style: { color: '#FFFFFF', align: 'center', plate: 'none', ...style } })

const OVERLAYS = [
  text('Crème brûlée 🔥 and enough words to wrap', { y: 0.14 }, { font: 'classic', plate: 'solid', color: '#FFE85C', align: 'left' }),
  text('مرحبا بالعالم שלום', { x: 0.45, y: 0.3, rotation: -12 }, { font: 'serif' }),
  text('नमस्ते 你好 안녕', { y: 0.68, scale: 1.3 }, { font: 'poster', plate: 'soft' }),
  text('Over the edge', { x: 0.85, y: 0.85, scale: 2, rotation: 30 }, { font: 'script', color: '#C93A56', plate: 'solid' }),
  { type: 'sticker', content: 'Cool', x: 0.2, y: 0.85, scale: 0.8, rotation: -40 }
]

const withOverlays = (project, atMs, changes) =>
  OVERLAYS.reduce((edited, overlay) => setOverlay(edited, { id: randomUUID(), ...overlay, ...changes }, atMs), project)

const photoAsset = async (source, width, height) =>
  assetFrom(await generate('png', [...lavfi(`${source}=s=${width}x${height}`), '-frames:v', 1]), { type: 'image', hasAudio: false, width, height })

/** Every transition, layout and effect once, with a photo, two speeds, a background image, texts and a sticker. */
async function everything () {
  const tall = await numberedAsset({ seconds: 2, width: 360, height: 640 })
  const wide = await numberedAsset({ seconds: 2, width: 640, height: 360, fps: 24, hue: 120 })
  const clips = [
    { asset: tall, outMs: 1200 },
    { asset: wide, inMs: 500, outMs: 1300, speed: 2 },
    ...Object.keys(LAYOUTS).map((layout, index) => (
      { asset: tall, inMs: 1100, outMs: 1400, focus: 0.2, partner: { asset: wide, inMs: 930 * index, layout } }
    )),
    { asset: await photoAsset('smptehdbars', 600, 450), outMs: 300 },
    { asset: wide, inMs: 1500, outMs: 1700, speed: 0.5, fit: 'cover', focus: 0.8 }
  ]
  const cut = projectOf(clips.map((clip, index) => ({ ...clip, transition: Object.keys(TRANSITIONS)[index] ?? null })))
  const withEffects = Object.keys(EFFECTS).reduce((project, type, index) => {
    const effect = { id: randomUUID(), type, durationMs: frameStartMs(EFFECT_FRAMES) }
    return addToLane(project, 'effects', effect, frameStartMs(3 + index * EFFECT_FRAMES))
  }, cut)
  return setBackgroundImage(withOverlays(withEffects, 800, { durationMs: 900 }), await photoAsset('rgbtestsrc', 800, 600))
}

/** The frames worth comparing, each with what it shows. */
function momentsOf (edit) {
  const moments = [
    ...slotsOf(edit.clips).map(({ index, startFrame, endFrame }) => [index && (startFrame + endFrame) >> 1, `clip ${index + 1}`]),
    ...edit.effects.map((effect) => [effectWindow(effect).startFrame + 1, `${effect.type} effect`]),
    ...transitionWindows(edit).flatMap(({ type, to }) => [-2, 1].map((step) => [to.startFrame + step, `${type} transition`])),
    ...Object.values(overlayWindow(edit.overlays[0])).flatMap((frame) => [frame - 1, frame].map((edge) => [edge, 'overlay edge']))
  ]
  return moments.sort(([one], [other]) => one - other).map(([frame, name]) => ({ frame, name: `${name}, frame ${frame}` }))
}

const scaledTo = async (bytes, { width, height }) => decodeImage(await sharp(bytes).resize(width, height, { fit: 'fill' }).png().toBuffer())

test('a Vibe is posted as its preview showed it, with the chosen cover', async ({ server, openApp }) => {
  const member = await server.member()
  const [page, project] = await Promise.all([openApp(member), everything()])
  const edit = resolve(project)
  const moments = momentsOf(edit)
  expect(edit.transitions.map(({ type }) => type)).toEqual(Object.keys(TRANSITIONS))
  await openProject(page, member, project)

  let playhead = 0
  for (const moment of moments) {
    for (; playhead < moment.frame; playhead++) await page.keyboard.press('ArrowRight')
    moment.preview = await previewPicture(page)
  }

  await button(page, 'Next').click()
  await button(page, 'Later frame').click()
  await button(page, 'Later frame').click()
  await expect.poll(async () => numberOn(await previewPicture(page, 'Cover'))).toBe(3)
  const { post, bytes } = await publishFromComposer(page, member)
  expect(numberOn(await decodeImage(await download(member, post.thumbKey)))).toBe(3)

  const { frames } = await decodePicture(bytes, moments[0].preview)
  reportParity(moments.map(({ name, frame, preview }) => expectParity(name, preview, frames[frame], sceneAt(edit, frame).overlays)))
})

test('every filter, on a background colour, is posted as its preview showed it', async ({ server, openApp }) => {
  const member = await server.member()
  const [page, asset] = await Promise.all([openApp(member), numberedAsset({ seconds: 0.1, width: 480, height: 720 })])
  const savedProject = await openProject(page, member, projectOf([{ asset }]))
  await tool(page, 'Background').click()
  await choice(page, 'Cobalt').click()
  await button(page, 'Done').click()
  await tool(page, 'Filters').click()

  const results = []
  for (const [filter, { label }] of Object.entries(FILTERS)) {
    await choice(page, label).click()
    const preview = await previewPicture(page)
    await expect.poll(savedProject).toMatchObject({ filter, background: { type: 'color' } })
    const key = await upload(member, asset.bytes)
    const post = await publishPost(member, { project: mapUploadKeys(resolve(await savedProject()), () => key) })
    const { frames } = await decodePicture(await download(member, post.mediaKey), preview)
    results.push(expectParity(`${filter} filter`, preview, frames[0]))
  }
  reportParity(results)
})

test('turned and mirrored clips are posted as their preview showed them', async ({ server, openApp }) => {
  const member = await server.member()
  const [page, { bytes }] = await Promise.all([openApp(member), numberedAsset({ seconds: 0.1, width: 640, height: 360 })])
  const matrices = [[0, 1, -1, 0], [-1, 0, 0, -1], [0, -1, 1, 0], [-1, 0, 0, 1], [0, 1, 1, 0]]
  const sizeOf = ([across]) => across ? { width: 640, height: 360 } : { width: 360, height: 640 }
  const clips = matrices.map((matrix) => ({ asset: assetFrom(withMatrix(bytes, matrix), { ...sizeOf(matrix), durationMs: 100 }) }))
  await openProject(page, member, projectOf(clips))

  const previews = []
  for (const index of matrices.keys()) {
    await seekTo(page, index / 10)
    previews.push(await previewPicture(page))
  }
  const { frameAt } = await decodePicture((await publishFromEditor(page, member)).bytes, previews[0])
  reportParity(previews.map((preview, index) => expectParity(`matrix ${matrices[index]}`, preview, frameAt(100 * index + 1))))
})

test('a photo is posted as its preview showed it', async ({ server, openApp }) => {
  const member = await server.member()
  const [page, asset] = await Promise.all([openApp(member), photoAsset('smptehdbars', 1500, 2000)])
  const project = { ...withOverlays(projectOf([{ asset }], 'photo'), 0), filter: 'golden' }
  await openProject(page, member, project)
  const preview = await previewPicture(page)
  const { bytes } = await publishFromEditor(page, member)
  reportParity([expectParity('photo', preview, await scaledTo(bytes, preview), project.overlays)])
})
