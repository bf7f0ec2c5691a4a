import { Skia } from '@shopify/react-native-skia'
import { openFrameReader } from './frameReader.web'
import { scaleSample } from './scaler.web'

// Two sums that reach the same time can differ in their last digits.
const ROUNDING_MS = 1e-6

const suits = (frame, cue) => Math.abs(frame.ms - cue.ms) < ROUNDING_MS && frame.width === cue.width && (frame.isFine || !cue.isPaused)

const cuesFrom = (cue) => Array.from({ length: 1 + cue.framesAhead }, (_, step) => ({ ...cue, ms: cue.ms + step * cue.stepMs }))

/** The browser's player has no clock of its own to drift: each cue picks the exact frame, and the next are made ready meanwhile. */
export async function openPlayer (uri, { onChange, onError, retire }) {
  const reader = await openFrameReader(uri)
  let cues = []
  // The one on screen and those that wait, oldest first. Frames that show the same sample share a bitmap.
  let frames = []
  let shown
  let isWorking = false
  let isReleased = false

  function keepOnly (kept) {
    const spent = frames.filter(({ bitmap }) => !kept.some((frame) => frame.bitmap === bitmap))
    frames = kept
    if (spent.length) retire(() => spent.forEach(({ bitmap }) => bitmap.close()))
  }

  function showDue () {
    const [due] = cues
    shown = frames.findLast((frame) => suits(frame, due)) ?? frames.findLast(({ ms }) => ms < due.ms + ROUNDING_MS) ?? shown
    keepOnly(frames.filter((frame) => frame === shown || cues.some((cue) => suits(frame, cue))))
    if (shown?.bitmap === player.picture?.bitmap) return
    player.picture?.image.dispose()
    player.picture = { image: Skia.Image.MakeImageFromNativeBuffer(shown.bitmap), bitmap: shown.bitmap }
  }

  // Only as many pixels as will show go to the GPU.
  async function prepare ({ ms, width, isPaused }) {
    const sample = await reader.sampleAt(ms)
    if (isReleased) return
    const twin = frames.find((frame) => frame.sample === sample && suits({ ...frame, ms }, { ms, width, isPaused }))
    const bitmap = twin?.bitmap ?? await scaleSample(sample, Math.min(sample.displayWidth, Math.ceil(width)), isPaused)
    frames.push({ ms, width, isFine: isPaused, sample, bitmap })
  }

  async function work () {
    const missing = cues.find((cue) => !frames.some((frame) => suits(frame, cue)))
    if (isWorking || isReleased || !missing) return
    isWorking = true
    await prepare(missing)
    isWorking = false
    if (isReleased) return close()
    const before = shown
    showDue()
    if (shown !== before) onChange()
    work().catch(onError)
  }

  function close () {
    keepOnly([])
    return reader.close()
  }

  const player = {
    picture: null,
    isSettled: () => Boolean(shown) && suits(shown, cues[0]),
    cue (cue) {
      cues = cuesFrom(cue)
      showDue()
      work().catch(onError)
    },
    release () {
      isReleased = true
      player.picture?.image.dispose()
      return close()
    }
  }
  return player
}
