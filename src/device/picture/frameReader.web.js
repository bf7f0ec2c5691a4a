// Trims and WebM timestamps are rounded to milliseconds, so times this close are the same time.
const SAME_MS = 0.51

// A shorter step forward is decoded through without asking whether a keyframe lies nearer.
const SHORT_STEP_SEC = 0.3

const CLOSING_MS = 20

/** Reads a video's frames with WebCodecs. Going forward keeps one decoder running; only a jump starts it again. */
export async function openFrameReader (uri) {
  const { ALL_FORMATS, BlobSource, EncodedPacketSink, Input, VideoSampleSink } = await import('mediabunny')
  const input = new Input({ source: new BlobSource(await (await fetch(uri)).blob()), formats: ALL_FORMATS })
  const track = await input.getPrimaryVideoTrack()
  const firstSec = Math.max(0, await track.getFirstTimestamp())
  let samples, current, next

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
      const sec = firstSec + (ms + SAME_MS) / 1000
      // Browsers take idle decoders back, so one that fails on the way gets a fresh start.
      return await isOnTheWay(sec) ? advanceTo(sec).catch(() => restartAt(sec)) : restartAt(sec)
    },
    close () {
      stop()
      input.dispose()
      // mediabunny closes the decoder a moment later, and doesn't say when.
      return new Promise((resolve) => setTimeout(resolve, CLOSING_MS))
    }
  }
}
