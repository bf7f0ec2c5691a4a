import { setEffect } from '@sotto/core/edit/operations/looks'
import { setMusic } from '@sotto/core/edit/operations/music'
import { addTake } from '@sotto/core/edit/operations/takes'
import { colorName } from '../helpers/decode.js'
import { makeClip, makeTone } from '../helpers/footage.js'
import {
  centreOf, clip, clipLabels, deselect, drag, expectClips, laneItem, moveItem, playheadMs, pointerOf, PX_PER_SECOND, reorder,
  ruler, secondsOf, seekTo, timeline, tool, trim
} from './support/editor.js'
import { button, expect, test } from './support/fixtures.js'
import { assetFrom, openProject, previewPicture, projectOf } from './support/preview.js'

const SIZES = [{ width: 360, height: 640 }, { width: 390, height: 844 }]

let footage, tone

test.beforeAll(async () => {
  const facts = { width: 180, height: 320, durationMs: 2000, hasAudio: false }
  const film = async (color) => assetFrom(await makeClip({ color, seconds: 2 }), { ...facts, name: color })
  footage = await Promise.all(['red', 'green', 'blue'].map(film))
  tone = assetFrom(await makeTone({ seconds: 8 }), { type: 'audio', name: 'Hum', durationMs: 8000, beatsMs: [1600, 5600] })
})

function busyProject () {
  const scored = setMusic(projectOf(footage.map((asset) => ({ asset }))), tone)
  const voiced = addTake(scored, { id: 'take', asset: tone, inMs: 0, outMs: 1000, atMs: 2500 })
  return setEffect(setEffect(voiced, { id: 'one', type: 'zoom' }, 3000), { id: 'two', type: 'shake' }, 3000)
}

const expectSeconds = (item, seconds) => expect.poll(() => secondsOf(item)).toEqual(seconds)

const expectPlayhead = (page, ms) => expect.poll(() => playheadMs(page)).toBe(ms)

const widthOf = async (target) => (await target.boundingBox()).width

async function zoomIn (page, hasTouch) {
  const [pointer, { x, y }] = [await pointerOf(page), await centreOf(ruler(page))]
  if (!hasTouch) return pointer.move({ x, y }).then(() => page.mouse.wheel(0, -100))
  const apart = (px) => [{ x: x - px, y, id: 0 }, { x: x + px, y, id: 1 }]
  await pointer.down(...apart(30))
  for (const px of [45, 60, 75, 90]) await pointer.move(...apart(px))
  await pointer.up()
}

async function dragEverything ({ server, openApp }, device) {
  const member = await server.member()
  const page = await openApp(member, device)
  await openProject(page, member, busyProject())
  const [take, music, shake, zoom] = ['Voiceover', 'Music', 'Effect: Shake', 'Effect: Zoom'].map((name) => laneItem(page, name))

  await test.step('a trim snaps to a beat and to the playhead, shows its edge, and is one undo step', async () => {
    await seekTo(page, 2.2)
    await trim(clip(page, 1), 'End', -0.5, { beforeUp: () => expectPlayhead(page, 1567) })
    await expectPlayhead(page, 2200)
    await trim(clip(page, 2), 'Start', 0.5)
    await expectClips(page, ['red, 1.6 s', 'green, 1.4 s', 'blue, 2 s'])
    await button(page, 'Undo').click()
    await expectClips(page, ['red, 1.6 s', 'green, 2 s', 'blue, 2 s'])
    await expectSeconds(take, [2.1, 3.1])
  })

  await test.step('a held clip moves, along with what is over it', async () => {
    await reorder(page, 2, 1)
    await expectClips(page, ['green, 2 s', 'red, 1.6 s', 'blue, 2 s'])
    await expectSeconds(take, [0.5, 1.5])
  })

  await test.step('lane items move, snap to a cut and resize, also one that overlaps another', async () => {
    await moveItem(take, 0.6)
    await expectSeconds(take, [1, 2])
    await trim(music, 'Start', 1)
    await expectSeconds(music, [1, 5.6])
    await trim(shake, 'Start', -0.5)
    await expectSeconds(shake, [0.5, 1.5])
    await tool(page, 'Delete').click()
    await expect(shake).toBeHidden()
    await drag(zoom, { x: -PX_PER_SECOND, afterDown: () => expect(zoom).toHaveAttribute('aria-pressed', 'true') })
    await expectSeconds(zoom, [0, 0.5])
  })

  await test.step('a drag scrubs the picture, and a pinch or the wheel zooms', async () => {
    await seekTo(page, 1)
    const showsRed = () => expect.poll(async () => colorName((await previewPicture(page)).colorAt(0.5, 0.5))).toBe('red')
    await drag(ruler(page), { x: -1.5 * PX_PER_SECOND, beforeUp: () => expectPlayhead(page, 2500).then(showsRed) })
    await zoomIn(page, device.hasTouch)
    await expect.poll(() => widthOf(clip(page, 2))).toBeGreaterThan(1.2 * 1.6 * PX_PER_SECOND)
  })
}

for (const viewport of SIZES) {
  for (const hasTouch of [false, true]) {
    test(`the timeline is edited by ${hasTouch ? 'touch' : 'mouse'} at ${viewport.width}x${viewport.height}`, ({ server, openApp }) =>
      dragEverything({ server, openApp }, { viewport, hasTouch }))
  }
}

test('keys edit a timeline of 60 clips, which draws only those in view and scrolls under a drag', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member, { viewport: SIZES[0] })
  const saved = await openProject(page, member, projectOf(Array.from({ length: 59 }, (_, index) => ({ asset: footage[index % 3] }))))
  const expectCount = (count) => expect.poll(async () => (await saved()).clips.length).toBe(count)

  await seekTo(page, 0.5)
  await page.keyboard.press('s')
  await expectClips(page, ['red, 0.5 s', 'red, 1.5 s', 'green, 2 s', 'blue, 2 s'])
  await tool(page, 'Duplicate').click()
  await expect(page.getByRole('alert')).toContainText('A Vibe has 1 to 60 clips')
  for (const [key, count] of [['Delete', 59], ['Control+z', 60], ['Control+Shift+z', 59], ['Control+z', 60]]) {
    await page.keyboard.press(key)
    await expectCount(count)
  }

  await page.keyboard.press('Space')
  await expect(button(page, 'Pause')).toBeVisible()
  await page.keyboard.press('End')
  await expect(clip(page, 60)).toBeVisible()
  expect((await clipLabels(page)).length).toBeLessThan(8)

  await deselect(page)
  const status = timeline(page).getByRole('status')
  await drag(clip(page, 60), {
    x: -115,
    afterDown: () => expect(status).toBeVisible(),
    beforeUp: () => expect(status).toHaveText(/Place [1-4]?\d of/)
  })
  await expect.poll(async () => (await saved()).clips.at(-1).assetId).toBe(footage[0].id)
})
