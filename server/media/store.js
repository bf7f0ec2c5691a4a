import { randomBytes, randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import path from 'node:path'
import { Readable } from 'node:stream'
import sql from 'sql-template-tag'
import { conflict, found } from '../errors.js'
import { seal, unseal } from '../sealing.js'
import { readSegments, SEGMENT_BYTES, writeSegments } from './segments.js'

const BATCH_BYTES = 64 * SEGMENT_BYTES

/** Encrypted files. A `file` is a row of `media` with its `name`, its `secret` key and its `path`. */
export function createMediaStore ({ db, settings: { mediaDir, encryptionKey } }) {
  const pathOf = (key) => path.join(mediaDir, key.slice(0, 2), key)

  function open ({ wrappedKey, sealedName, ...row }) {
    const secret = unseal(encryptionKey, wrappedKey, row.key)
    return { ...row, secret, name: unseal(secret, sealedName, 'name').toString(), path: pathOf(row.key) }
  }

  /** The files whose row, named `media`, meets a condition. */
  const find = async (condition, queries = db) => (await queries.rows(sql`select * from media where ${condition}`)).map(open)

  async function create ({ key = randomUUID(), ownerId, kind, size, name = '', contentType = 'application/octet-stream' }) {
    const secret = randomBytes(32)
    await db.rows(sql`
      insert into media (key, owner_id, kind, size, content_type, sealed_name, wrapped_key)
      values (${key}, ${ownerId}, ${kind}, ${size}, ${contentType}, ${seal(secret, name, 'name')}, ${seal(encryptionKey, secret, key)})`)
    return key
  }

  // The row's lock orders writers on any number of servers, and is never held while waiting on a client.
  const commit = (key, offset, fresh) => db.transaction(async (tx) => {
    const file = found((await find(sql`key = ${key} for update`, tx))[0])
    if (file.received !== offset) throw conflict('This upload has moved on. Resume it from its new position.')

    const start = offset - offset % SEGMENT_BYTES
    const bytes = file.tail ? Buffer.concat([unseal(file.secret, file.tail, `tail ${offset}`), fresh]) : fresh
    const received = start + bytes.length
    const whole = received === file.size ? bytes.length : bytes.length - received % SEGMENT_BYTES
    if (whole) await writeSegments(file, start, bytes.subarray(0, whole))

    const tail = whole < bytes.length ? seal(file.secret, bytes.subarray(whole), `tail ${received}`) : null
    await tx.rows(sql`update media set received = ${received}, tail = ${tail}, touched_at = now() where key = ${key}`)
    return received
  })

  /** Stores what `source` yields from `offset` on, even if it then breaks off. Gives the new offset. */
  async function append (key, offset, source) {
    let committing = Promise.resolve(offset)
    let batch = []
    let batchBytes = 0
    async function flush () {
      // One batch goes to disk while the next arrives; a failure surfaces at the next await.
      committing = commit(key, await committing, Buffer.concat(batch))
      committing.catch(() => {})
      batch = []
      batchBytes = 0
    }
    try {
      for await (const chunk of source) {
        batch.push(chunk)
        batchBytes += chunk.length
        if (batchBytes >= BATCH_BYTES) await flush()
      }
    } finally {
      if (batchBytes) await flush()
      await committing
    }
    return committing
  }

  /** Stores bytes that the server made. The file is unattached, so it is swept if nothing claims it. */
  async function put ({ bytes, ...description }) {
    const key = await create({ ...description, size: bytes.length })
    await commit(key, 0, bytes)
    return key
  }

  return { find, create, append, put, erase: (key) => rm(pathOf(key), { force: true }) }
}

export const streamFile = (file, start, end) => Readable.from(readSegments(file, start, end), { objectMode: false })

export const readFileBytes = async (file, start, end) => Buffer.concat(await streamFile(file, start, end).toArray())
