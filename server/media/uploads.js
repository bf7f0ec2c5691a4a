import { COUNT_LIMITS, TEXT_LIMITS, UPLOAD_LIMITS } from '@sotto/core/limits'
import { boundedText } from '@sotto/core/text'
import { DataStore, MemoryLocker, Server, Upload } from '@tus/server'
import { randomUUID } from 'node:crypto'
import sql from 'sql-template-tag'
import * as z from 'zod'
import { ApiError, found, tooFast, tooLarge, validated } from '../errors.js'

const EXTENSIONS = ['creation', 'creation-with-upload']

export const TUS_SUPPORT = {
  'Tus-Resumable': '1.0.0',
  'Tus-Version': '1.0.0',
  'Tus-Extension': EXTENSIONS.join(),
  'Tus-Max-Size': Math.max(...Object.values(UPLOAD_LIMITS).map((limit) => limit.max))
}

export const TUS_HEADERS = [...Object.keys(TUS_SUPPORT), 'Location', 'Upload-Offset', 'Upload-Length', 'Upload-Metadata', 'Cache-Control']

const ERROR_CODES = { 404: 'not_found', 409: 'conflict', 413: 'too_large' }

const metadataSchema = z.object({
  kind: z.enum(Object.keys(UPLOAD_LIMITS), 'An upload’s kind is image, video, audio or file'),
  name: boundedText(TEXT_LIMITS.fileName).nullish()
})

// When a part breaks off, the tus server frees its lock while the last bytes are still on their way to the disk.
const writesUnderWay = new Map()

/** One member's view of the store. The tus server checks no ownership, so this does. */
class MemberUploads extends DataStore {
  extensions = EXTENSIONS

  constructor ({ db, media, userId }) {
    super()
    Object.assign(this, { db, media, userId })
  }

  async create (upload) {
    const { kind, name } = validated(metadataSchema, { ...upload.metadata })
    if (upload.size > UPLOAD_LIMITS[kind].max) throw tooLarge(UPLOAD_LIMITS[kind].message)
    const { waiting } = await this.db.row(sql`
      select count(*)::int as waiting from media where owner_id = ${this.userId} and attached_type is null`)
    if (waiting >= COUNT_LIMITS.unattachedUploads.max) throw tooFast(COUNT_LIMITS.unattachedUploads.message)
    await this.media.create({ key: upload.id, ownerId: this.userId, kind, name: name ?? '', size: upload.size })
    return upload
  }

  async getUpload (key) {
    await Promise.allSettled([writesUnderWay.get(key)])
    const [file] = await this.media.find(sql`key = ${key} and owner_id = ${this.userId} and attached_id is null`)
    const { size, received, kind } = found(file)
    return new Upload({ id: key, size, offset: received, metadata: { kind } })
  }

  write (source, key, offset) {
    const writing = this.media.append(key, offset, source).finally(() => writesUnderWay.delete(key))
    writesUnderWay.set(key, writing)
    return writing
  }
}

const locker = new MemoryLocker()

// The tus server answers 501 to an extension that we don't offer, which is the client's mistake.
const protocolError = (status, text) => new ApiError(status === 501 ? 400 : status, ERROR_CODES[status] ?? 'invalid', text.trim())

/** Runs one tus request and puts its headers on the reply. Errors take the API's usual form. */
export async function answerTus ({ request, reply, ...context }) {
  const server = new Server({
    path: '/media',
    relativeLocation: true,
    datastore: new MemberUploads(context),
    locker,
    namingFunction: () => randomUUID(),
    onResponseError (_, error) {
      throw error.status_code ? protocolError(error.status_code, error.body) : error
    }
  })
  reply.header('Tus-Resumable', '1.0.0')
  const response = await server.handleWeb(new Request(new URL(request.url, 'http://localhost'), {
    method: request.method,
    headers: request.headers,
    // Given the Node stream itself, Request would copy every chunk.
    body: request.method === 'HEAD' ? null : ReadableStream.from(request.raw),
    duplex: 'half'
  }))
  if (!response.ok) throw protocolError(response.status, await response.text())
  for (const name of TUS_HEADERS.filter((header) => response.headers.has(header))) reply.header(name, response.headers.get(name))
  return response
}
