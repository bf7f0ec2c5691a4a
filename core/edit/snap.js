import { beatTimesOf } from './beats.js'
import { roundToFrame } from './format.js'
import { spanOf } from './spans.js'
import { slotsOf } from './timeline.js'

/** The times that an item's edges are drawn to. Cuts move along with a trimmed clip, so only other items meet them. */
export function snapTimesOf (project, { list }) {
  const cuts = list === 'clips' ? [] : [0, ...slotsOf(project.clips).map((slot) => slot.endMs)]
  return list === 'music' ? cuts : [...cuts, ...beatTimesOf(project)]
}

/**
 * Each distance, in ms, at which a drag lines an item up with something. `edge` is 'startMs' or 'endMs' for a
 * trim, and nothing for a move.
 */
export function snapStopsOf (project, selection, edge, playheadMs) {
  const span = spanOf(project, selection)
  const times = snapTimesOf(project, selection)
  // Trimming a clip's start leaves that start where it is, and moves the cut at its end the other way.
  if (selection.list === 'clips' && edge === 'startMs') return [playheadMs - span.startMs, ...times.map((ms) => span.endMs - ms)]
  const edges = edge ? [span[edge]] : [span.startMs, span.endMs]
  return edges.flatMap((edgeMs) => [playheadMs, ...times].map((ms) => ms - edgeMs))
}

/** The nearest stop within reach of a dragged distance, or else that distance in whole frames. */
export function snapped (draggedMs, stops, reachMs) {
  const gap = (stop) => Math.abs(stop - draggedMs)
  const [nearest] = stops.filter((stop) => gap(stop) <= reachMs).sort((one, other) => gap(one) - gap(other))
  return nearest ?? roundToFrame(draggedMs)
}
