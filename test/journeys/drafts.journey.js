import { decodeImage } from '../helpers/decode.js'
import { makeClip, makePhoto } from '../helpers/footage.js'
import {
  addFromLibrary, asFile, chooseFiles, clip, expectClips, keptFiles, openNewVibe, openSources, savedProject, select, tool
} from './support/editor.js'
import { button, expect, test } from './support/fixtures.js'
import { publishFromEditor, stripClip } from './support/posting.js'

const photoFile = async (color) => asFile(`${color}.jpg`, await makePhoto({ color }))

/** Fills what is left of the storage that holds the edits. */
const fillStorage = (page) => page.evaluate(() => {
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size)
    } catch {}
  }
})

test('a draft survives a reload and a full disk, keeps only the files it needs, and goes when deleted', async ({ server, openApp }) => {
  const page = await openApp(await server.member())
  const expectFiles = (count) => expect.poll(() => keptFiles(page)).toHaveLength(count)
  await openNewVibe(page)
  await addFromLibrary(page, [asFile('red.mp4', await makeClip())])

  await test.step('what the Camera adds is one undo step, and its file goes with that step', async () => {
    await openSources(page)
    await button(page, 'Camera').click()
    await chooseFiles(page, button(page, 'Library'), [await photoFile('green')])
    await expect(stripClip(page, 2)).toBeVisible()
    await page.goBack()
    await expectClips(page, ['red.mp4, 1 s', 'green.jpg, 3 s'])
    await button(page, 'Undo').click()
    await expectClips(page, ['red.mp4, 1 s'])
    await expectFiles(2)
    await select(clip(page, 1))
    await tool(page, 'Duplicate').click()
    await expectFiles(1)
  })

  await test.step('a failed save is shown, holds back Next and Close, and loses nothing', async () => {
    const warning = page.getByText('Your latest edits aren’t saved. This device is out of space.')
    await fillStorage(page)
    await tool(page, 'Duplicate').click()
    await expect(warning).toBeVisible()
    await expect(button(page, 'Next')).toBeDisabled()
    await button(page, 'Close the Editor').click()
    await button(page, 'Cancel').click()
    await page.evaluate(() => localStorage.removeItem('filler'))
    await button(page, 'Save').click()
    await expect(warning).toBeHidden()
  })

  const project = await savedProject(page)
  await addFromLibrary(page, [await photoFile('blue')])
  await button(page, 'Undo').click()
  await page.reload()
  await expectClips(page, Array(3).fill('red.mp4, 1 s'))
  await expect(clip(page, 1).locator('img').first()).toBeAttached()
  expect(await savedProject(page)).toEqual(project)
  await expectFiles(1)

  await page.goto('/app/drafts')
  await expect(page.getByText(/0:03 · 3 clips · \d+ KB/)).toBeVisible()
  await button(page, 'Options for Vibe').click()
  await button(page, 'Delete draft').click()
  await button(page, 'Delete').click()
  await expect(page.getByRole('heading', { name: 'No drafts yet' })).toBeVisible()
  await expectFiles(0)
})

test('a photo post goes through the Editor in its own shape, and can be posted again from Drafts', async ({ server, openApp }) => {
  const me = await server.member()
  const page = await openApp(me)
  await page.goto('/app/drafts')
  await chooseFiles(page, button(page, 'New photo post'), [await photoFile('red')])
  await expect(tool(page, 'Text')).toBeVisible()
  await expect(tool(page, 'Music').or(button(page, 'Play'))).toBeHidden()
  const first = await publishFromEditor(page, me)
  expect(first.post).toMatchObject({ kind: 'photo', width: 300, height: 400 })

  await page.goto('/app/drafts')
  await page.getByRole('button', { name: /^Photo post.*Posted/ }).click()
  await tool(page, 'Filters').click()
  await page.getByRole('radio', { name: 'Mono' }).click()
  const second = await publishFromEditor(page, me)
  const color = (await decodeImage(second.bytes)).colorAt(0.5, 0.5)
  expect(second.post.id).not.toBe(first.post.id)
  expect(Math.max(...color) - Math.min(...color)).toBeLessThan(4)
})
