import { launchOptions } from '../helpers/chromium.js'
import { colorName, decodePicture } from '../helpers/decode.js'
import { clipLabels } from './support/editor.js'
import { button, expect, openTab, test } from './support/fixtures.js'
import { letRecordingRun, pointCamerasAt, publishFromEditor, recordClip, stripClip } from './support/posting.js'

const [FRONT, BACK] = ['green', 'red']

test.use({ launchOptions: launchOptions({ cameras: 2 }) })

test('acceptance check 4: with two cameras, a dual recording makes one split clip', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  await pointCamerasAt(page, FRONT, BACK)
  await openTab(page, 'Camera')

  await test.step('flipping keeps what was recorded and carries on', async () => {
    await button(page, 'Record').click()
    const backPicture = await page.locator('video').elementHandle()
    await button(page, 'Flip camera').click()
    await backPicture.waitForElementState('hidden')
    await letRecordingRun(page)
    await button(page, 'Stop recording').click()
    await expect(stripClip(page, 2)).toBeVisible()
    await button(page, 'New Vibe').click()
    await expect(stripClip(page, 1)).toBeHidden()
  })

  await page.getByRole('switch', { name: 'Dual camera' }).click()
  await recordClip(page)
  await button(page, 'Next').click()
  await expect.poll(() => clipLabels(page)).toHaveLength(1)

  const { colorAt } = (await decodePicture((await publishFromEditor(page, member)).bytes)).frames.at(-1)
  expect([0.02, 0.48, 0.52, 0.98].map((y) => colorName(colorAt(0.5, y)))).toEqual([BACK, BACK, FRONT, FRONT])
})
