import { Refusal } from '@sotto/core/limits'
import { atom } from 'jotai'
import { discardUpload } from '../api/media'
import { deletePost } from '../api/posts'
import { copyFile, removeFolder } from '../device/files'
import { readDraft, saveDraft } from '../drafts/store'
import { store } from '../state'
import { newId } from '../utils/newId'
import { createOutbox } from './createOutbox'
import { assetsToUpload, copyPathOf } from './preparePost'
import { sendPost } from './sendPost'
import { watchRenders } from './watchRenders'

/** `{ stage, done }` by entry id. The stage is 'preparing', 'uploading' or 'processing', and `done` runs from 0 to 1. */
export const postProgressAtom = atom({})

const reporterFor = (id) => (stage, done) => store.set(postProgressAtom, (all) => ({ ...all, [id]: { stage, done } }))

/** An entry is `{ id, draftId, project, details }`. It stays, with its `postId`, until the render is published. */
export const postOutbox = createOutbox({
  name: 'posts',
  send: (entry, job) => sendPost(entry, { ...job, folder: postOutbox.folderOf(entry.id), report: reporterFor(entry.id) })
})

watchRenders(postOutbox, reporterFor)

/** The entry takes its own copy of the project and its files, so the draft may change or go. */
export async function queuePost ({ id: draftId, project }, details) {
  const id = newId()
  const folder = postOutbox.folderOf(id)
  try {
    for (const asset of assetsToUpload(project)) await copyFile(asset.file, copyPathOf(asset, folder))
    await postOutbox.add({ id, draftId, project, details, keys: {} })
  } catch (error) {
    await removeFolder(folder)
    throw error
  }
}

/** Gives up on posting. The draft stays. */
export async function discardPost (id) {
  const entry = store.get(postOutbox.entriesAtom).find((candidate) => candidate.id === id)
  if (!entry || (entry.isUploaded && entry.status === 'waiting')) throw new Refusal('That post has just gone out. Delete it from its menu.')
  if (entry.postId) await deletePost(entry.postId)
  await postOutbox.remove(id)
  // Offline these fail, and the server clears unused uploads by itself.
  if (!entry.postId) Promise.allSettled(Object.values(entry.keys).map(discardUpload))
}

/** Gives up on posting so that the draft can be edited, and brings the draft back if it was deleted. */
export async function reopenPost ({ id, draftId, project, details }) {
  if (!await readDraft(draftId)) {
    for (const asset of assetsToUpload(project)) await copyFile(copyPathOf(asset, postOutbox.folderOf(id)), asset.file)
    await saveDraft(draftId, { project, details })
  }
  await discardPost(id)
}
