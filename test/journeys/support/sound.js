import { chooseFiles, deselect, tool } from './editor.js'
import { button, expect } from './fixtures.js'

async function openTool (page, name) {
  await deselect(page)
  await tool(page, name).click()
}

/** Makes a library track the music of an edit that has none. */
export async function addMusic (page, title = 'Roller Rink') {
  await openTool(page, 'Music')
  await button(page, `Use ${title}`).click()
  await expect(page.getByRole('heading', { name: title })).toBeVisible()
  await button(page, 'Done').click()
}

/** From the list of music. `way` is 'Audio file' or 'Sound of a video'. */
export async function pickOwnSound (page, way, file) {
  await page.getByRole('radio', { name: 'Yours' }).click()
  await chooseFiles(page, button(page, way), [file])
}

/** Records from the playhead until the next take or the Vibe's end stops it. */
export async function recordTake (page) {
  await openTool(page, 'Voiceover')
  await button(page, 'Record').click()
  await expect(button(page, 'Play take')).toBeVisible()
  await button(page, 'Done').click()
}
