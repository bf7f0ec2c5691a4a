import { assertWithin, EDIT_LIMITS, Refusal } from '../../limits.js'
import { anchorAt, moveAnchors } from '../anchors.js'
import { withAsset } from '../project.js'
import { clipLengthMs, exactLengthMs } from '../timeline.js'

const PHOTO_CLIP_MS = 3000
const ROUNDING_MS = 1e-7

export const roomLeftMs = (clips) => EDIT_LIMITS.durationMs.max - exactLengthMs(clips)

export const wholeLengthMs = (asset) => asset.type === 'image' ? PHOTO_CLIP_MS : asset.durationMs

/** Where an asset's footage ends. A photo can be held for any time. */
export const footageEndMs = (asset) => asset.type === 'image' ? Infinity : asset.durationMs

export function assertHasPicture (asset) {
  if (asset.type === 'audio') throw new Refusal('This file has only sound. To use it, choose Music.')
}

/** The clip, with its end trimmed to the time that the other clips leave. */
export function fitted (clip, others) {
  assertWithin(EDIT_LIMITS.clipMs, clipLengthMs(clip) + ROUNDING_MS)
  const roomMs = roomLeftMs(others)
  if (clipLengthMs(clip) <= roomMs + ROUNDING_MS) return clip
  if (roomMs < EDIT_LIMITS.clipMs.min) throw new Refusal(EDIT_LIMITS.durationMs.message)
  return { ...clip, outMs: clip.inMs + roomMs * clip.speed }
}

export function insertClip (project, clip, index) {
  const { clips } = project
  assertWithin(EDIT_LIMITS.clips, clips.length + 1)
  return { ...project, clips: [...clips.slice(0, index), fitted(clip, clips), ...clips.slice(index)] }
}

/** Adds the whole asset as a clip, trimmed to the time that is left. */
export function addClip (project, { id, asset, index = project.clips.length }) {
  assertHasPicture(asset)
  const clip = {
    id,
    assetId: asset.id,
    inMs: 0,
    outMs: wholeLengthMs(asset),
    speed: 1,
    volume: 1,
    muted: false,
    fit: 'contain',
    focus: 0.5,
    transition: null,
    partner: null
  }
  const added = insertClip(withAsset(project, asset), clip, index)
  // What outlived the last clip has no anchor until there is a clip again.
  return project.clips.length ? added : { ...moveAnchors(added, undefined, () => anchorAt(added.clips, 0)), cover: null }
}
