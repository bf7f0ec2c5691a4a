import { createVideoPlayer } from 'expo-video'
import { createSteering, heldWithin } from '../steering'

// A seek to where the player already is changes no status.
const SEEK_PATIENCE_MS = 600

// After a seek ExoPlayer shows the first frame that starts at or after the time, and not the one that is on screen then.
const frameMsOf = (player) => 1000 / (player.videoTrack?.frameRate || 30)

/** `mount(player)` gives the player a view, and returns what takes that away again. */
export function openExoPlayer (uri, asset, { onChange, onError, mount }) {
  const player = Object.assign(createVideoPlayer(uri), {
    muted: true,
    audioMixingMode: 'mixWithOthers',
    bufferOptions: { preferredForwardBufferDuration: 2, minBufferForPlayback: 0.1 }
  })
  const unmount = mount(player)
  let seekTimer = null

  function arrive () {
    clearTimeout(seekTimer)
    seekTimer = null
    source.picture = player
    onChange()
  }

  const listener = player.addListener('statusChange', ({ status, error }) => {
    if (status === 'error') onError(new Error(error?.message))
    if (status === 'readyToPlay') arrive()
  })

  const steering = createSteering({
    timeMs: () => player.currentTime * 1000,
    isSeeking: () => seekTimer !== null,
    seek (ms) {
      clearTimeout(seekTimer)
      seekTimer = setTimeout(arrive, SEEK_PATIENCE_MS)
      player.currentTime = Math.max(0, ms - frameMsOf(player) + 2) / 1000
    },
    play (rate) {
      player.playbackRate = rate
      player.play()
    },
    pause: () => player.pause()
  })

  const source = {
    picture: null,
    isSettled: steering.isSettled,
    cue: (cue) => source.picture && steering.cue(heldWithin(asset, cue)),
    release () {
      clearTimeout(seekTimer)
      listener.remove()
      unmount()
      player.release()
    }
  }
  return source
}
