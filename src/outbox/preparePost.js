import { frameOf } from '@sotto/core/edit/project'
import { resolve } from '@sotto/core/edit/resolve'
import { uploadKeysOf } from '@sotto/core/edit/sources'
import { assertWithin, UPLOAD_LIMITS } from '@sotto/core/limits'
import { fileSize, writeFile } from '../device/files'
import { drawOverlayPng } from '../device/overlayImage'

/** Where an entry keeps its own copy of an asset's file. */
export const copyPathOf = (asset, folder) => `${folder}/${asset.file.split('/').at(-1)}`

async function fileFor (id, project, folder) {
  const asset = project.assets[id]
  if (asset) return { id, kind: asset.type, path: copyPathOf(asset, folder) }
  const path = `${folder}/${id}.png`
  await writeFile(path, await drawOverlayPng(project.overlays.find((overlay) => overlay.id === id), frameOf(project)))
  return { id, kind: 'image', path }
}

/** A project as the `edit` to send and the `files` to upload for it, all within their size limits. */
export async function preparePost (project, folder) {
  const edit = resolve(project)
  const files = []
  for (const id of uploadKeysOf(edit)) {
    const file = await fileFor(id, project, folder)
    const size = await fileSize(file.path)
    assertWithin(UPLOAD_LIMITS[file.kind], size)
    files.push({ ...file, size })
  }
  return { edit, files }
}
