import { assertWithin, UPLOAD_LIMITS, MB } from '@sotto/core/limits'
import { encode } from 'js-base64'
import { fileSize, keepFile, partToSend, removeFolder } from '../device/files'
import { sessionAtom, store } from '../state'
import { newId } from '../utils/newId'
import { apiUrl, authHeaders, http } from './client'

const PART_BYTES = 2 * MB
const PART_TIMEOUT_MS = 180_000
const TUS = { 'Tus-Resumable': '1.0.0' }

export const mediaUrl = (key) => `${apiUrl()}/media/${key}`

/** A source for expo-image, expo-video or expo-audio. Browsers send the media cookie in place of a header. */
export const mediaSource = (key) => ({ uri: mediaUrl(key), ...(process.env.EXPO_OS !== 'web' && { headers: authHeaders() }) })

async function offsetOf (key, config) {
  try {
    return Number((await http.head(`/media/${key}`, { ...config, headers: TUS })).headers['upload-offset'])
  } catch (error) {
    if (error.status === 404) return null
    throw error
  }
}

async function createUpload ({ kind, name = 'upload', size }, config) {
  const headers = { ...TUS, 'Upload-Length': size, 'Upload-Metadata': `kind ${encode(kind)},name ${encode(name)}` }
  return (await http.post('/media', undefined, { ...config, headers })).data.key
}

/**
 * Uploads a kept file in parts and gives its key. Given the `key` that an earlier try reported through
 * `onKey`, it resumes from what the server has. `onProgress` gets the bytes sent so far.
 */
export async function uploadFile ({ path, kind, name, key, onKey, onProgress, ...config }) {
  const size = await fileSize(path)
  assertWithin(UPLOAD_LIMITS[kind], size)

  let offset = key ? await offsetOf(key, config) : null
  if (offset === null) {
    key = await createUpload({ kind, name, size }, config)
    offset = 0
    await onKey?.(key)
  }
  while (offset < size) {
    const start = offset
    onProgress?.(start)
    const { headers } = await http.patch(`/media/${key}`, await partToSend(path, start, Math.min(size, start + PART_BYTES)), {
      ...config,
      timeout: PART_TIMEOUT_MS,
      headers: { ...TUS, 'Upload-Offset': start, 'Content-Type': 'application/offset+octet-stream' },
      onUploadProgress: ({ loaded }) => onProgress?.(start + loaded)
    })
    offset = Number(headers['upload-offset'])
  }
  onProgress?.(size)
  return key
}

export const discardUpload = (key) => http.delete(`/media/${key}`)

/** Where to keep a picked file in a folder. The phone's video tools go by its extension. */
export const pickedPath = (folder, name) => `${folder}/file${name?.match(/\.\w{1,5}$/) ?? ''}`

/** Uploads what a picker gave while the user waits, keeping nothing. `prepare(path, folder)` gives the file to send in its place. */
export async function uploadPicked (picked, { prepare = (path) => path, ...options }) {
  const folder = `${store.get(sessionAtom).userId}/staging/${newId()}`
  const path = pickedPath(folder, picked.fileName)
  try {
    await keepFile(path, picked)
    return await uploadFile({ path: await prepare(path, folder), ...options })
  } finally {
    await removeFolder(folder)
  }
}
