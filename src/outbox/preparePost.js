import { stretchesInUse, withExcerpt } from '@sotto/core/edit/excerpts'
import { frameOf } from '@sotto/core/edit/project'
import { resolve } from '@sotto/core/edit/resolve'
import { uploadKeysOf } from '@sotto/core/edit/sources'
import { assertWithin, UPLOAD_LIMITS } from '@sotto/core/limits'
import { sum } from '@sotto/core/numbers'
import { compressVideo } from '../device/compressVideo'
import { cutVideo } from '../device/cutVideo'
import { fileSize, writeFile } from '../device/files'
import { drawOverlayPng } from '../device/overlayImage'

const WORTH_CUTTING_MS = 5000

/** Where an entry keeps its own copy of an asset's file. A `prefix` names a file made from it, with the extension that iOS needs. */
export const copyPathOf = (asset, folder, prefix = '') => `${folder}/${prefix}${asset.file.split('/').at(-1)}`

export const assetsToUpload = (project) => uploadKeysOf(resolve(project)).flatMap((id) => project.assets[id] ?? [])

async function cutToUse (plan, asset, { folder, ...job }) {
  const source = copyPathOf(asset, folder)
  const stretches = stretchesInUse(plan.edit, asset.id)
  const unusedMs = asset.durationMs - sum(stretches.map(({ fromMs, toMs }) => toMs - fromMs))
  if (unusedMs < WORTH_CUTTING_MS) return

  for (const [index, stretch] of stretches.entries()) {
    const [id, path] = [`${asset.id}/${index}`, copyPathOf(asset, folder, `cut-${index}-`)]
    // The server reads more formats than the cutter does, so a source that can't be cut goes whole.
    const startMs = await cutVideo(source, path, { ...stretch, ...job }).catch(() => null)
    if (startMs === null) return
    plan.edit = withExcerpt(plan.edit, asset.id, { ...stretch, id, startMs })
    plan.sources.push({ id, path, kind: 'video' })
  }
}

async function drawOverlay (id, project, { folder }) {
  const path = `${folder}/${id}.png`
  await writeFile(path, await drawOverlayPng(project.overlays.find((overlay) => overlay.id === id), frameOf(project)))
  return { id, path, kind: 'image' }
}

async function withinLimit ({ id, path, kind }, job) {
  if (kind === 'video' && !job.signal.aborted && await fileSize(path) > UPLOAD_LIMITS.video.max) {
    await compressVideo(path, `${path}.mp4`, job)
    path += '.mp4'
  }
  const size = await fileSize(path)
  assertWithin(UPLOAD_LIMITS[kind], size)
  return { id, path, kind, size }
}

/** A project as the `edit` to send and the `files` to upload: long sources cut to what is used, and large ones compressed. */
export async function preparePost (project, job) {
  const assets = assetsToUpload(project)
  const sources = assets.map((asset) => ({ id: asset.id, path: copyPathOf(asset, job.folder), kind: asset.type }))
  const plan = { edit: resolve(project), sources }
  for (const asset of assets.filter(({ type }) => type === 'video')) await cutToUse(plan, asset, job)

  const files = []
  for (const id of uploadKeysOf(plan.edit)) {
    files.push(await withinLimit(sources.find((source) => source.id === id) ?? await drawOverlay(id, project, job), job))
  }
  return { edit: plan.edit, files }
}
