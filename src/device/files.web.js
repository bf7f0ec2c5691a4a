import { sum } from '@sotto/core/numbers'
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval'

const blobs = createStore('sotto-files', 'files')
const objectUrls = new Map()

const inFolder = (path) => IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)

function revokeUrls (matches) {
  for (const [path, url] of objectUrls) {
    if (!matches(path)) continue
    URL.revokeObjectURL(url)
    objectUrls.delete(path)
  }
}

async function blobAt (path) {
  const blob = await get(path, blobs)
  if (!blob) throw new Error(`No file at ${path}`)
  return blob
}

async function save (path, blob) {
  // Asks the browser not to evict drafts when the disk runs low.
  navigator.storage.persist()
  await set(path, blob, blobs)
  revokeUrls((other) => other === path)
}

export const keepFile = async (path, { uri, file }) => save(path, file ?? await (await fetch(uri)).blob())

export const copyFile = async (from, to) => save(to, await blobAt(from))

export async function downloadFile (path, { uri }) {
  const response = await fetch(uri, { credentials: 'include' })
  if (!response.ok) throw new Error(`The download was answered with status ${response.status}`)
  await save(path, await response.blob())
}

export const writeFile = (path, bytes) => save(path, new Blob([bytes]))

/** Slices of a Blob are references, and the browser moves large ones to disk. */
export function openForWriting (path) {
  let blob = new Blob()
  function write ({ data, position }) {
    const gap = new Uint8Array(Math.max(0, position - blob.size))
    blob = new Blob([blob.slice(0, position), gap, data, blob.slice(position + data.length)])
  }
  return new WritableStream({ write, close: () => save(path, blob) })
}

export async function fileUri (path) {
  const blob = await blobAt(path)
  if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob))
  return objectUrls.get(path)
}

export const hasFile = async (path) => Boolean(await get(path, blobs))

export const fileSize = async (path) => (await blobAt(path)).size

/** A part of a file as a request's body. The browser sends a Blob without its bytes passing through the page. */
export const partToSend = async (path, start, end) => (await blobAt(path)).slice(start, end)

export const readPart = async (...part) => new Uint8Array(await (await partToSend(...part)).arrayBuffer())

export async function listFolder (path) {
  const paths = await blobs('readonly', (table) => promisifyRequest(table.getAllKeys(inFolder(path))))
  return paths.filter((other) => !other.includes('/', path.length + 1))
}

export async function folderSize (path) {
  const files = await blobs('readonly', (table) => promisifyRequest(table.getAll(inFolder(path))))
  return sum(files.map((file) => file.size))
}

export function removeFile (path) {
  revokeUrls((other) => other === path)
  return del(path, blobs)
}

export function removeFolder (path) {
  revokeUrls((other) => other.startsWith(`${path}/`))
  return del(inFolder(path), blobs)
}
