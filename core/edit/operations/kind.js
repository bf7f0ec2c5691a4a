import { anchorAt } from '../anchors.js'
import { durationOf } from '../timeline.js'

/** One photo, with nothing that needs time to pass. */
export const canBePhoto = ({ assets, clips, effects, takes, music }) =>
  clips.length === 1 && assets[clips[0].assetId].type === 'image' && !clips[0].partner && !effects.length && !takes.length && !music

/** Turns a photo post into a Vibe or back. Its text and stickers show throughout. */
export function setKind (project, kind) {
  const clips = project.clips.map((clip) => ({ ...clip, fit: 'contain' }))
  const throughout = { anchor: anchorAt(clips, 0), durationMs: durationOf(clips) }
  return { ...project, kind, clips, cover: null, overlays: project.overlays.map((overlay) => ({ ...overlay, ...throughout })) }
}
