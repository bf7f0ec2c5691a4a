import { chooseFiles } from './editor.js'
import { button, expect, openTab } from './fixtures.js'

export const messageField = (page) => page.getByRole('textbox', { name: 'Message', exact: true })

export const messagesIn = (page) => page.getByRole('log', { name: 'Messages' }).getByRole('article')

export const messageWith = (page, hasText) => messagesIn(page).filter({ hasText })

export const chatRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) })

export async function openChat (page, title) {
  await openTab(page, 'Chats')
  await chatRow(page, title).click()
  await expect(page.getByRole('heading', { name: title })).toBeVisible()
}

export async function write (page, text) {
  await messageField(page).fill(text)
  await button(page, 'Send').click()
}

/** `choice` is a row of the Attach menu, and `files` what Playwright's file chooser takes. */
export async function attach (page, choice, files) {
  await button(page, 'Attach').click()
  await chooseFiles(page, button(page, choice), files)
}

/** Presses the microphone and keeps it down until its timer has reached `seconds`. */
export async function holdMicrophone (page, seconds) {
  await button(page, 'Record a voice message').hover()
  await page.mouse.down()
  await page.waitForFunction((wanted) => document.querySelector('[role=timer]')?.textContent.split(':')[1] >= wanted, seconds)
}

export async function downloadFrom (page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()])
  return { name: download.suggestedFilename(), bytes: Buffer.concat(await (await download.createReadStream()).toArray()) }
}
