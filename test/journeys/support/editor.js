import { randomUUID } from 'node:crypto'
import { button, expect } from './fixtures.js'

/** At the zoom that the Editor opens with. */
export const PX_PER_SECOND = 60

const CARD_PITCH = 58
const DRAG_STEPS = 6
const REST_MS = 120
const MIME_TYPES = { mp4: 'video/mp4', webm: 'video/webm', jpg: 'image/jpeg', png: 'image/png' }

export const asFile = (name, buffer) => ({ name, buffer, mimeType: MIME_TYPES[name.split('.').at(-1)] ?? 'application/octet-stream' })

export const timeline = (page) => page.getByRole('region', { name: 'Timeline' })

/** Counting from 1. Only clips near the playhead are drawn. */
export const clip = (page, number) => timeline(page).getByRole('button', { name: new RegExp(`^Clip ${number}:`) })

/** By how its label begins, such as 'Music', 'Voiceover: Take 2' or 'Text: Hello'. */
export const laneItem = (page, start) => timeline(page).getByRole('button', { name: new RegExp(`^${start}.*, from `) })

export const tool = (page, name) => button(page.getByRole('toolbar', { name: 'Tools' }), name)

/** What each drawn clip's label says after its number, such as 'red.mp4, 2 s'. */
export const clipLabels = (page) =>
  clip(page, '\\d+').evaluateAll((clips) => clips.map((element) => element.ariaLabel.replace(/^Clip \d+: /, '')))

export const expectClips = (page, labels) => expect.poll(() => clipLabels(page)).toEqual(labels)

/** `[start, end]` of a lane's item, in seconds. */
export const secondsOf = async (item) => (await item.getAttribute('aria-label')).match(/from (\S+) s to (\S+) s$/).slice(1).map(Number)

export const ruler = (page) => page.getByRole('slider', { name: 'Playhead' })

export const playheadMs = async (page) => Number(await ruler(page).getAttribute('aria-valuenow'))

export async function openNewVibe (page) {
  await page.goto(`/app/editor/${randomUUID()}`)
  await expect(page.getByRole('heading', { name: 'Add your first clip' })).toBeVisible()
}

export async function chooseFiles (page, opener, files) {
  const chooser = page.waitForEvent('filechooser')
  await opener.click()
  await (await chooser).setFiles(files)
}

export async function deselect (page) {
  if (await button(page, 'Deselect').isVisible()) await button(page, 'Deselect').click()
}

/** Shows the Library, Vibes and Camera tiles. */
export async function openSources (page) {
  await expect(button(page, 'Library').or(timeline(page))).toBeVisible()
  await deselect(page)
  if (await timeline(page).isVisible()) await tool(page, 'Add').click()
}

/** Adds paths or `asFile`s at the end, and waits until they are in. The playhead is then at the first of them. */
export async function addFromLibrary (page, files) {
  await openSources(page)
  const lengthShown = async () => (await page.getByRole('timer').allTextContents()).join().split('/')[1]
  const before = await lengthShown()
  await chooseFiles(page, button(page, 'Library'), files)
  await expect.poll(lengthShown).not.toBe(before)
}

/** Adds the newest remixable Vibe of a member. */
export async function addVibe (page, { handle }) {
  await openSources(page)
  await button(page, 'Vibes').click()
  await page.getByRole('button', { name: `Vibe by @${handle}` }).first().click()
}

export const savedProject = (page) => page.evaluate(() => {
  const key = Object.keys(localStorage).find((name) => name.endsWith(`/drafts/${location.pathname.split('/').at(-1)}`))
  return JSON.parse(localStorage[key]).project
})

/** The paths of all drafts' files on the device. */
export const keptFiles = (page) => page.evaluate(async () => {
  const resultOf = (request) => new Promise((resolve) => { request.onsuccess = () => resolve(request.result) })
  const database = await resultOf(indexedDB.open('sotto-files'))
  return (await resultOf(database.transaction('files').objectStore('files').getAllKeys())).filter((path) => path.includes('/drafts/'))
})

export async function seekTo (page, seconds) {
  const frames = Math.round(seconds * 30)
  const keys = ['Home', ...Array(Math.floor(frames / 30)).fill('Shift+ArrowRight'), ...Array(frames % 30).fill('ArrowRight')]
  for (const key of keys) await page.keyboard.press(key)
}

const mouseOf = ({ mouse }) => ({
  down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up()
})

/** Real fingers, one for each point given, on a page opened with `hasTouch`. The mouse otherwise. */
export async function pointerOf (page) {
  if (!await page.evaluate(() => navigator.maxTouchPoints)) return mouseOf(page)
  const devtools = await page.context().newCDPSession(page)
  const send = (type) => (...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  return { down: send('touchStart'), move: send('touchMove'), up: send('touchEnd') }
}

/** The middle of the part of something that is on screen, once it has stopped moving. */
export async function centreOf (target) {
  await (await target.elementHandle()).waitForElementState('stable')
  await target.evaluate((element) => element.scrollIntoView({ block: 'nearest' }))
  const [box, frame] = [await target.boundingBox(), await timeline(target.page()).boundingBox()]
  const [left, right] = [Math.max(box.x, frame.x), Math.min(box.x + box.width, frame.x + frame.width)]
  expect(right, 'It must be on screen: move the playhead near it first').toBeGreaterThan(left)
  return { x: Math.round((left + right) / 2), y: Math.round(box.y + box.height / 2) }
}

/** Drags by `x` and `y`. `afterDown` and `beforeUp` are awaited with the pointer held. */
export async function drag (target, { x = 0, y = 0, afterDown, beforeUp }) {
  const [pointer, from] = [await pointerOf(target.page()), await centreOf(target)]
  await pointer.down(from)
  await afterDown?.()
  for (let step = 1; step <= DRAG_STEPS; step++) {
    await pointer.move({ x: from.x + x * step / DRAG_STEPS, y: from.y + y * step / DRAG_STEPS })
  }
  await beforeUp?.()
  // A finger that lifts at speed flings, and the browser spends the next tap on stopping that.
  await target.page().waitForTimeout(REST_MS)
  await pointer.up()
}

/** Selects a clip or a lane's item. */
export async function select (item) {
  if (await item.getAttribute('aria-pressed') === 'true') return
  const [pointer, point] = [await pointerOf(item.page()), await centreOf(item)]
  await pointer.down(point)
  await pointer.up()
  await expect(item).toHaveAttribute('aria-pressed', 'true')
}

/** Drags an item's 'Start' or 'End' handle, which must be on screen. */
export async function trim (item, edge, seconds, steps) {
  await select(item)
  await drag(item.page().getByLabel(`${edge} handle`), { x: seconds * PX_PER_SECOND, ...steps })
}

export async function moveItem (item, seconds) {
  await select(item)
  await drag(item, { x: seconds * PX_PER_SECOND })
}

/** Holds a clip, which must be on screen, and drags it to another place. Both count from 1. */
export async function reorder (page, from, to) {
  const expectPlace = (place) => () => expect(timeline(page).getByRole('status')).toContainText(`Place ${place} of`)
  await drag(clip(page, from), { x: (to - from) * CARD_PITCH, afterDown: expectPlace(from), beforeUp: expectPlace(to) })
}
