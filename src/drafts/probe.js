import { assertWithin, MEDIA_LIMITS, Refusal, UNREADABLE, UPLOAD_LIMITS } from '@sotto/core/limits'
import { imageMeta } from 'image-meta'
import { fileSize, readPart } from '../device/files'
import { openMedia } from '../device/mediaInput'

const PHOTO_FORMATS = ['jpg', 'png', 'webp', 'gif', 'heic', 'avif']
const HEIF_FORMATS = ['heic', 'avif']
const FIRST_SIDEWAYS_ORIENTATION = 5

// HEIF keeps its quarter turns in a 9-byte box named "irot", which image-meta doesn't read.
const TURN_BOX = Array.from('\0\0\0\tirot', (letter) => letter.charCodeAt(0))

function isHeifSideways (bytes) {
  const start = bytes.findIndex((byte, at) => byte === 0 && TURN_BOX.every((expected, step) => bytes[at + step] === expected))
  return start >= 0 && bytes[start + TURN_BOX.length] % 2 === 1
}

async function probePhoto (path) {
  const bytes = await readPart(path, 0, Math.min(await fileSize(path), UPLOAD_LIMITS.image.max))
  const { type, width, height, orientation } = imageMeta(bytes)
  if (!PHOTO_FORMATS.includes(type) || !(width * height > 0)) throw new Refusal(UNREADABLE)
  const isSideways = HEIF_FORMATS.includes(type) ? isHeifSideways(bytes) : orientation >= FIRST_SIDEWAYS_ORIENTATION
  return { type: 'image', hasAudio: false, ...(isSideways ? { width: height, height: width } : { width, height }) }
}

// Lengths come from the packets, because headers leave them out or get them wrong.
const lengthMsOf = async (track) => (await track.computeDuration() - Math.max(0, await track.getFirstTimestamp())) * 1000

// A motion photo's larger track is a few stills; the one with the most frames is the movie.
async function movieAmong (tracks) {
  if (tracks.length < 2) return tracks[0]
  const counts = await Promise.all(tracks.map(async (track) => (await track.computePacketStats()).packetCount))
  return tracks[counts.indexOf(Math.max(...counts))]
}

async function probeTracks (path) {
  const input = await openMedia(path)
  try {
    const video = await movieAmong(await input.getVideoTracks())
    const [audio] = await input.getAudioTracks()
    if (!video && !audio) throw new Refusal(UNREADABLE)
    const size = video && { width: await video.getDisplayWidth(), height: await video.getDisplayHeight() }
    return { type: video ? 'video' : 'audio', durationMs: await lengthMsOf(video ?? audio), hasAudio: Boolean(audio), ...size }
  } finally {
    input.dispose()
  }
}

/** What a kept file holds, by its bytes and not its name. Nothing is decoded, so any codec will do. Sizes are upright. */
export async function probeFile (path) {
  const facts = await probePhoto(path).catch(() => probeTracks(path)).catch((cause) => {
    throw new Refusal(UNREADABLE, { cause })
  })
  if (facts.durationMs <= 0) throw new Refusal(UNREADABLE)
  if (facts.type === 'image') assertWithin(MEDIA_LIMITS.photoPixels, facts.width * facts.height)
  if (facts.type === 'video') assertWithin(MEDIA_LIMITS.videoSide, Math.max(facts.width, facts.height))
  return facts
}
