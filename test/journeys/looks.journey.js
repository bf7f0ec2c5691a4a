import { colorName } from '../helpers/decode.js'
import { makeClip, makePhoto } from '../helpers/footage.js'
import { numberOn } from '../helpers/numberedClip.js'
import { asFile, chooseFiles, deselect, playheadMs, pointerOf, seekTo, tool } from './support/editor.js'
import { button, expect, expectAccessible, test } from './support/fixtures.js'
import { assetFrom, choice, numberedAsset, openProject, pictureIn, pictureSettled, previewPicture, projectOf } from './support/preview.js'

const STEPS = 6

const near = (value) => expect.closeTo(value, 1)

async function openEditor ({ server, openApp }, clipsOf, options) {
  const member = await server.member()
  const [page, asset] = await Promise.all([openApp(member, options), numberedAsset({ seconds: 3, width: 320, height: 180 })])
  return { page, saved: await openProject(page, member, projectOf(clipsOf(asset))) }
}

/** A place on the preview, from fractions of the frame. */
async function onPicture (page, x, y) {
  await pictureSettled(page)
  const box = await pictureIn(page).boundingBox()
  return { x: box.x + x * box.width, y: box.y + y * box.height }
}

/** Moves one pointer along each `[from, to]`, all at once. */
async function stroke (page, ...paths) {
  const pointer = await pointerOf(page)
  const at = (share) => paths.map(([from, to], id) => ({ id, x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }))
  await pointer.down(...at(0))
  for (let step = 1; step <= STEPS * paths.length; step++) await pointer.move(...at((step / STEPS / paths.length) ** 2))
  await pointer.up()
}

async function closeSheet (page) {
  await expectAccessible(page)
  await button(page, 'Done').click()
}

test('text is typed in any script, styled, and placed with a mouse or buttons', async ({ server, openApp }) => {
  const { page, saved } = await openEditor({ server, openApp }, (asset) => [{ asset }])
  const text = async () => (await saved()).overlays[0]
  const fonts = []
  page.on('request', (request) => fonts.push(...request.url().match(/noto-sans-[a-z]+(?=-)|twemoji(?=\.)/) ?? []))

  await tool(page, 'Text').click()
  await choice(page, 'Serif').click()
  await page.getByLabel('Your text').fill('Café')
  for (const name of ['Cobalt', 'Solid plate', 'Align right']) await choice(page, name).click()
  await expect.poll(text).toMatchObject({ content: 'Café', style: { font: 'serif', color: '#2A55E0', plate: 'solid', align: 'right' } })
  expect(colorName((await previewPicture(page)).colorAt(0.5, 0.527))).toBe('blue')
  expect(fonts).toEqual([])

  await page.getByLabel('Your text').fill('x'.repeat(501))
  await expect(page.getByText('Text can have up to 500 characters')).toBeVisible()
  await page.getByLabel('Your text').fill('🔥 سلام שלום\nनमस्ते 你好')
  await pictureSettled(page)
  expect(new Set(fonts)).toEqual(new Set(['twemoji', 'noto-sans-arabic', 'noto-sans-hebrew', 'noto-sans-devanagari', 'noto-sans-sc']))

  await stroke(page, [await onPicture(page, 0.5, 0.5), await onPicture(page, 0.51, 0.3)])
  await expect.poll(text).toMatchObject({ content: expect.stringContaining('你好'), x: 0.5, y: near(0.3) })
  await closeSheet(page)

  const [centre, handle] = [await onPicture(page, 0.5, (await text()).y), await button(page, 'Resize and turn').boundingBox()]
  const arm = { x: handle.x + handle.width / 2 - centre.x, y: handle.y + handle.height / 2 - centre.y }
  await stroke(page, [{ x: centre.x + arm.x, y: centre.y + arm.y }, { x: centre.x - 1.5 * arm.y, y: centre.y + 1.5 * arm.x }])
  await expect.poll(text).toMatchObject({ rotation: 90, scale: near(1.5) })
  await button(page, 'Undo').click()
  await expect.poll(text).toMatchObject({ rotation: 0, scale: 1, y: near(0.3) })

  await tool(page, 'Arrange').click()
  for (const name of ['Increase Across', 'Decrease Size', 'Decrease Angle']) await button(page, name).click()
  await expect.poll(text).toMatchObject({ x: 0.51, scale: 0.95, rotation: -5 })
  await closeSheet(page)

  await button(page, 'Edit text').click()
  await page.getByLabel('Your text').fill(' ')
  await button(page, 'Done').click()
  await expect.poll(text).toBeUndefined()
})

