import { UPLOAD_KINDS } from '@sotto/core/chat'
import { assertWithin, Refusal, UPLOAD_LIMITS } from '@sotto/core/limits'
import { atom } from 'jotai'
import { cacheMessage } from '../api/chatCache'
import { pickedPath, uploadFile } from '../api/media'
import { ask } from '../api/realtime'
import { compressVideo } from '../device/compressVideo'
import { fileSize, keepFile } from '../device/files'
import { store } from '../state'
import { newId } from '../utils/newId'
import { notifyFailure } from '../utils/notify'
import { createOutbox } from './createOutbox'

/** `{ step, share }` for each attachment being worked on, by its entry's id. `share` runs from 0 to 1. */
export const progressAtom = atom({})

const report = (id, step, share) => store.set(progressAtom, (all) => ({ ...all, [id]: { step, share } }))

async function readyFile ({ id, attachment, path, isCompressed }, { save, signal }) {
  if (attachment.type !== 'video') return path
  const smaller = `${messageOutbox.folderOf(id)}/compressed.mp4`
  if (!isCompressed) await compressVideo(path, smaller, { signal, onProgress: (share) => report(id, 'Compressing', share) })
  await save({ isCompressed: true })
  return smaller
}

async function upload (entry, tools) {
  const { id, key, attachment: { type, name } } = entry
  const { session, signal, save } = tools
  try {
    const path = await readyFile(entry, tools)
    const size = await fileSize(path)
    const listeners = { onKey: (given) => save({ key: given }), onProgress: (sent) => report(id, 'Sending', sent / (size || 1)) }
    return await uploadFile({ path, name, kind: UPLOAD_KINDS[type], key, session, signal, ...listeners })
  } finally {
    store.set(progressAtom, ({ [id]: ended, ...others }) => others)
  }
}

// If only the acknowledgement was lost, the upload is spent, and asking after it would send the whole file again.
async function uploadedAttachment (entry, tools) {
  const key = entry.isUploaded ? entry.key : await upload(entry, tools)
  await tools.save({ isUploaded: true })
  return { ...entry.attachment, key }
}

async function send (entry, tools) {
  const { id: clientId, conversationId, text } = entry
  const attachment = entry.attachment && await uploadedAttachment(entry, tools)
  if (tools.signal.aborted) return
  try {
    const { message } = await ask('message:send', { conversationId, clientId, text, attachment })
    cacheMessage(message)
  } catch (error) {
    if (error.status !== 404) throw error
    // What is missing may be an old upload that the server has since swept. Otherwise it is the chat.
    if (entry.isUploaded) return send({ ...entry, isUploaded: false }, tools)
    notifyFailure(new Refusal('A message wasn’t sent, because its chat is no longer available'))
  }
}

export const messageOutbox = createOutbox({ name: 'messages', send, laneOf: (entry) => entry.conversationId })

export const sendText = (conversationId, text) => messageOutbox.add({ id: newId(), conversationId, text })

/** `picked` is what a picker or the recorder gave, and `attachment` describes it. A video's size counts once it is compressed. */
export async function sendAttachment (conversationId, picked, attachment) {
  if (attachment.type !== 'video') assertWithin(UPLOAD_LIMITS[UPLOAD_KINDS[attachment.type]], attachment.sizeBytes)
  const id = newId()
  const path = pickedPath(messageOutbox.folderOf(id), attachment.name)
  await keepFile(path, picked)
  await messageOutbox.add({ id, conversationId, attachment, path })
}
