import { Skia } from '@shopify/react-native-skia'
import { openFrameReader } from './frameReader.web'

/** The browser's player has no clock of its own to drift: it decodes ahead, and each cue picks the exact frame. */
export async function openPlayer (uri, { onChange, onError, retire }) {
  const reader = await openFrameReader(uri)
  const canvas = new OffscreenCanvas(1, 1)
  let wanted, reached, drawn
  let isWorking = false
  let isReleased = false

  const isSettled = () => Boolean(reached) && ['ms', 'width', 'isPaused'].every((part) => reached[part] === wanted[part])

  // Only as many pixels as will show go to the GPU. Fine scaling is slow, and shows only on a picture that stands still.
  function draw (sample, cue) {
    const width = Math.min(sample.displayWidth, Math.ceil(cue.width))
    if (sample === drawn?.sample && width === canvas.width && (drawn.isFine || !cue.isPaused)) return
    const height = Math.ceil(width * sample.displayHeight / sample.displayWidth)
    const context = Object.assign(canvas, { width, height }).getContext('2d')
    context.imageSmoothingQuality = cue.isPaused ? 'medium' : 'low'
    sample.draw(context, 0, 0, width, height)
    const bitmap = canvas.transferToImageBitmap()
    retirePicture()
    player.picture = { image: Skia.Image.MakeImageFromNativeBuffer(bitmap), bitmap }
    drawn = { sample, isFine: cue.isPaused }
  }

  function retirePicture () {
    const { picture } = player
    picture?.image.dispose()
    retire(() => picture?.bitmap.close())
  }

  async function reach (cue) {
    isWorking = true
    const sample = await reader.sampleAt(cue.ms)
    if (isReleased) return reader.close()
    draw(sample, cue)
    reached = cue
    isWorking = false
    onChange()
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
      return reader.close()
    }
  }
  return player
}
