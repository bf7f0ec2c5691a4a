import { clamp } from '@sotto/core/numbers'

/** The one clock that picture, sound and timeline follow. Listeners hear 'play', 'pause', 'seek' and, each frame, 'tick'. */
export function createClock (durationOf) {
  const listeners = new Set()
  let positionMs = 0
  let startedAt = null
  let frameRequest

  const isPlaying = () => startedAt !== null
  const now = () => clamp(positionMs + (isPlaying() ? performance.now() - startedAt : 0), 0, durationOf())
  const tell = (event) => listeners.forEach((listener) => listener(event))

  function pause () {
    if (!isPlaying()) return
    positionMs = now()
    startedAt = null
    cancelAnimationFrame(frameRequest)
    tell('pause')
  }

  function tick () {
    if (now() >= durationOf()) return pause()
    frameRequest = requestAnimationFrame(tick)
    tell('tick')
  }

  function seek (ms) {
    positionMs = clamp(ms, 0, durationOf())
    if (isPlaying()) startedAt = performance.now()
    tell('seek')
  }

  function play () {
    if (isPlaying()) return
    if (now() >= durationOf()) seek(0)
    startedAt = performance.now()
    frameRequest = requestAnimationFrame(tick)
    tell('play')
  }

  function subscribe (listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return { now, isPlaying, play, pause, seek, subscribe }
}
