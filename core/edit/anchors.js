import { FRAME_MS } from './format.js'
import { LANES } from './project.js'
import { slotAt, slotOf, sourceTimeAt, timelineTimeOf } from './timeline.js'

/** Ties a time to the picture under it. Null while the project has no clips. */
export function anchorAt (clips, ms) {
  const slot = slotAt(clips, ms)
  return slot ? { clipId: slot.clip.id, sourceMs: sourceTimeAt(slot, ms) } : null
}

/** Where an anchor's picture is now. One that is trimmed off waits at its clip's nearer edge. */
export function timeOfAnchor (clips, anchor) {
  const slot = slotOf(clips, anchor?.clipId)
  if (!slot) return 0
  const ms = timelineTimeOf(slot, anchor.sourceMs)
  return ms < slot.endMs - 1e-6 ? Math.max(ms, slot.startMs) : slot.endMs - FRAME_MS
}

/** Passes every anchor on one clip through `move`. */
export function moveAnchors (project, clipId, move) {
  const isOnClip = (anchor) => anchor?.clipId === clipId
  const moveItem = (item) => isOnClip(item.anchor) ? { ...item, anchor: move(item.anchor) } : item
  return {
    ...project,
    ...Object.fromEntries(LANES.map((lane) => [lane, project[lane].map(moveItem)])),
    cover: isOnClip(project.cover) ? move(project.cover) : project.cover
  }
}
