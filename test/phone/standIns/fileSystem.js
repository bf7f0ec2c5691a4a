/* expo-file-system in memory, as strict as the real one about missing folders and existing files. */

export const disk = { files: new Map(), folders: new Set(), downloads: new Map(), openHandles: 0, largestRead: 0 }

const join = (parts) => parts.map((part) => part.uri ?? part).join('/')
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'))
const ROOTS = ['file:///documents', 'file:///cache']

function check (condition, problem, { uri }) {
  if (!condition) throw new Error(`${problem}: ${uri}`)
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' }

export class Directory {
  constructor (...parts) { this.uri = join(parts) }

  get exists () { return ROOTS.includes(this.uri) || disk.folders.has(this.uri) }

  holds = (uri) => uri.startsWith(`${this.uri}/`)

  create ({ intermediates, idempotent } = {}) {
    if (this.exists) return check(idempotent, 'Folder exists', this)
    const parent = new Directory(parentOf(this.uri))
    if (intermediates) parent.create({ intermediates, idempotent: true })
    check(parent.exists, 'No such folder', parent)
    disk.folders.add(this.uri)
  }

  list () {
    const children = (uris, Entry) => [...uris].filter((uri) => parentOf(uri) === this.uri).map((uri) => new Entry(uri))
    check(this.exists, 'No such folder', this)
    return [...children(disk.folders, Directory), ...children(disk.files.keys(), File)]
  }

  info () {
    return this.exists ? { size: [...disk.files].reduce((size, [uri, { length }]) => size + (this.holds(uri) ? length : 0), 0) } : {}
  }

  delete () {
    this.list().forEach((entry) => entry.delete())
    disk.folders.delete(this.uri)
  }
}

export class File {
  /** Gives what `disk.downloads` holds for the address. Like Android, it leaves part of a file when that is nothing. */
  static downloadFileAsync = jest.fn(async (url, file) => {
    file.write(disk.downloads.get(url) ?? 'part')
    check(disk.downloads.has(url), 'Download broke off', file)
    return file
  })

  constructor (...parts) { this.uri = join(parts) }

  get name () { return this.uri.split('/').at(-1) }

  get parentDirectory () { return new Directory(parentOf(this.uri)) }

  get exists () { return disk.files.has(this.uri) }

  get size () { return disk.files.get(this.uri)?.length ?? 0 }

  create ({ overwrite } = {}) {
    check(overwrite || !this.exists, 'File exists', this)
    this.write('')
  }

  write (content) {
    check(this.parentDirectory.exists, 'No folder for', this)
    disk.files.set(this.uri, Buffer.from(content))
  }

  async copy (target, options) {
    check(this.exists, 'No such file', this)
    target.create(options)
    disk.files.set(target.uri, disk.files.get(this.uri))
  }

  async move (target, options) {
    await this.copy(target, options)
    this.delete()
  }

  delete () { check(disk.files.delete(this.uri), 'No such file', this) }

  open (mode) {
    check(this.exists, 'No such file', this)
    disk.openHandles++
    const handle = { offset: 0, close: () => { disk.openHandles-- } }
    handle.readBytes = (length) => {
      disk.largestRead = Math.max(disk.largestRead, length)
      return new Uint8Array(disk.files.get(this.uri).subarray(handle.offset, handle.offset + length))
    }
    handle.writeBytes = (bytes) => {
      check(mode === FileMode.ReadWrite, 'Opened for reading', this)
      const grown = Buffer.concat([disk.files.get(this.uri)], Math.max(this.size, handle.offset + bytes.length))
      grown.set(bytes, handle.offset)
      disk.files.set(this.uri, grown)
    }
    return handle
  }
}

export const Paths = { document: new Directory(ROOTS[0]), cache: new Directory(ROOTS[1]) }

/** Puts a file in the cache, as a picker or a camera does, and gives its address. */
export function cacheFile (name, content) {
  const file = new File(Paths.cache, name)
  file.write(content)
  return file.uri
}

export function eraseDisk () {
  for (const table of [disk.files, disk.folders, disk.downloads]) table.clear()
  Object.assign(disk, { openHandles: 0, largestRead: 0 })
}
