import { FRAME_MS } from '@sotto/core/edit/format'
import { durationOf, slotsOf } from '@sotto/core/edit/timeline'
import { clamp } from '@sotto/core/numbers'
import { needsDecoder, OWN_DECODERS } from './cast'
import { panesAt } from './shot'

const LOOKAHEAD_MS = 2000
const CLIPS_AHEAD = 2
// Enough to play on through a slow decode, or to have the right frame at hand after a stall.
const FRAMES_AHEAD = 6

const distinct = (panes) => panes.filter((pane, index) => panes.findIndex(({ key }) => key === pane.key) === index)

/** The panes of the clips that come next, each on its first frame. After the last frame, Play starts again from the first. */
export function clipsAfter (project, { clips }, ms) {
  const slots = slotsOf(clips)
  const isAtEnd = ms > durationOf(clips) - 1.5 * FRAME_MS
  const coming = isAtEnd ? slots.slice(0, 1) : slots.filter(({ startMs }) => startMs > ms && startMs < ms + LOOKAHEAD_MS)
  return coming.slice(0, CLIPS_AHEAD).map((slot) => panesAt(project, { slot, playedMs: 0 }))
}

/** How many of a slot's frames, after the one that its player is on, are about to show. */
export const framesSoonDue = ({ startFrame, endFrame }, frame) =>
  Math.max(0, Math.min(endFrame - 1, frame + FRAMES_AHEAD) - Math.max(startFrame, frame))

/** The panes that get a player, most urgent first. Only those that are `needed` may take the spare decoder. */
export function withinBudget (needed, welcome) {
  let left = clamp(distinct(needed).filter(needsDecoder).length, OWN_DECODERS, OWN_DECODERS + 1)
  return distinct([...needed, ...welcome]).filter((pane) => !needsDecoder(pane) || left-- > 0)
}
