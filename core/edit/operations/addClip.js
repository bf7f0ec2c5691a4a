import { assertWithin, EDIT_LIMITS, Refusal } from '../../limits.js'
import { withAsset } from '../project.js'
import { exactLengthMs } from '../timeline.js'

export const PHOTO_CLIP_MS = 3000

export const roomLeftMs = (clips) => EDIT_LIMITS.durationMs.max - exactLengthMs(clips)

export const wholeLengthMs = (asset) => asset.type === 'image' ? PHOTO_CLIP_MS : asset.durationMs

/** Adds the whole asset as a clip, trimmed to the time that is left. */
export function addClip (project, { id, asset, index = project.clips.length }) {
  assertWithin(EDIT_LIMITS.clips, project.clips.length + 1)
  assertWithin(EDIT_LIMITS.clipMs, wholeLengthMs(asset))
  const outMs = Math.min(wholeLengthMs(asset), roomLeftMs(project.clips))
  if (outMs < EDIT_LIMITS.clipMs.min) throw new Refusal(EDIT_LIMITS.durationMs.message)
  const clip = {
    id,
    assetId: asset.id,
    inMs: 0,
    outMs,
    speed: 1,
    volume: 1,
    muted: false,
    fit: 'contain',
    focus: 0.5,
    transition: null,
    partner: null
  }
  return { ...withAsset(project, asset), clips: [...project.clips.slice(0, index), clip, ...project.clips.slice(index)] }
}
