import assert from 'node:assert/strict'
import { after } from 'node:test'
import { download, ok, publishPost, settled, submitPost, upload } from '../../../dev/apiClient.js'
import { colorDistance } from '../../../test/helpers/decode.js'
import { startTestServer } from '../../../test/helpers/server.js'

export const server = await startTestServer()
after(server.stop)

export const author = await server.member()

const uploading = (kind) => async (bytes) => upload(author, await bytes, { kind })

export const [video, image, audio] = ['video', 'image', 'audio'].map(uploading)

export const clipOf = (mediaKey, outMs = 100, changes) => ({ mediaKey, inMs: 0, outMs, ...changes })

/** Publishes an edit, and gives the post with its file's `bytes` and its `thumbnail`. */
export async function published (project, kind = 'vibe') {
  const post = await publishPost(author, { kind, project, allowRemix: true })
  return { ...post, bytes: await download(author, post.mediaKey), thumbnail: await download(author, post.thumbKey) }
}

export async function failed (project, kind = 'vibe') {
  const post = await settled(author, await ok(submitPost(author, { kind, project })))
  assert.equal(post.status, 'failed')
  return post
}

export function assertNear (actual, expected, tolerance, what = 'The value') {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${what} is ${actual}, not within ${tolerance} of ${expected}`)
}

export function assertColor (actual, expected, what = 'The colour', tolerance = 4) {
  assert.ok(colorDistance(actual, expected) <= tolerance, `${what} is ${actual}, not ${expected}`)
}
