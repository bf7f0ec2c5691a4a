import { FRAME, photoFrame } from './format.js'
import { partsOf } from './sources.js'

/*
 * A project is an edit as the device keeps it; `resolve` turns it into the edit of `schema.js`.
 *
 *   asset    { id, origin: 'device' | 'post' | 'track', type: 'video' | 'image' | 'audio', name,
 *              durationMs, width, height, hasAudio }. A device asset adds `file`, its name in the
 *              device's store. A post or track asset has the post's or track's id and adds `mediaKey`.
 *   clip     { id, assetId, inMs, outMs, speed, volume, muted, fit, focus, transition, partner }
 *   partner  { assetId, inMs, volume, muted, focus, layout }
 *   effect   { id, anchor, durationMs, type }
 *   overlay  { id, anchor, durationMs, type, content, style, x, y, scale, rotation }
 *   take     { id, anchor, assetId, inMs, outMs, volume }
 *   music    { assetId, inMs, startMs, endMs, volume }, with a null `endMs` for the Vibe's end
 *   anchor   { clipId, sourceMs }
 */
export const emptyProject = (kind = 'vibe') => ({
  kind,
  assets: {},
  clips: [],
  filter: null,
  background: null,
  effects: [],
  overlays: [],
  takes: [],
  music: null,
  ducking: true,
  cover: null
})

/** The lists whose items are anchored to a clip. */
export const LANES = ['effects', 'overlays', 'takes']

export const withAsset = (project, asset) => ({ ...project, assets: { ...project.assets, [asset.id]: asset } })

/** The project with `changes` merged into one item of `clips` or of a lane. */
export const changeItem = (project, list, id, changes) => ({
  ...project,
  [list]: project[list].map((item) => item.id === id ? { ...item, ...changes } : item)
})

export function frameOf ({ kind, assets, clips }) {
  return kind === 'photo' ? photoFrame(assets[clips[0].assetId]) : FRAME
}

/** The item that a selection, `{ list, id }`, names. A project has one piece of music, so that needs no id. */
export const itemOf = (project, { list, id }) => list === 'music' ? project.music : project[list].find((item) => item.id === id)

export function withoutUnusedAssets (project) {
  const { assets, clips, takes, music, background } = project
  const used = new Set([...clips.flatMap(partsOf), ...takes, music].map((item) => item?.assetId)).add(background?.value)
  const kept = Object.entries(assets).filter(([id]) => used.has(id))
  return kept.length < Object.keys(assets).length ? { ...project, assets: Object.fromEntries(kept) } : project
}
