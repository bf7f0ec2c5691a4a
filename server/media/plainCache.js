import { LRUCache } from 'lru-cache'
import { Readable } from 'node:stream'
import { readSegments, SEGMENT_BYTES } from './segments.js'

const BLOCK_BYTES = 16 * SEGMENT_BYTES
const MOST_BLOCKS = 64

/** Gives a `readSegments` that remembers what it last decrypted, for work that reads the same files many times over. */
export function createPlainCache () {
  const blocks = new LRUCache({
    max: MOST_BLOCKS,
    memoMethod: (_, __, { context: { file, at } }) => Readable.from(readSegments(file, at, Math.min(at + BLOCK_BYTES, file.size))).toArray()
  })

  return async function * (file, start, end) {
    for (let offset = start - start % SEGMENT_BYTES; offset < end; offset += SEGMENT_BYTES) {
      const at = offset - offset % BLOCK_BYTES
      const segments = await blocks.memo(`${file.key} ${at}`, { context: { file, at } })
      yield segments[(offset - at) / SEGMENT_BYTES].subarray(Math.max(0, start - offset), end - offset)
    }
  }
}