test('a sticker is found, pinched and turned by touch, and a filled clip is dragged into frame', async ({ server, openApp }) => {
  const phone = { hasTouch: true, viewport: { width: 360, height: 640 } }
  const { page, saved } = await openEditor({ server, openApp }, (asset) => [{ asset, fit: 'cover' }], phone)
  const sticker = async () => (await saved()).overlays[0]

  await tool(page, 'Stickers').click()
  await page.getByLabel('Search stickers').fill('xylophone')
  await expect(page.getByText('No sticker matches that')).toBeVisible()
  await page.getByLabel('Search stickers').fill('Foo piz')
  await button(page, 'Pizza').click()

  await stroke(page, [await onPicture(page, 0.5, 0.5), await onPicture(page, 0.7, 0.7)])
  await expect.poll(sticker).toMatchObject({ content: 'Pizza', x: near(0.7), y: near(0.7) })
  const { x, y } = await onPicture(page, 0.2, 0.3)
  await stroke(page, [{ x: x - 25, y }, { x: x - 70, y: y - 70 }], [{ x: x + 25, y }, { x: x + 70, y: y + 70 }])
  await expect.poll(async () => (await sticker()).scale).toBeGreaterThan(1.4)
  expect((await sticker()).rotation).toBeGreaterThan(30)
  await button(page, 'Undo').click()
  await expect.poll(sticker).toMatchObject({ x: near(0.7), scale: 1, rotation: 0 })
  await button(page, 'Remove sticker').tap()
  await expect.poll(sticker).toBeUndefined()

  await stroke(page, [await onPicture(page, 0.1, 0.2), await onPicture(page, 0.9, 0.2)])
  await expect.poll(async () => (await saved()).clips[0].focus).toBeCloseTo(0.13, 1)
})

test('effects, transitions and a background photo are chosen in their sheets', async ({ server, openApp }) => {
  const { page, saved } = await openEditor({ server, openApp }, (asset) => [0, 1, 2].map(() => ({ asset, outMs: 1000 })))
  await seekTo(page, 0.2)
  await tool(page, 'Effects').click()
  await expect(page.getByRole('radiogroup', { name: 'Effect' }).locator('img')).toHaveCount(8)
  for (const name of ['Flash', 'Shake']) await choice(page, name).click()
  await button(page, 'Increase Length').click()
  await expect.poll(saved).toMatchObject({ effects: [{ type: 'shake', durationMs: 600, anchor: { sourceMs: 200 } }] })
  await closeSheet(page)
  await expect.poll(() => playheadMs(page)).toBe(200)

  await deselect(page)
  await tool(page, 'Transitions').click()
  await choice(page, 'Fade').click()
  await button(page, 'Apply to all').click()
  await choice(page, 'Wipe').click()
  await expect.poll(async () => (await saved()).clips.map((clip) => clip.transition)).toEqual(['wipe', 'fade', null])
  await closeSheet(page)

  await seekTo(page, 0)
  await tool(page, 'Background').click()
  await chooseFiles(page, button(page, 'Use a photo'), [asFile('clip.mp4', await makeClip())])
  await expect(page.getByText('A background has to be a photo')).toBeVisible()
  await chooseFiles(page, button(page, 'Use a photo'), [asFile('green.jpg', await makePhoto({ color: 'green' }))])
  await expect.poll(async () => colorName((await previewPicture(page)).colorAt(0.5, 0.9))).toBe('green')
  await closeSheet(page)
})

test('scrubbing shows the exact frame, and a clip that can’t be decoded is marked', async ({ server, openApp }) => {
  const facts = { width: 180, height: 320, durationMs: 1000, hasAudio: false }
  const undecodable = assetFrom(Buffer.from('no decoder reads this'), { ...facts, canPreview: false })
  const { page } = await openEditor({ server, openApp }, (asset) => [{ asset }, { asset: undecodable }, { asset, inMs: 1500, speed: 3 }])
  const mark = page.getByRole('note', { name: 'No preview on this device' })
  for (const [seconds, number] of [[2.5, 76], [0.3, 10], [1, 31], [4.1, 55]]) {
    await seekTo(page, seconds)
    expect(numberOn(await previewPicture(page))).toBe(number)
  }
  await page.keyboard.press('ArrowLeft')
  expect(numberOn(await previewPicture(page))).toBe(52)
  await expect(mark).toBeHidden()

  await seekTo(page, 3.2)
  await expect(mark).toBeVisible()
  await button(page, 'Play').click()
  await expect.poll(() => playheadMs(page)).toBe(4500)
  expect(numberOn(await previewPicture(page))).toBe(88)
})
