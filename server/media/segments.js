import { constants, mkdir, open } from 'node:fs/promises'
import path from 'node:path'
import { SEAL_OVERHEAD, sealInParts, unseal } from '../sealing.js'

export const SEGMENT_BYTES = 64 * 1024

const STORED_SEGMENT_BYTES = SEGMENT_BYTES + SEAL_OVERHEAD
const SEGMENTS_PER_READ = 16
const SEGMENTS_PER_WRITE = 64

const segmentAt = (offset) => Math.floor(offset / SEGMENT_BYTES)

const contextOf = (file, index) => `${index}${index === segmentAt(file.size - 1) ? ' last' : ''}`

function * slices (bytes, size) {
  for (let start = 0; start < bytes.length; start += size) yield bytes.subarray(start, start + size)
}

async function writeRun (handle, file, first, bytes) {
  const parts = [...slices(bytes, SEGMENT_BYTES)]
    .flatMap((plain, step) => sealInParts(file.secret, plain, contextOf(file, first + step)))
  const { bytesWritten } = await handle.writev(parts, first * STORED_SEGMENT_BYTES)
  // A disk that fills part-way gives a short write, not an error.
  if (bytesWritten < bytes.length + parts.length / 3 * SEAL_OVERHEAD) throw Object.assign(new Error('Short write'), { code: 'ENOSPC' })
}

/** Encrypts `bytes` into the file from `offset`, which is a segment's start, and waits for the disk. */
export async function writeSegments (file, offset, bytes) {
  await mkdir(path.dirname(file.path), { recursive: true, mode: 0o700 })
  const handle = await open(file.path, constants.O_WRONLY | constants.O_CREAT, 0o600)
  try {
    for (const [step, run] of [...slices(bytes, SEGMENTS_PER_WRITE * SEGMENT_BYTES)].entries()) {
      await writeRun(handle, file, segmentAt(offset) + step * SEGMENTS_PER_WRITE, run)
    }
    await handle.datasync()
  } finally {
    await handle.close()
  }
}

/** Yields the plain bytes from `start` up to `end`. Each segment is checked before any of it is given out. */
export async function * readSegments (file, start = 0, end = file.size) {
  if (start >= end) return
  const last = segmentAt(end - 1)
  const lengthFrom = (index) => Math.min(SEGMENTS_PER_READ, last - index + 1) * STORED_SEGMENT_BYTES
  const buffer = Buffer.allocUnsafe(lengthFrom(segmentAt(start)))
  const handle = await open(file.path)
  try {
    for (let index = segmentAt(start); index <= last;) {
      const { bytesRead } = await handle.read({ buffer, length: lengthFrom(index), position: index * STORED_SEGMENT_BYTES })
      if (!bytesRead) throw new Error('A stored file is shorter than its record')
      for (const sealed of slices(buffer.subarray(0, bytesRead), STORED_SEGMENT_BYTES)) {
        const offset = index * SEGMENT_BYTES
        yield unseal(file.secret, sealed, contextOf(file, index++)).subarray(Math.max(0, start - offset), end - offset)
      }
    }
  } finally {
    await handle.close()
  }
}
