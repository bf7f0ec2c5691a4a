import { button, expect } from './fixtures.js'

export async function enterIdentity (page, handle, name) {
  await page.getByLabel('Handle').fill(handle)
  await page.getByLabel('Name').fill(name)
  await button(page, 'Continue').click()
}

export async function readPhrase (page) {
  const items = page.getByRole('list', { name: 'Recovery phrase' }).getByRole('listitem')
  await expect(items).toHaveCount(12)
  return (await items.allTextContents()).map((text) => text.replace(/\d/g, ''))
}

export async function enterCheckWords (page, third, ninth) {
  await page.getByLabel('Word 3').fill(third)
  await page.getByLabel('Word 9').fill(ninth)
}

/** From the first screen to the Feed. Gives the phrase. */
export async function onboard (page, handle, name) {
  await button(page, 'Create an identity').click()
  await enterIdentity(page, handle, name)
  const words = await readPhrase(page)
  await button(page, 'I’ve written it down').click()
  await enterCheckWords(page, words[2], words[8])
  await button(page, 'Confirm').click()
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible()
  return words.join(' ')
}
