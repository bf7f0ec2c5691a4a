/* Skia's AVPlayer and expo-video's ExoPlayer over 30 fps files, taking time to load, seek and start as their sources suggest. */

const FRAME_MS = 1000 / 30
const DELAY_MS = { load: 120, seek: 20, start: 50 }

export const openPlayers = new Set()

function simulate (uri, frameAfterSeek) {
  let [parkedMs, startsAt] = [0, Infinity]
  const player = {
    uri,
    playbackRate: 1,
    seeksInFlight: 0,
    timeMs: () => parkedMs + Math.max(0, performance.now() - startsAt) * player.playbackRate,
    frame: () => Math.floor(player.timeMs() / FRAME_MS + 1e-6),
    play () { startsAt = Math.min(startsAt, performance.now() + DELAY_MS.start) },
    pause () { [parkedMs, startsAt] = [player.timeMs(), Infinity] },
    seekTo (ms, onDone) {
      player.seeksInFlight++
      setTimeout(() => {
        parkedMs = frameAfterSeek(ms / FRAME_MS) * FRAME_MS
        if (startsAt < Infinity) startsAt = performance.now()
        player.seeksInFlight--
        onDone()
      }, DELAY_MS.seek)
    }
  }
  openPlayers.add(player)
  return player
}

/** `Skia.Video`. `imageOf(player)` draws its current frame as the camera stored it, on its side. */
export const skiaVideo = (imageOf) => (uri) => {
  const player = simulate(uri, Math.floor)
  let hasFrame = false
  return Object.assign(player, {
    duration: () => 4000,
    framerate: () => 30,
    rotation: () => 90,
    setVolume: (volume) => { player.muted = volume === 0 },
    setLooping () {},
    seek: (ms) => player.seekTo(ms, () => { hasFrame ||= ms > 0 }),
    currentTime: () => player.frame() * FRAME_MS,
    nextImage: () => hasFrame ? imageOf(player) : null,
    dispose () {
      if (player.seeksInFlight) throw new Error('A seek would call back into a freed video')
      openPlayers.delete(player)
    }
  })
}

export function createVideoPlayer (uri) {
  const player = simulate(uri, Math.ceil)
  const listeners = new Set()
  const becomeReady = () => listeners.forEach((listener) => listener({ status: 'readyToPlay' }))
  setTimeout(becomeReady, DELAY_MS.load)
  Object.defineProperty(player, 'currentTime', { get: () => player.timeMs() / 1000, set: (sec) => player.seekTo(sec * 1000, becomeReady) })
  return Object.assign(player, {
    addListener (event, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    release: () => openPlayers.delete(player)
  })
}

export const VideoView = 'VideoView'
