import { panesOf } from '@sotto/core/edit/layout'
import { boundedPose, overlayHolds } from '@sotto/core/edit/overlays'
import { changeItem, frameOf } from '@sotto/core/edit/project'
import { slotAt } from '@sotto/core/edit/timeline'
import { clamp } from '@sotto/core/numbers'
import { feelTick } from '../../../device/haptics'
import { store } from '../../../state'
import { clock, commitEdit, previewEdit, projectAtom, select } from '../state'
import { NO_SNAPS, selectedOverlayAtom, shownOverlaysAtom, snapsAtom } from './state'

/*
 * A grip is what a gesture has hold of: a function of the whole move so far, `{ x, y, scale, rotation }`.
 * Places and moves are in fractions of the frame.
 */

const FINGER_SLACK = 0.05
const SNAP = { fraction: 0.02, degrees: 4 }

export const NO_MOVE = { x: 0, y: 0, scale: 1, rotation: 0 }

const inFrame = ({ x, y }, frame) => ({ x: x * frame.width, y: y * frame.height })

/** The overlay at a place: the selected one if it is there, or else the topmost. */
export function overlayAt (place) {
  const frame = frameOf(store.get(projectAtom))
  const hits = store.get(shownOverlaysAtom)
    .filter((overlay) => overlayHolds(overlay, overlay.size, frame, inFrame(place, frame), FINGER_SLACK * frame.width))
  return hits.find((overlay) => overlay === store.get(selectedOverlayAtom)) ?? hits.at(-1)
}

function snapped (pose, move) {
  const rightAngle = 90 * Math.round(pose.rotation / 90)
  const isMoved = move.x !== 0 || move.y !== 0
  const snaps = {
    x: isMoved && Math.abs(pose.x - 0.5) < SNAP.fraction,
    y: isMoved && Math.abs(pose.y - 0.5) < SNAP.fraction / 2,
    rotation: move.rotation !== 0 && Math.abs(pose.rotation - rightAngle) < SNAP.degrees
  }
  if (Object.keys(snaps).some((part) => snaps[part] && !store.get(snapsAtom)[part])) feelTick()
  store.set(snapsAtom, snaps)
  return { ...pose, ...snaps.x && { x: 0.5 }, ...snaps.y && { y: 0.5 }, ...snaps.rotation && { rotation: rightAngle } }
}

// Text still being typed is an unfinished edit, which the gesture's own would replace.
function takeHold () {
  commitEdit()
  clock.pause()
}

export function letGo () {
  commitEdit()
  store.set(snapsAtom, NO_SNAPS)
}

export function gripOverlay ({ id, x, y, scale, rotation }) {
  takeHold()
  select({ list: 'overlays', id })
  return (move) => {
    const pose = boundedPose({ x: x + move.x, y: y + move.y, scale: scale * move.scale, rotation: rotation + move.rotation })
    previewEdit((project) => changeItem(project, 'overlays', id, snapped(pose, move)))
  }
}

/** Slides the picture of the clip, or half of a duet, at a place. Null where all of it already shows. */
export function gripFraming (place) {
  const project = store.get(projectAtom)
  const frame = frameOf(project)
  const { clip } = slotAt(project.clips, clock.now())
  const { x, y } = inFrame(place, frame)
  const pane = panesOf(clip, (part) => project.assets[part.assetId], frame)
    .findLast(({ box }) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height)
  if (!pane || pane.crop.width * pane.crop.height > 0.999) return null
  const [axis, side] = pane.crop.width < pane.crop.height ? ['x', 'width'] : ['y', 'height']
  const overflow = (pane.box[side] / pane.crop[side] - pane.box[side]) / frame[side]
  takeHold()
  return (move) => {
    const focus = clamp(pane.part.focus - move[axis] / overflow, 0, 1)
    previewEdit((before) => changeItem(before, 'clips', clip.id, pane.part === clip ? { focus } : { partner: { ...clip.partner, focus } }))
  }
}
