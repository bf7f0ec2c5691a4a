import { timeOfAnchor } from './anchors.js'
import { itemOf } from './project.js'
import { durationOf, slotOf } from './timeline.js'

export const itemLengthMs = (item) => item.durationMs ?? item.outMs - item.inMs

function wholeSpanOf (clips, list, item) {
  if (list === 'clips') return slotOf(clips, item.id)
  if (list === 'music') return { startMs: item.startMs, endMs: item.endMs ?? Infinity }
  const startMs = timeOfAnchor(clips, item.anchor)
  return { startMs, endMs: startMs + itemLengthMs(item) }
}

/** The stretch of the Vibe that a clip, a lane's item or the music takes. What runs past the Vibe's end is left out. */
export function spanOf (project, selection) {
  const { startMs, endMs } = wholeSpanOf(project.clips, selection.list, itemOf(project, selection))
  const vibeMs = durationOf(project.clips)
  return { startMs: Math.min(startMs, vibeMs), endMs: Math.min(endMs, vibeMs) }
}
