import { addClip } from '@sotto/core/edit/operations/addClip'
import { changeItem, emptyProject, withAsset } from '@sotto/core/edit/project'
import { randomUUID } from 'node:crypto'
import { decodeImage } from '../../helpers/decode.js'
import { makeNumberedClip } from '../../helpers/numberedClip.js'
import { expect } from './fixtures.js'

/** An asset for `projectOf`. `facts` are what the app would have probed: at least `width`, `height` and a video's `durationMs`. */
export const assetFrom = (bytes, facts) =>
  ({ id: randomUUID(), origin: 'device', type: 'video', name: 'Footage', hasAudio: true, canPreview: true, bytes, ...facts })

export const numberedAsset = async (clip) =>
  assetFrom(await makeNumberedClip(clip), { width: clip.width, height: clip.height, durationMs: clip.seconds * 1000 })

/** A project from clips written as `{ asset, ...changes }`. A `partner` names its `asset` too. */
export const projectOf = (clips, kind) => clips.reduce((project, { asset, partner, ...changes }) => {
  const id = randomUUID()
  const added = changeItem(addClip(project, { id, asset }), 'clips', id, changes)
  if (!partner) return added
  const { asset: other, ...pairing } = partner
  const paired = { assetId: other.id, inMs: 0, volume: 1, muted: false, focus: 0.5, ...pairing }
  return changeItem(withAsset(added, other), 'clips', id, { partner: paired })
}, emptyProject(kind))

const storeFile = (page, path, bytes) => page.evaluate(([path, base64]) => new Promise((resolve, reject) => {
  const opening = Object.assign(indexedDB.open('sotto-files'), { onerror: reject })
  opening.onupgradeneeded = () => opening.result.createObjectStore('files')
  opening.onsuccess = () => {
    const writing = Object.assign(opening.result.transaction('files', 'readwrite'), { oncomplete: () => resolve(), onerror: reject })
    writing.objectStore('files').put(new Blob([Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))]), path)
  }
}), [path, bytes.toString('base64')])

export const choice = (page, name) => page.getByRole('radio', { name, exact: true })

export const pictureIn = (page, name = 'Preview') => page.getByRole('img', { name, exact: true })

/** Waits until the exact frame is on screen. */
export async function pictureSettled (page, name) {
  await page.evaluate(() => new Promise(requestAnimationFrame))
  await expect(pictureIn(page, name)).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 })
  await page.evaluate(() => new Promise(requestAnimationFrame))
}

/** What the preview shows, as `decodeImage` gives it. */
export async function previewPicture (page, name) {
  await pictureSettled(page, name)
  return decodeImage(await page.screenshot({ clip: await pictureIn(page, name).boundingBox() }))
}

/** Puts a project and its assets' `bytes` on the device as a draft. */
export async function storeProject (page, member, project) {
  const id = randomUUID()
  const path = `${member.id}/drafts/${id}`
  const assets = {}
  for (const { bytes, ...asset } of Object.values(project.assets)) {
    assets[asset.id] = bytes ? { ...asset, file: `${path}/media/${asset.id}` } : asset
    if (bytes) await storeFile(page, assets[asset.id].file, bytes)
  }
  const draft = { version: 1, id, project: { ...project, assets }, updatedAt: Date.now() }
  await page.evaluate((entry) => localStorage.setItem(...entry), [path, JSON.stringify(draft)])
  return { id, path }
}

/** Stores a project and opens it. Gives a reader of the project as last saved. */
export async function openProject (page, member, project) {
  const { id, path } = await storeProject(page, member, project)
  await page.goto(`/app/editor/${id}`)
  await pictureSettled(page)
  return () => page.evaluate((key) => JSON.parse(localStorage.getItem(key)).project, path)
}
