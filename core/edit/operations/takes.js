import { assertWithin, EDIT_LIMITS, Refusal } from '../../limits.js'
import { clamp } from '../../numbers.js'
import { fullVolumeOf } from '../levels.js'
import { withAsset } from '../project.js'
import { spanOf } from '../spans.js'
import { durationOf } from '../timeline.js'
import { addToLane, removeFromLane } from './lanes.js'

// Less than this holds no word.
const LEAST_ROOM_MS = 300
const LEAST_TAKE_MS = 100

export const spanOfTake = (project, { id }) => spanOf(project, { list: 'takes', id })

function gapsBetweenTakes (project) {
  const spans = project.takes.map((take) => spanOfTake(project, take)).sort((one, other) => one.startMs - other.startMs)
  let freeMs = 0
  return [...spans, { startMs: durationOf(project.clips) }].map(({ startMs, endMs }) => {
    const gap = { startMs: freeMs, endMs: startMs }
    freeMs = Math.max(freeMs, endMs)
    return gap
  })
}

/** The stretch that a new take may fill: from the first free moment at or after `atMs` (or else from the start) up to the next take. */
export function roomForTake (project, atMs, replacedId) {
  const rest = removeFromLane(project, 'takes', replacedId)
  assertWithin(EDIT_LIMITS.takes, rest.takes.length + 1)
  const gaps = gapsBetweenTakes(rest)
  const fromPlayhead = gaps.map((gap) => ({ ...gap, startMs: Math.max(gap.startMs, atMs) }))
  const room = [...fromPlayhead, ...gaps].find(({ startMs, endMs }) => endMs - startMs >= LEAST_ROOM_MS)
  if (!room) throw new Refusal('There’s no room for another take. Trim or delete one, or add a clip.')
  return room
}

/** The part of a recording to keep. By the recorder's timer, its file begins at `delayMs` and the picture started at `cueMs`. */
export function trimLeadIn ({ cueMs, delayMs, fileMs, roomMs }) {
  const inMs = clamp(cueMs - delayMs, 0, fileMs)
  const outMs = Math.min(fileMs, inMs + roomMs)
  if (outMs - inMs < LEAST_TAKE_MS) throw new Refusal('That take was too short to keep')
  return { inMs, outMs }
}

/** Adds a take at a volume that suits its loudness, in place of the one with `replacedId`. */
export function addTake (project, { asset, atMs, replacedId, ...take }) {
  const rest = withAsset(removeFromLane(project, 'takes', replacedId), asset)
  return addToLane(rest, 'takes', { ...take, assetId: asset.id, volume: fullVolumeOf(asset) }, atMs)
}
