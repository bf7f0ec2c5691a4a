import { FPS, SAME_TIME_MS } from '@sotto/core/edit/format'
import { sceneAt } from '@sotto/core/edit/scene'
import { sourceIdOf } from '@sotto/core/edit/sources'
import { slotsOf } from '@sotto/core/edit/timeline'
import { clamp, sum } from '@sotto/core/numbers'

const LONGEST_SPAN_SEC = 8
const LAST_THREADS = 2
const SAME_SEC = SAME_TIME_MS / 1000

export const lengthOf = ({ startFrame, endFrame }) => endFrame - startFrame

export const scenesOf = (edit, span) => Array.from({ length: lengthOf(span) }, (_, step) => sceneAt(edit, span.startFrame + step))

/** On a video's own clock: the time that a part has reached, and the time from which its frames are trimmed off. */
export function playedRange (video, { clip, part, playedMs }) {
  const secAt = (ms) => video.startSec + (part.inMs + ms) / 1000
  const endSec = secAt(clip.outMs - clip.inMs) - SAME_SEC
  return { fromSec: Math.min(secAt(playedMs) + SAME_SEC, endSec - SAME_SEC, video.startSec + video.lengthSec), endSec }
}

const isUntouched = ({ layers, camera, grade, overlays }) => layers.length === 1 && !camera && !grade && !overlays.length

/** The whole GOPs of a Vibe that a slot shows just as they are. `copyFrom` is a GOP's first frame in that Vibe. */
function untouchedGops (edit, slot, video) {
  const { clip } = slot
  if (!video.gops || edit.filter || clip.partner || clip.speed !== 1) return []
  const { fromSec, endSec } = playedRange(video, { clip, part: clip, playedMs: 0 })
  const framesTo = (sec) => (sec - video.startSec) * FPS
  const shift = slot.startFrame - Math.floor(framesTo(fromSec))
  const lastEdge = Math.min(slot.endFrame, Math.ceil(framesTo(endSec)) + shift)
  // A span of one frame would put two keyframes side by side with the same id, which H.264 forbids.
  const fits = (edge) => edge >= slot.startFrame && edge <= lastEdge && edge !== slot.startFrame + 1 && edge !== slot.endFrame - 1
  const edges = [...video.keyframeSecs, video.startSec + video.lengthSec].map((sec) => Math.round(framesTo(sec)) + shift).filter(fits)
  return edges.slice(1)
    .map((endFrame, index) => ({ slot, startFrame: edges[index], endFrame, copyFrom: edges[index] - shift }))
    .filter((gop) => scenesOf(edit, gop).every(isUntouched))
}

function gapsAround (slot, copies) {
  const starts = [slot.startFrame, ...copies.map((copy) => copy.endFrame)]
  return starts.map((startFrame, index) => ({ slot, startFrame, endFrame: copies[index]?.startFrame ?? slot.endFrame })).filter(lengthOf)
}

function divide (span, mostSeconds) {
  const seconds = Math.max(1, Math.round(lengthOf(span) / FPS))
  const count = Math.ceil(seconds / mostSeconds)
  const edge = (index) => index === count ? span.endFrame : span.startFrame + Math.round(seconds * index / count) * FPS
  return Array.from({ length: count }, (_, index) => ({ ...span, startFrame: edge(index), endFrame: edge(index + 1) }))
}

/**
 * The picture as spans: runs of frames, each within one clip's `slot`, that are made apart and then
 * joined. `copies` come from a published Vibe; `encodes` are listed longest first, so the cores finish together.
 */
export function planSpans (edit, pictures, cores) {
  const slots = slotsOf(edit.clips)
  const copies = slots.map((slot) => untouchedGops(edit, slot, pictures.get(sourceIdOf(slot.clip))))
  const gaps = slots.flatMap((slot) => gapsAround(slot, copies[slot.index]))
  const mostSeconds = clamp(Math.ceil(sum(gaps.map(lengthOf)) / FPS / cores), 1, LONGEST_SPAN_SEC)
  const encodes = gaps.flatMap((gap) => divide(gap, mostSeconds)).sort((one, other) => lengthOf(other) - lengthOf(one))
  // The last span on each core gets more threads, to take up the cores that the others leave.
  const withThreads = (span, index) => ({ ...span, threads: index < encodes.length - cores ? 1 : Math.min(cores, LAST_THREADS) })
  return { copies: copies.flat(), encodes: encodes.map(withThreads) }
}
