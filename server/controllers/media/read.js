import { create as contentDisposition } from 'content-disposition'
import { once } from 'node:events'
import sql from 'sql-template-tag'
import { canReadMedia } from '../../access/media.js'
import { found } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { rangeAnswer } from '../../media/ranges.js'
import { streamFile } from '../../media/store.js'

// Only files that the server wrote have a real type. Anything else downloads, and never runs.
const presentationOf = ({ contentType, name }) => ({
  'Content-Type': contentType,
  'Content-Disposition': contentType === 'application/octet-stream' ? contentDisposition(name || 'file') : 'inline',
  'X-Content-Type-Options': 'nosniff'
})

export default operation({
  route: 'GET /media/:key',
  config: { acceptsMediaCookie: true },
  params: idParams('key'),
  async run ({ media, userId, params, request, reply }) {
    const file = found((await media.find(sql`key = ${params.key} and received = size and ${canReadMedia(userId)}`))[0])
    const tag = `"${file.key}"`
    reply.headers({ 'Cache-Control': 'private, no-cache', ETag: tag })
    if (request.headers['if-none-match'] === tag) {
      reply.code(304)
      return ''
    }

    const { status, headers, start, end } = rangeAnswer(file.size, request.headers.range)
    const bytes = streamFile(file, start, end)
    // A file that fails its first check gets a proper error, before any header is sent.
    if (end > start) await once(bytes, 'readable')
    reply.code(status).headers({ ...headers, ...presentationOf(file) })
    return bytes
  }
})
