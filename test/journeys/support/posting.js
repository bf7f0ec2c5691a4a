import { randomUUID } from 'node:crypto'
import { download, publishPost, settled, upload } from '../../../dev/apiClient.js'
import { hexOf, makeClip } from '../../helpers/footage.js'
import { chooseFiles } from './editor.js'
import { button, expect } from './fixtures.js'

export const progressCard = (page) => page.getByRole('group', { name: 'Post on its way' })

export const openPost = (page, post) => page.goto(`/app/post/${post.id}`)

/** Fills in the open composer and taps Post. `audience` and `topics` are as the screen names them. */
export async function fillAndPost (page, { caption, audience, topics = [], allowRemix } = {}) {
  if (caption) await page.getByLabel('Caption').fill(caption)
  if (audience) await page.getByRole('radio', { name: audience, exact: true }).click()
  for (const name of topics) await page.getByRole('checkbox', { name }).click()
  if (allowRemix) await page.getByRole('switch', { name: 'Allow remix' }).check()
  await button(page, 'Post').click()
}

const isSubmission = (response) => response.url().endsWith('/posts') && response.request().method() === 'POST'

/** From the open composer to the Feed with the post published. Gives the `post` and its file's `bytes`. */
export async function publishFromComposer (page, member, details) {
  const [response] = await Promise.all([page.waitForResponse(isSubmission, { timeout: 0 }), fillAndPost(page, details)])
  const post = await settled(member, await response.json())
  expect(post).toMatchObject({ status: 'published', failure: null })
  await expect(progressCard(page)).toBeHidden()
  return { post, bytes: await download(member, post.mediaKey) }
}

/** The same, from the Editor. */
export async function publishFromEditor (page, member, details) {
  await button(page, 'Next').click()
  return publishFromComposer(page, member, details)
}

/** Publishes a short Vibe of one colour through the API. */
export async function publishVibe (member, { color, hz, ...fields } = {}) {
  const mediaKey = await upload(member, await makeClip({ color, hz }))
  return publishPost(member, { project: { clips: [{ mediaKey, inMs: 0, outMs: 1000 }] }, ...fields })
}

function showScenes (scenes) {
  const isInstalled = Boolean(window.scenes)
  window.scenes = scenes
  if (isInstalled) return
  const { mediaDevices } = navigator
  const open = mediaDevices.getUserMedia.bind(mediaDevices)
  mediaDevices.getUserMedia = async (wanted) => {
    if (!wanted.video?.deviceId) return open(wanted)
    const cameras = (await mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput')
    const index = cameras.findIndex(({ deviceId }) => deviceId === wanted.video.deviceId.exact)
    const context = Object.assign(document.createElement('canvas'), { width: 90, height: 160 }).getContext('2d', { alpha: false })
    setInterval(() => Object.assign(context, { fillStyle: window.scenes[index] }).fillRect(0, 0, 90, 160), 30)
    return context.canvas.captureStream(30)
  }
}

/** Makes each fake camera show one colour, in silence. Chromium's own never change, and its second records as black. */
export const pointCamerasAt = (page, ...colors) => page.evaluate(showScenes, colors.map(hexOf))

/** A tile of the Camera's clip strip, counting from 1. */
export const stripClip = (page, number) => button(page, `Delete clip ${number}`)

const meterSeconds = async (page) => Number((await page.getByRole('timer').textContent()).match(/:(\d+)/)[1])

/** Waits until a running recording has gone on for at least a second. */
export async function letRecordingRun (page) {
  await expect(button(page, 'Stop recording')).toBeVisible()
  const before = await meterSeconds(page)
  await expect.poll(() => meterSeconds(page), { intervals: [100] }).toBeGreaterThan(before + 1)
}

/** Records hands-free in the open Camera. */
export async function recordClip (page) {
  await button(page, 'Record').click()
  await letRecordingRun(page)
  await button(page, 'Stop recording').click()
  await expect(button(page, 'Record')).toBeEnabled()
}

/** Makes a draft of library files without opening the Editor, and gives its id. */
export async function draftOf (page, files) {
  const draftId = randomUUID()
  await page.goto(`/app/record/${draftId}`)
  await chooseFiles(page, button(page, 'Library'), files)
  await expect(stripClip(page, files.length)).toBeVisible()
  return draftId
}
