import { SAME_TIME_MS } from '@sotto/core/edit/format'

// A shorter step forward is decoded through without asking whether a keyframe lies nearer.
const SHORT_STEP_SEC = 0.3

const CLOSING_MS = 20

const KEPT_FILES = 8

const tracks = new Map()

async function openTrack (uri) {
  const { ALL_FORMATS, BlobSource, Input } = await import('mediabunny')
  const source = new BlobSource(await (await fetch(uri)).blob())
  return new Input({ source, formats: ALL_FORMATS }).getPrimaryVideoTrack()
}

// Clips share files, and reading a file's index again at every cut makes garbage enough to stall the page.
async function trackOf (uri) {
  const track = tracks.get(uri) ?? await openTrack(uri)
  tracks.delete(uri)
  tracks.set(uri, track)
  if (tracks.size > KEPT_FILES) tracks.delete(tracks.keys().next().value)
  return track
}

/** Reads a video's frames with WebCodecs. Going forward keeps one decoder running; only a jump starts it again. */
export async function openFrameReader (uri) {
  const { EncodedPacketSink, VideoSampleSink } = await import('mediabunny')
  const track = await trackOf(uri)
  const firstSec = Math.max(0, await track.getFirstTimestamp())
  let samples, current, next
  let isClosed = false

  async function stop () {
    current?.close()
    next?.close()
    current = next = undefined
    await samples?.return()
  }

  async function step () {
    current?.close()
    current = next
    next = undefined
    next = (await samples.next()).value
  }

  const isDue = (sec) => next?.timestamp <= sec

  async function advanceTo (sec) {
    while (isDue(sec)) await step()
    return current
  }

  async function decodeFrom (fromSec, sec) {
    await stop()
    if (isClosed) throw new Error('The reader is closed')
    samples = new VideoSampleSink(track).samples(fromSec)
    await step()
    await step()
    return advanceTo(sec)
  }

  // Some files list keyframes that a decoder can't start from.
  const restartAt = async (sec) => await decodeFrom(sec, sec).catch(() => null) ?? decodeFrom(firstSec, sec)

  async function isOnTheWay (sec) {
    if (!current || sec < current.timestamp) return false
    if (sec - current.timestamp < SHORT_STEP_SEC) return true
    const keyframe = await new EncodedPacketSink(track).getKeyPacket(sec, { metadataOnly: true })
    return keyframe?.timestamp <= current.timestamp + SHORT_STEP_SEC
  }

  return {
    /** The sample on screen at a time. It stays the reader's, and lasts until the next call. */
    async sampleAt (ms) {
      const sec = firstSec + (ms + SAME_TIME_MS) / 1000
      // Browsers take idle decoders back, so one that fails on the way gets a fresh start.
      return await isOnTheWay(sec) ? advanceTo(sec).catch(() => restartAt(sec)) : restartAt(sec)
    },
    close () {
      isClosed = true
      stop()
      // mediabunny closes the decoder a moment later, and doesn't say when.
      return new Promise((resolve) => setTimeout(resolve, CLOSING_MS))
    }
  }
}
