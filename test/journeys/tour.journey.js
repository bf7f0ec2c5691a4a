import { MB } from '@sotto/core/limits'
import { sum } from '@sotto/core/numbers'
import { furnish } from '../helpers/furnish.js'
import { addressesOf } from '../helpers/routes.js'
import { button, expect, expectAccessible, test } from './support/fixtures.js'
import { openPost, publishVibe } from './support/posting.js'

async function expectLoaded (page, address) {
  await expect(page.getByRole('button').first()).toBeVisible()
  await expect(page.getByRole('progressbar', { name: /^Loading|^Opening/ })).toHaveCount(0)
  await expect(page).toHaveURL(`/app${address}`)
  await expect(page.getByRole('heading', { name: /isn’t available|Couldn’t load|went wrong|leads nowhere/ })).toHaveCount(0)
}

const DEVICES = { light: { width: 360, height: 640 }, dark: { width: 1280, height: 800 } }

for (const [colorScheme, viewport] of Object.entries(DEVICES)) {
  test(`every screen opens by its address, is accessible and has a way back (${colorScheme})`, async ({ server, openApp }) => {
    const { me, post, params } = await furnish(server, `${colorScheme}_with_long_tag`)
    const page = await openApp(me, { colorScheme, viewport })
    await openPost(page, post)
    await button(page, 'Remix').click()
    await page.waitForURL(/\/editor\//)
    const draftId = page.url().split('/').at(-1)

    for (const address of addressesOf({ ...params, editor: draftId, compose: draftId, record: draftId })) {
      await page.goto(`/app${address}`)
      await expectLoaded(page, address)
      await expectAccessible(page)
      await page.screenshot({ path: test.info().outputPath(`screen${address.replaceAll('/', '-')}.png`) })
      if (await page.getByRole('tab', { name: 'Feed' }).isVisible()) continue
      await page.getByRole('button', { name: /^(Back|Close)/ }).first().click()
      await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible()
    }
  })
}

test('opening the Feed loads at most 1.2 MB of script and no wasm', async ({ server, openApp }) => {
  const member = await server.member()
  await publishVibe(member)
  const page = await openApp(member)
  await expect(page.locator('video')).toBeVisible()
  const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name, encodedBodySize }) => ({ name, encodedBodySize })))
  const scriptBytes = sum(loaded.filter(({ name }) => name.endsWith('.js')).map((entry) => entry.encodedBodySize))
  console.log(`The Feed loads ${(scriptBytes / MB).toFixed(2)} MB of script.`)
  expect(scriptBytes).toBeGreaterThan(0)
  expect(scriptBytes).toBeLessThanOrEqual(1.2 * MB)
  expect(loaded.filter(({ name }) => name.endsWith('.wasm'))).toEqual([])
})
