import { FRAME_MS } from '@sotto/core/edit/format'
import { useEffect } from 'react'
import { store } from '../../../state'
import { clock, editAtom } from '../state'

let stopWatching = () => {}

/** Plays a stretch once, to show a change, and comes to rest at `restMs`. A pause or a seek takes over from it. */
export function audition ({ fromMs, toMs, restMs }) {
  stopWatching()
  clock.seek(fromMs)
  clock.play()
  stopWatching = clock.subscribe((event) => {
    const isOver = clock.now() >= toMs
    if (event === 'tick' && !isOver) return
    stopWatching()
    if (event === 'seek' || !isOver) return
    clock.pause()
    clock.seek(restMs)
  })
}

/** Moves the playhead to a text or sticker that is not in the picture, so that changes to it can be seen. */
export function useOverlayInView (id) {
  useEffect(() => {
    const overlay = store.get(editAtom).overlays.find((item) => item.id === id)
    if (overlay && (clock.now() < overlay.startMs || clock.now() > overlay.endMs - FRAME_MS)) clock.seek(overlay.startMs + FRAME_MS / 2)
  }, [id])
}
