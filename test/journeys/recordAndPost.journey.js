import { writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { launchOptions } from '../helpers/chromium.js'
import { colorDistance, colorName, decodePicture, decodeSound } from '../helpers/decode.js'
import { makeTone } from '../helpers/footage.js'
import { befriend, statusOf } from '../helpers/social.js'
import { deselect, reorder, seekTo, tool } from './support/editor.js'
import { button, expect, openTab, test } from './support/fixtures.js'
import { letRecordingRun, openPost, pointCamerasAt, progressCard, publishFromEditor, stripClip } from './support/posting.js'
import { addMusic, recordTake } from './support/sound.js'

const VOICE_HZ = 3300
const microphoneWav = path.join(tmpdir(), `sotto-voice-${VOICE_HZ}.wav`)

test.use({ launchOptions: launchOptions({ microphoneWav }) })
test.beforeAll(async () => writeFile(microphoneWav, await makeTone({ hz: VOICE_HZ })))

async function holdToRecord (page, color) {
  await pointCamerasAt(page, color)
  await expect(button(page, 'Record')).toBeEnabled()
  await button(page, 'Record').hover()
  await page.mouse.down()
  await letRecordingRun(page)
  await page.mouse.up()
}

const pixelsNear = ({ data }, color) =>
  Array.from({ length: data.length / 3 }, (_, index) => [...data.subarray(3 * index, 3 * index + 3)])
    .filter((pixel) => colorDistance(pixel, color) < 50).length

test('acceptance check 3: three recorded clips are edited and posted for friends alone', async ({ server, openApp }) => {
  const [ana, friend, stranger] = [await server.member('Ana'), await server.member('Ben'), await server.member('Cy')]
  await befriend(ana, friend)
  const page = await openApp(ana)
  await pointCamerasAt(page, 'green')
  await openTab(page, 'Camera')
  for (const color of ['green', 'blue', 'cyan']) await holdToRecord(page, color)
  await expect(stripClip(page, 3)).toBeVisible()
  await button(page, 'Next').click()

  await reorder(page, 1, 2)
  await deselect(page)
  await seekTo(page, 0)
  await tool(page, 'Text').click()
  await page.getByLabel('Your text').fill('HELLO')
  await button(page, 'Done').click()
  await deselect(page)
  await tool(page, 'Stickers').click()
  await button(page, 'Heart').click()
  await addMusic(page)
  await seekTo(page, 1.5)
  await recordTake(page)

  const [{ post, bytes }] = await Promise.all([
    publishFromEditor(page, ana, { audience: 'Friends' }),
    progressCard(page).getByText('Processing').waitFor({ timeout: 0 })
  ])
  await expect(page.getByRole('article').getByRole('button', { name: 'Pause' })).toBeVisible()

  const [{ frames }, sound] = await Promise.all([decodePicture(bytes, { width: 180, height: 320 }), decodeSound(bytes)])
  expect([...new Set(frames.map((frame) => colorName(frame.colorAt(0.05, 0.05))))]).toEqual(['blue', 'green', 'cyan'])
  expect(pixelsNear(frames[10], 'white'), 'the text').toBeGreaterThan(20)
  expect(pixelsNear(frames[10], 'red'), 'the sticker').toBeGreaterThan(200)
  expect(sound.rmsDb(0, 1200), 'the music').toBeGreaterThan(-45)
  expect(sound.toneDb(VOICE_HZ, 2000, 2500) - sound.toneDb(VOICE_HZ, 500, 1000), 'the voice').toBeGreaterThan(15)

  const reads = [`/posts/${post.id}`, `/media/${post.mediaKey}`, `/media/${post.thumbKey}`]
  expect(await Promise.all(reads.map((url) => statusOf(friend.get(url))))).toEqual([200, 200, 200])
  expect(await Promise.all(reads.map((url) => statusOf(stranger.get(url))))).toEqual([404, 404, 404])
  await page.close()
  const strangersPage = await openApp(stranger)
  await openPost(strangersPage, post)
  await expect(strangersPage.getByText('This isn’t available')).toBeVisible()
})
