import { Skia } from '@shopify/react-native-skia'
import { disposeOnMainThread, spendFrame } from './spentFrames'
import { createSteering, heldWithin } from './steering'

// Skia hands over no frame after a seek to where the player already is, as a new one is at 0.
const NUDGE_MS = 0.5

// Skia tells nothing of a seek but the frame that it brings, and one within a frame brings none.
const SEEK_PATIENCE_MS = 600
const SEEK_GRACE_MS = 150
const OPEN_PATIENCE_MS = 5000

/** The iOS player: Skia's AVPlayer. Unlike expo-video it leaves the audio session alone, so it plays on under a voiceover. */
export async function openPlayer (uri, { onChange, onError, retire }) {
  const video = Skia.Video(uri)
  const source = { durationMs: video.duration(), frameMs: 1000 / video.framerate(), rotation: video.rotation() }
  let frameAtMs = null
  let seekEndsAt = null
  let isRunning = false
  let soughtAt = -Infinity
  let request = null
  video.setVolume(0)
  video.setLooping(false)

  function retirePicture () {
    const { picture } = player
    if (picture) retire(() => spendFrame(picture.image))
  }

  function takeFrame () {
    const ms = video.currentTime()
    const image = ms !== frameAtMs && video.nextImage()
    if (!image) return false
    retirePicture()
    player.picture = { image, rotation: source.rotation }
    frameAtMs = ms
    return true
  }

  function poll () {
    request = null
    const hasNews = takeFrame() || performance.now() > (seekEndsAt ?? Infinity)
    if (hasNews) seekEndsAt = null
    if (isRunning || seekEndsAt) watch()
    if (hasNews) report()
  }

  const report = () => player.picture ? onChange() : onError(new Error('The video gave no frame'))

  const watch = () => { request ??= requestAnimationFrame(poll) }

  const transport = {
    timeMs: () => video.currentTime(),
    isSeeking: () => seekEndsAt !== null,
    seek (ms) {
      if (player.picture && ms + NUDGE_MS >= frameAtMs && ms + NUDGE_MS < frameAtMs + source.frameMs) return
      video.seek(ms + NUDGE_MS)
      soughtAt = performance.now()
      seekEndsAt = soughtAt + (player.picture ? SEEK_PATIENCE_MS : OPEN_PATIENCE_MS)
      watch()
    },
    play () {
      isRunning = true
      video.play()
      watch()
    },
    pause () {
      isRunning = false
      video.pause()
    }
  }

  const steering = createSteering(transport)
  const player = {
    picture: null,
    isSettled: steering.isSettled,
    // It has no playback rate, so any other speed is stepped through by seeks.
    cue: (cue) => steering.cue(heldWithin(source, cue.rate === 1 ? cue : { ...cue, rate: 0 })),
    release () {
      cancelAnimationFrame(request)
      video.pause()
      retirePicture()
      // A seek calls back into the video when it ends, so the video has to outlive it.
      const waitMs = (seekEndsAt ?? soughtAt + SEEK_GRACE_MS) - performance.now()
      const dispose = () => disposeOnMainThread([video])
      return waitMs > 0 ? new Promise((resolve) => setTimeout(resolve, waitMs)).then(dispose) : dispose()
    }
  }
  return player
}
