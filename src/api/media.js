import { assertWithin, UPLOAD_LIMITS, MB } from '@sotto/core/limits'
import { encode } from 'js-base64'
import { fileSize, keepFile, readPart, removeFile } from '../device/files'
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
    const { headers } = await http.patch(`/media/${key}`, await readPart(path, start, Math.min(size, start + PART_BYTES)), {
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

/** Uploads what a picker gave while the user waits, keeping nothing. */
export async function uploadPicked (picked, options) {
  const path = `staging/${newId()}`
  await keepFile(path, picked)
  return uploadFile({ path, ...options }).finally(() => removeFile(path))
}
