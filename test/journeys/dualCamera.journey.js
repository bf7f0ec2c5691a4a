import { launchOptions } from '../helpers/chromium.js'
import { colorName, decodePicture } from '../helpers/decode.js'
import { clipLabels } from './support/editor.js'
import { button, expect, openTab, test } from './support/fixtures.js'
import { letRecordingRun, publishFromEditor, recordClip, stripClip } from './support/posting.js'

test.use({ launchOptions: launchOptions({ cameras: 2 }) })

test('acceptance check 4: with two cameras, a dual recording makes one split clip', async ({ server, openApp }) => {
  const member = await server.member()
  const page = await openApp(member)
  await openTab(page, 'Camera')

  await test.step('flipping keeps what was recorded and carries on', async () => {
    await button(page, 'Record').click()
    await button(page, 'Flip camera').click()
    await expect(page.getByRole('timer')).toContainText('0:01')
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

  // Chromium's first fake camera, the front one here, shows green; its second shows a pale clock on black.
  const { colorAt, data } = (await decodePicture((await publishFromEditor(page, member)).bytes)).frames.at(-1)
  expect([0.48, 0.52].map((y) => colorName(colorAt(0.03, y)))).toEqual(['black', 'green'])
  expect(Math.max(...data.subarray(0, data.length / 4)), 'the clock shows in the upper half').toBeGreaterThan(40)
})
