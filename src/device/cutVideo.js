import { convertMedia } from './convertMedia'
import { openMedia } from './mediaInput'

// A sound decoder needs a run-up, and the last frames may refer to later ones.
const MARGIN_SEC = 0.25
const VERIFIED = { verifyKeyPackets: true }

// Staying in the source's container keeps its timestamps as they are.
async function formatLike (input) {
  const { MatroskaInputFormat, MkvOutputFormat, MovOutputFormat, Mp4OutputFormat, QTFF } = await import('mediabunny')
  const format = await input.getFormat()
  if (format instanceof MatroskaInputFormat) return new MkvOutputFormat()
  return new (format === QTFF ? MovOutputFormat : Mp4OutputFormat)({ fastStart: false })
}

// Old x264 wrote 4:4:4 with a flaw, and only the first frame tells a decoder to correct it.
const needsFirstFrame = async (track) => /^avc[13]\.f4/i.test(await track.getCodecParameterString())

/** From the keyframe before a stretch to the frame after it, which in a screen recording may be seconds away. */
async function spanAround (track, fromSec, toSec) {
  const { EncodedPacketSink } = await import('mediabunny')
  const packets = new EncodedPacketSink(track)
  const first = await needsFirstFrame(track) ? null : await packets.getKeyPacket(fromSec - MARGIN_SEC, VERIFIED)
  let after = await packets.getPacket(toSec + MARGIN_SEC)
  while (after && after.timestamp <= toSec + MARGIN_SEC) after = await packets.getNextPacket(after)
  return { start: first?.timestamp ?? 0, end: after ? after.timestamp + 0.001 : undefined }
}

/**
 * Copies the frames around `fromMs` to `toMs` into a new kept file, without re-encoding any. Gives the time in the
 * source of the new file's first frame, or null for a file that can't be cut this way.
 */
export async function cutVideo (fromPath, toPath, { fromMs, toMs, ...job }) {
  const input = await openMedia(fromPath)
  try {
    const [track, ...stills] = await input.getVideoTracks()
    if (stills.length) return null
    const originSec = Math.max(0, await track.getFirstTimestamp())
    const span = await spanAround(track, originSec + fromMs / 1000, originSec + toMs / 1000)
    const trim = { ...span, start: Math.max(span.start, originSec) }
    const isCut = await convertMedia(input, toPath, { format: await formatLike(input), trim, copy: { mode: 'forced' }, ...job })
    return isCut ? (trim.start - originSec) * 1000 : null
  } finally {
    input.dispose()
  }
}
