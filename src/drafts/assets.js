import { assertWithin, UPLOAD_LIMITS } from '@sotto/core/limits'
import { api, route } from '../api/client'
import { mediaSource } from '../api/media'
import { downloadFile, fileSize, fileUri, hasFile, keepFile, listFolder, removeFile } from '../device/files'
import { frameUri, photoStillUri } from '../device/videoFrames'
import { newId } from '../utils/newId'
import { draftPath } from './store'

const downloads = new Map()

// Files that no edit has used yet. One may be about to, so they are spared until the app's next start.
const newcomers = new Set()

const mediaFolder = (draftId) => `${draftPath(draftId)}/media`

// Players on iOS tell a file's format by its extension.
const extensionOf = ({ uri, fileName }) => (uri?.match(/\.\w{2,5}$/) ?? fileName?.match(/\.\w{2,5}$/))?.[0].toLowerCase() ?? ''

/** Where in the device's store an asset's file is, or will be once it is downloaded. */
const placeOf = (draftId, asset) => asset.file ?? `${mediaFolder(draftId)}/${asset.id}.${asset.origin === 'post' ? 'mp4' : 'm4a'}`

const stillOf = (uri, type, ms) => type === 'image' ? photoStillUri(uri) : frameUri(uri, ms)

async function describe (path) {
  const { probeFile } = await import('./probe')
  const facts = await probeFile(path)
  // A video over its limit is compressed when it is posted.
  if (facts.type !== 'video') assertWithin(UPLOAD_LIMITS[facts.type], await fileSize(path))
  const canPreview = facts.type === 'audio' || await stillOf(await fileUri(path), facts.type, 0).then(Boolean, () => false)
  return { ...facts, canPreview }
}

/** Copies what a picker, camera or recorder gave into the draft, and gives its asset. A refused file leaves nothing behind. */
export async function importAsset (draftId, picked) {
  const id = newId()
  const file = `${mediaFolder(draftId)}/${id}${extensionOf(picked)}`
  newcomers.add(file)
  try {
    await keepFile(file, picked)
    return { id, origin: 'device', name: picked.fileName ?? 'Recording', file, ...await describe(file) }
  } catch (error) {
    await removeFile(file)
    throw error
  }
}

export const assetOfPost = ({ id, author: { handle }, mediaKey, durationSec, width, height, hasMusic }) => ({
  id,
  origin: 'post',
  type: 'video',
  name: `@${handle}`,
  handle,
  mediaKey,
  durationMs: durationSec * 1000,
  width,
  height,
  hasAudio: true,
  hasMusic,
  canPreview: true
})

async function download (path, mediaKey) {
  if (await hasFile(path)) return
  newcomers.add(path)
  await downloadFile(path, mediaSource(mediaKey)).catch(async (error) => {
    // The downloader gives no reason fit to show. If the server is the reason, this throws one.
    await api.get(route`/media/${mediaKey}`, { headers: { Range: 'bytes=0-0' } })
    throw error
  })
}

/** The path of an asset's kept file. A post's or a track's file is downloaded into the draft once. */
export async function assetPath (draftId, asset) {
  const path = placeOf(draftId, asset)
  if (asset.origin !== 'device' && !downloads.has(path)) {
    downloads.set(path, download(path, asset.mediaKey).finally(() => downloads.delete(path)))
  }
  await downloads.get(path)
  return path
}

/** A local address that any player can open with no header. */
export const assetUri = async (draftId, asset) => fileUri(await assetPath(draftId, asset))

/** A small picture of a video at a time, or of a photo. */
export const stillUri = async (draftId, asset, ms) => stillOf(await assetUri(draftId, asset), asset.type, ms)

export const dropAssetFile = (draftId, asset) => removeFile(placeOf(draftId, asset))

/** Deletes the draft's files, except those of `neededAssets()`. That is asked last, since an edit can come at any time. */
export async function sweepFiles (draftId, neededAssets) {
  const paths = await listFolder(mediaFolder(draftId))
  const needed = new Set(neededAssets().map((asset) => placeOf(draftId, asset)))
  needed.forEach((path) => newcomers.delete(path))
  // By prefix, to spare a download's unfinished file too.
  const spared = [...needed, ...newcomers]
  await Promise.all(paths.filter((path) => !spared.some((start) => path.startsWith(start))).map((path) => removeFile(path)))
}
