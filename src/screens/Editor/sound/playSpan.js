import { clock } from '../state'

/** Calls `onEnd` once, when the clock reaches `endMs` or is paused or moved first. Gives a function that cancels it. */
export function whenPlayingEnds (endMs, onEnd) {
  const unsubscribe = clock.subscribe((event) => {
    if (event === 'tick' && clock.now() < endMs) return
    unsubscribe()
    if (event === 'tick') clock.pause()
    onEnd?.()
  })
  return unsubscribe
}

export function playFrom (ms) {
  // A seek throws away the sound that is ready at the playhead.
  if (clock.now() !== ms) clock.seek(ms)
  clock.play()
}

export function playSpan ({ startMs, endMs }) {
  playFrom(startMs)
  whenPlayingEnds(endMs)
}
