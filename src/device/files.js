import { Directory, File, FileMode, Paths } from 'expo-file-system'

/* The member's files. Paths are relative, because iOS moves the app's folder on every update. */

const fileAt = (path) => new File(Paths.document, path)

function placeFor (path) {
  const file = fileAt(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

/** Copies what a picker, camera or recorder gave, since those live in a cache that the system may empty. */
export const keepFile = async (path, { uri }) => new File(uri).copy(placeFor(path), { overwrite: true })

export const copyFile = async (from, to) => fileAt(from).copy(placeFor(to), { overwrite: true })

/** Android writes a download in place, so it gets its name only once it is whole. */
export async function downloadFile (path, { uri, headers }) {
  const partial = `${path}.part`
  try {
    await File.downloadFileAsync(uri, placeFor(partial), { headers, idempotent: true })
    await fileAt(partial).move(fileAt(path), { overwrite: true })
  } finally {
    await removeFile(partial)
  }
}

export const writeFile = async (path, bytes) => placeFor(path).write(bytes)

/** A new file that takes `{ data, position }` in any order, so that it never has to be in memory whole. */
export function openForWriting (path) {
  const file = placeFor(path)
  file.create({ overwrite: true })
  const handle = file.open(FileMode.ReadWrite)
  function write ({ data, position }) {
    handle.offset = position
    handle.writeBytes(data)
  }
  return new WritableStream({ write, close: () => handle.close(), abort: () => handle.close() })
}

export const fileUri = async (path) => fileAt(path).uri

export const hasFile = async (path) => fileAt(path).exists

export const fileSize = async (path) => fileAt(path).size

/** Reads through a handle: `File.slice()` would load the whole file. */
export async function readPart (path, start, end) {
  const handle = fileAt(path).open(FileMode.ReadOnly)
  try {
    handle.offset = start
    return handle.readBytes(end - start)
  } finally {
    handle.close()
  }
}

export const partToSend = readPart

export async function listFolder (path) {
  const folder = new Directory(Paths.document, path)
  return folder.exists ? folder.list().filter((entry) => entry instanceof File).map(({ name }) => `${path}/${name}`) : []
}

export const folderSize = async (path) => new Directory(Paths.document, path).info().size ?? 0

async function removeEntry (entry) {
  if (entry.exists) entry.delete()
}

export const removeFile = (path) => removeEntry(fileAt(path))

export const removeFolder = (path) => removeEntry(new Directory(Paths.document, path))
