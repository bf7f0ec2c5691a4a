import { download, publishPost, settled, upload } from '../../../dev/apiClient.js'
import { makeClip } from '../../helpers/footage.js'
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
