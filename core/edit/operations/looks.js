import { assertWithin, EDIT_LIMITS, Refusal, TEXT_LIMITS } from '../../limits.js'
import { clamp } from '../../numbers.js'
import { countCharacters } from '../../text.js'
import { DEFAULT_EFFECT_MS } from '../effects.js'
import { frameShownAt, frameStartMs } from '../format.js'
import { changeItem, withAsset } from '../project.js'
import { durationOf } from '../timeline.js'
import { addToLane, removeFromLane } from './lanes.js'

const LEAST_OVERLAY_MS = 1000
const COPY_OFFSET = 0.05

// Each new overlay takes the first of these heights that is free, so that it hides no other.
const ROWS = [0.5, 0.3, 0.7, 0.15, 0.85]

const find = (project, lane, id) => project[lane].find((item) => item.id === id)

/** The start of the frame at a time, or earlier if that leaves less than `lengthMs` before the end. */
const startFor = ({ clips }, ms, lengthMs) => frameStartMs(frameShownAt(clamp(durationOf(clips) - lengthMs, 0, ms)))

/** Changes a text or sticker. A new one is added, and lasts from `atMs` to the end. */
export function setOverlay (project, overlay, atMs) {
  assertWithin(TEXT_LIMITS.overlay, countCharacters(overlay.content))
  if (find(project, 'overlays', overlay.id)) return changeItem(project, 'overlays', overlay.id, overlay)
  const startMs = startFor(project, atMs, LEAST_OVERLAY_MS)
  const y = ROWS.find((row) => !project.overlays.some((other) => other.x === 0.5 && other.y === row)) ?? ROWS[0]
  const added = addToLane(project, 'overlays', { id: overlay.id, x: 0.5, y, scale: 1, rotation: 0 }, startMs)
  return changeItem(added, 'overlays', overlay.id, { durationMs: durationOf(project.clips) - startMs, ...overlay })
}

export function duplicateOverlay (project, id, copyId) {
  assertWithin(EDIT_LIMITS.overlays, project.overlays.length + 1)
  const overlay = find(project, 'overlays', id)
  const beside = (at) => at > 0.5 ? at - COPY_OFFSET : at + COPY_OFFSET
  return { ...project, overlays: [...project.overlays, { ...overlay, id: copyId, x: beside(overlay.x), y: beside(overlay.y) }] }
}

export function raiseOverlay (project, id) {
  if (project.overlays.at(-1).id === id) return project
  return { ...project, overlays: [...removeFromLane(project, 'overlays', id).overlays, find(project, 'overlays', id)] }
}

/** Changes an effect's type, or removes it if that is null. A new one starts at `atMs`. */
export function setEffect (project, { id, type }, atMs) {
  const effect = find(project, 'effects', id)
  if (type === (effect?.type ?? null)) return project
  if (!type) return removeFromLane(project, 'effects', id)
  if (effect) return changeItem(project, 'effects', id, { type })
  return addToLane(project, 'effects', { id, type, durationMs: DEFAULT_EFFECT_MS }, startFor(project, atMs, DEFAULT_EFFECT_MS))
}

export const setAllTransitions = (project, transition) => ({
  ...project,
  clips: project.clips.map((clip) => clip === project.clips.at(-1) ? clip : { ...clip, transition })
})

export function setBackgroundImage (project, asset) {
  if (asset.type !== 'image') throw new Refusal('A background has to be a photo')
  return { ...withAsset(project, asset), background: { type: 'image', value: asset.id } }
}
