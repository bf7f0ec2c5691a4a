import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createPlainCache } from './plainCache.js'
import { rangeAnswer } from './ranges.js'

/**
 * Lets FFmpeg read encrypted files, and bytes in memory, with no plain copy on disk. `work` gets
 * `urlOfFile` and `urlOfBytes`, whose secret loopback addresses last until it ends, and `bytesOf` for its own reads.
 */
export async function withGateway (work) {
  const shared = new Map()
  const tablePaths = []
  const readPlain = createPlainCache()
  let storeFault

  async function * readStored (file, start, end) {
    try {
      yield * readPlain(file, start, end)
    } catch (error) {
      storeFault = error
      throw error
    }
  }

  const server = createServer((request, response) => {
    const item = shared.get(request.url)
    if (!item) return response.writeHead(404).end()
    const { status, headers, start, end } = rangeAnswer(item.size, request.headers.range)
    // FFmpeg hangs up whenever it seeks.
    pipeline(item.read(start, end), response.writeHead(status, headers)).catch(() => response.destroy())
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()

  function share (size, read) {
    const secret = `/${randomUUID()}`
    shared.set(secret, { size, read })
    return `http://127.0.0.1:${port}${secret}`
  }

  // A colour table holds no media, and FFmpeg reads one only from a file.
  async function pathOfColorTable (text) {
    if (!server.listening) throw new Error('The gateway has closed')
    const file = path.join(tmpdir(), `sotto-${randomUUID()}.cube`)
    const written = writeFile(file, text, { flag: 'wx' }).then(() => file)
    tablePaths.push(written)
    return written
  }

  return work({
    urlOfFile: (file) => share(file.size, (start, end) => readStored(file, start, end)),
    urlOfBytes: (bytes) => share(bytes.length, (start, end) => [bytes.subarray(start, end)]),
    bytesOf: async (file, start, end) => Buffer.concat(await Readable.from(readStored(file, start, end)).toArray()),
    pathOfColorTable
  }).finally(async () => {
    server.close()
    server.closeAllConnections()
    await Promise.allSettled(tablePaths.map((written) => written.then(rm)))
    // FFmpeg takes a broken read for the end of its input, and would hold the last frame.
    if (storeFault) throw storeFault
  })
}
