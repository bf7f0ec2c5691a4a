import { UPLOAD_KINDS } from '@sotto/core/chat'
import { assertWithin, UPLOAD_LIMITS } from '@sotto/core/limits'
import { atom } from 'jotai'
import { cacheMessage } from '../api/chatCache'
import { uploadFile } from '../api/media'
import { ask } from '../api/realtime'
import { fileSize, keepFile } from '../device/files'
import { store } from '../state'
import { newId } from '../utils/newId'
import { createOutbox } from './createOutbox'

/** How far each running upload has got, from 0 to 1, by its entry's id. */
export const uploadProgressAtom = atom({})

async function upload ({ id, attachment: { type, name }, ...entry }, { save, ...config }) {
  const { path } = entry
  const size = await fileSize(path)
  const onProgress = (sent) => store.set(uploadProgressAtom, (all) => ({ ...all, [id]: sent / (size || 1) }))
  return uploadFile({ ...config, path, name, kind: UPLOAD_KINDS[type], key: entry.key, onKey: (key) => save({ key }), onProgress })
    .finally(() => store.set(uploadProgressAtom, ({ [id]: ended, ...others }) => others))
}

async function deliver ({ id, conversationId, text, attachment }, key) {
  const { message } = await ask('message:send', { conversationId, clientId: id, text, attachment: attachment && { ...attachment, key } })
  cacheMessage(message)
}

async function send (entry, tools) {
  if (!entry.attachment) return deliver(entry)
  // If only the acknowledgement was lost, the upload is spent: asking after it would send the whole file again.
  const key = entry.isUploaded ? entry.key : await upload(entry, tools)
  await tools.save({ isUploaded: true })
  await deliver(entry, key).catch(async (error) => {
    if (error.status === 404) await tools.save({ isUploaded: false })
    throw error
  })
}

export const messageOutbox = createOutbox({ name: 'messages', send, laneOf: (entry) => entry.conversationId })

export const sendText = (conversationId, text) => messageOutbox.add({ id: newId(), conversationId, text })

/** `picked` is what a picker or the recorder gave, and `attachment` describes it as a Message would. */
export async function sendAttachment (conversationId, picked, attachment) {
  assertWithin(UPLOAD_LIMITS[UPLOAD_KINDS[attachment.type]], attachment.sizeBytes)
  const id = newId()
  const path = `${messageOutbox.folderOf(id)}/file${attachment.name.match(/\.\w{1,5}$/) ?? ''}`
  await keepFile(path, picked)
  await messageOutbox.add({ id, conversationId, attachment, path })
}
