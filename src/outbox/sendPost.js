import { mapUploadKeys } from '@sotto/core/edit/sources'
import { sum } from '@sotto/core/numbers'
import { uploadFile } from '../api/media'
import { createPost, postQuery, retryPost } from '../api/posts'
import { queryClient } from '../api/queryClient'
import { preparePost } from './preparePost'

async function uploadAll ({ files, keys }, { save, report, config }) {
  const total = sum(files.map((file) => file.size))
  let done = 0
  for (const { id, path, kind, size } of files) {
    function onKey (key) {
      keys = { ...keys, [id]: key }
      return save({ keys })
    }
    await uploadFile({ ...config, path, kind, key: keys[id], onKey, onProgress: (sent) => report('uploading', (done + sent) / total) })
    done += size
  }
  return { keys, isUploaded: true }
}

async function submit ({ id, project, details, edit, keys, postId }, { save, config }) {
  const fields = { ...details, clientId: id, kind: project.kind, project: mapUploadKeys(edit, (fileId) => keys[fileId]) }
  const post = await createPost(fields, config).catch(async (error) => {
    // After a lost answer the uploads may belong to the post, and must not go again. After a refusal they may have expired.
    if ([404, 409].includes(error.status)) await save({ isUploaded: false })
    throw error
  })
  return postId && post.status === 'failed' ? retryPost(postId, config) : post
}

/** Takes an entry from wherever its last try ended to a post that the server is rendering. */
export async function sendPost (entry, { folder, report, save, ...config }) {
  const job = { save, report, config }
  function advance (changes) {
    entry = { ...entry, ...changes }
    return save(changes)
  }
  if (!entry.edit) {
    await advance(await preparePost(entry.project, { folder, signal: config.signal, onProgress: (done) => report('preparing', done) }))
  }
  if (!entry.isUploaded) await advance(await uploadAll(entry, job))
  const post = await submit(entry, job)
  await save({ status: 'sent', postId: post.id })
  queryClient.invalidateQueries({ queryKey: postQuery(post.id).queryKey })
}
