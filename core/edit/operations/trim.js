import { EDIT_LIMITS } from '../../limits.js'
import { clamp } from '../../numbers.js'
import { moveAnchors } from '../anchors.js'
import { roundToFrame } from '../format.js'
import { changeItem, itemOf } from '../project.js'
import { spanOf } from '../spans.js'
import { clipLengthMs, durationOf } from '../timeline.js'
import { footageEndMs, roomLeftMs } from './addClip.js'
import { startingAt } from './clips.js'
import { moveInLane } from './lanes.js'
import { changeMusic } from './music.js'

const SHORTEST_MS = EDIT_LIMITS.clipMs.min

const lengthOf = ({ startMs, endMs }) => endMs - startMs

const roomAfter = ({ project, span }) => durationOf(project.clips) - span.endMs

const footageBefore = (assets, part) => part && assets[part.assetId].type !== 'image' ? part.inMs : Infinity

const footageAfter = (assets, item) => footageEndMs(assets[item.assetId]) - item.outMs

// A photo has no first frame to stop at: pulled back past zero, its own time shifts along with its anchors.
function moveClipStart ({ project, item }, byMs) {
  const clip = startingAt(item, item.inMs + byMs * item.speed)
  const shiftMs = Math.max(0, -clip.inMs)
  const trimmed = changeItem(project, 'clips', clip.id, { ...clip, inMs: clip.inMs + shiftMs, outMs: clip.outMs + shiftMs })
  return shiftMs ? moveAnchors(trimmed, clip.id, (anchor) => ({ ...anchor, sourceMs: anchor.sourceMs + shiftMs })) : trimmed
}

const change = ({ project, list, item }, changes) => changeItem(project, list, item.id, changes)

const changeAndMove = (target, byMs, changes) =>
  moveInLane(change(target, changes), target.list, target.item.id, target.span.startMs + byMs)

/* For each kind of item and each of its edges: how far the edge can `reach` outwards, and how to `move` it. */

const CLIP_EDGES = {
  startMs: {
    reach: ({ project: { assets, clips }, item }) =>
      Math.min(roomLeftMs(clips), footageBefore(assets, item) / item.speed, footageBefore(assets, item.partner) / item.speed),
    move: moveClipStart
  },
  endMs: {
    reach: ({ project: { assets, clips }, item }) => Math.min(roomLeftMs(clips), footageAfter(assets, item) / item.speed),
    move: (target, byMs) => change(target, { outMs: target.item.outMs + byMs * target.item.speed })
  }
}

const TAKE_EDGES = {
  startMs: {
    reach: ({ item, span }) => Math.min(span.startMs, item.inMs),
    move: (target, byMs) => changeAndMove(target, byMs, { inMs: target.item.inMs + byMs })
  },
  endMs: {
    reach: (target) => Math.min(roomAfter(target), footageAfter(target.project.assets, target.item)),
    move: (target, byMs) => change(target, { outMs: target.item.inMs + lengthOf(target.span) + byMs })
  }
}

const LOOK_EDGES = {
  startMs: {
    reach: ({ span }) => span.startMs,
    move: (target, byMs) => changeAndMove(target, byMs, { durationMs: target.item.durationMs - byMs })
  },
  endMs: {
    reach: roomAfter,
    move: (target, byMs) => change(target, { durationMs: lengthOf(target.span) + byMs })
  }
}

const MUSIC_EDGES = {
  startMs: {
    reach: TAKE_EDGES.startMs.reach,
    move: ({ project, item, span }, byMs) =>
      changeMusic(project, { startMs: span.startMs + byMs, inMs: (item.inMs + byMs) % project.assets[item.assetId].durationMs })
  },
  endMs: {
    reach: roomAfter,
    move: (target, byMs) => changeMusic(target.project, { endMs: byMs < roomAfter(target) - 1e-6 ? target.span.endMs + byMs : null })
  }
}

const EDGES = { clips: CLIP_EDGES, takes: TAKE_EDGES, effects: LOOK_EDGES, overlays: LOOK_EDGES, music: MUSIC_EDGES }

/** Moves an item's `edge`, 'startMs' or 'endMs', by `byMs` of the timeline or as far as it goes. A clip's goes by whole frames. */
export function trimItem (project, selection, edge, byMs) {
  const { list } = selection
  const target = { project, list, item: itemOf(project, selection), span: spanOf(project, selection) }
  const { reach, move } = EDGES[list][edge]
  const [lengthMs, askedMs] = list === 'clips' ? [clipLengthMs(target.item), roundToFrame(byMs)] : [lengthOf(target.span), byMs]
  const [inwards, outwards] = [Math.max(0, lengthMs - SHORTEST_MS), Math.max(0, reach(target))]
  const movedMs = edge === 'startMs' ? clamp(askedMs, -outwards, inwards) : clamp(askedMs, -inwards, outwards)
  return Math.abs(movedMs) < 1e-6 ? project : move(target, movedMs)
}
