import { Refusal, UPLOAD_LIMITS } from '@sotto/core/limits'
import { encodeVideo } from './encodeVideo'
import { copyFile, fileSize } from './files'
import { openMedia } from './mediaInput'

const LONG_SIDE = 1920
const BEST_BITRATE = 8_000_000

// Encoders overshoot, and the sound needs room too.
const SHARE_OF_LIMIT = 0.8

async function targetFor (path) {
  const input = await openMedia(path)
  const durationSec = await input.computeDuration().finally(() => input.dispose())
  const bitrate = Math.round(Math.min(BEST_BITRATE, SHARE_OF_LIMIT * 8 * UPLOAD_LIMITS.video.max / durationSec))
  return { longSide: LONG_SIDE, bitrate, bytes: bitrate * durationSec / 8 }
}

/**
 * Makes a kept video smaller for upload, into another kept file. One that is lean already is copied as it is, and so is one
 * that this device can't read or encode, as long as it is within the limit.
 */
export async function compressVideo (fromPath, toPath, { signal, onProgress } = {}) {
  const size = await fileSize(fromPath)
  const target = await targetFor(fromPath).catch(() => null)
  const isWorthIt = target && target.bytes < SHARE_OF_LIMIT * size
  if (isWorthIt && await encodeVideo(fromPath, toPath, { ...target, signal, onProgress })) return
  if (size > UPLOAD_LIMITS.video.max) throw new Refusal(UPLOAD_LIMITS.video.message)
  await copyFile(fromPath, toPath)
}
