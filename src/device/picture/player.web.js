import { Skia } from '@shopify/react-native-skia'
import { FRAME_MS } from '@sotto/core/edit/format'
import { openFrameReader } from './frameReader.web'
import { scaleSample } from './scaler.web'

/** The browser's player has no clock of its own to drift: each cue picks the exact frame, and the next is made ready meanwhile. */
export async function openPlayer (uri, { onChange, onError, retire }) {
  const reader = await openFrameReader(uri)
  let wanted, reached, ready
  let isWorking = false
  let isReleased = false

  const isSettled = () => Boolean(reached) && ['ms', 'rate', 'width', 'isPaused'].every((part) => reached[part] === wanted[part])

  function dropUnshown () {
    if (ready?.bitmap !== player.picture?.bitmap) ready.bitmap.close()
  }

  // Only as many pixels as will show go to the GPU.
  async function prepare (cue) {
    const sample = await reader.sampleAt(cue.ms)
    if (isReleased) return
    const width = Math.min(sample.displayWidth, Math.ceil(cue.width))
    if (sample === ready?.sample && width === ready.bitmap.width && (ready.isFine || !cue.isPaused)) return
    const bitmap = await scaleSample(sample, width, cue.isPaused)
    dropUnshown()
    ready = { sample, bitmap, isFine: cue.isPaused }
  }

  function retirePicture () {
    const { picture } = player
    picture?.image.dispose()
    retire(() => picture?.bitmap.close())
  }

  function show ({ bitmap }) {
    if (bitmap === player.picture?.bitmap) return
    retirePicture()
    player.picture = { image: Skia.Image.MakeImageFromNativeBuffer(bitmap), bitmap }
  }

  async function reach (cue) {
    isWorking = true
    await prepare(cue)
    if (isReleased) return close()
    show(ready)
    reached = cue
    onChange()
    if (cue.rate && isSettled() && !isReleased) await prepare({ ...cue, ms: cue.ms + FRAME_MS * cue.rate })
    if (isReleased) return close()
    isWorking = false
    player.cue(wanted)
  }

  function close () {
    dropUnshown()
    return reader.close()
  }

  const player = {
    picture: null,
    isSettled,
    cue (cue) {
      wanted = cue
      if (!isWorking && !isSettled()) reach(cue).catch(onError)
    },
    release () {
      isReleased = true
      retirePicture()
      return close()
    }
  }
  return player
}
