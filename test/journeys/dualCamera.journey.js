import { launchOptions } from '../helpers/chromium.js'
import { colorDistance, colorName, decodePicture } from '../helpers/decode.js'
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

  // Chromium's first fake camera, the front one here, shows green; its second shows greys.
  const { colorAt } = await decodePicture((await publishFromEditor(page, member)).bytes)
  const [aboveSplit, belowSplit] = [colorAt(500, 0.97, 0.48), colorAt(500, 0.97, 0.52)]
  expect(colorName(belowSplit)).toBe('green')
  expect(colorDistance(aboveSplit, Array(3).fill(aboveSplit[0]))).toBeLessThan(12)
  expect(colorDistance(colorAt(500, 0.03, 0.02), aboveSplit), 'the upper half is a picture, not a blank').toBeGreaterThan(12)
})
