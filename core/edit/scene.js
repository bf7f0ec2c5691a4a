import { clamp } from '../numbers.js'
import { EFFECTS } from './effects.js'
import { frameStartMs } from './format.js'
import { chainGrades } from './grade.js'
import { effectWindow, holdsFrame, overlayWindow, slotAt, transitionWindows } from './timeline.js'
import { TRANSITIONS } from './transitions.js'

const CLOSEST_ZOOM = 3

const progressIn = ({ startFrame, endFrame }, frame) => (frame - startFrame) / (endFrame - startFrame)

// Outside its own slot a clip holds its edge frame, so trimmed-off footage never shows.
function layerOf (slot, frame, pose) {
  const heldFrame = clamp(frame, slot.startFrame, slot.endFrame - 1)
  const playedMs = frameStartMs(heldFrame - slot.startFrame) * slot.clip.speed
  return { slot, playedMs, opacity: 1, x: 0, y: 0, reveal: 1, ...pose }
}

function transitionAt (window, frame) {
  const cut = window.to.startFrame
  const isPastCut = frame >= cut
  const nearness = 1 - (frame - cut) / ((isPastCut ? window.endFrame : window.startFrame) - cut)
  const step = TRANSITIONS[window.type].at({ progress: progressIn(window, frame), isPastCut, nearness })
  const layers = ['from', 'to'].filter((side) => step[side]).map((side) => layerOf(window[side], frame, step[side]))
  return { layers, grade: step.grade }
}

function clipsAt (edit, frame) {
  const window = transitionWindows(edit).find((candidate) => holdsFrame(candidate, frame))
  if (window) return transitionAt(window, frame)
  const slot = slotAt(edit.clips, frameStartMs(frame))
  return { layers: slot ? [layerOf(slot, frame)] : [] }
}

function effectsAt (edit, frame) {
  return edit.effects.flatMap((effect) => {
    const window = effectWindow(effect)
    if (!holdsFrame(window, frame)) return []
    return EFFECTS[effect.type].at({ progress: progressIn(window, frame), frame: frame - window.startFrame })
  })
}

function chainCameras (first, second) {
  const zoom = Math.min(first.zoom * second.zoom, CLOSEST_ZOOM)
  const move = (axis) => clamp(first[axis] * second.zoom + second[axis], (1 - zoom) / 2, (zoom - 1) / 2)
  return { zoom, x: move('x'), y: move('y') }
}

function chained (steps, name, chain) {
  const present = steps.map((step) => step[name]).filter(Boolean)
  return present.length ? present.reduce(chain) : null
}

/**
 * What one frame shows, for preview and render alike. Each layer is the background with its clip's
 * filtered panes on it, each source at `part.inMs + playedMs`. `camera` and `grade` (null when idle)
 * then change that whole picture, and the overlays go on top.
 */
export function sceneAt (edit, frame) {
  const clips = clipsAt(edit, frame)
  const steps = [clips, ...effectsAt(edit, frame)]
  return {
    layers: clips.layers,
    camera: chained(steps, 'camera', chainCameras),
    grade: chained(steps, 'grade', chainGrades),
    overlays: edit.overlays.filter((overlay) => holdsFrame(overlayWindow(overlay), frame))
  }
}
