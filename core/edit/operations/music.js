import { volumeAtLevel } from '../levels.js'
import { DEFAULT_MUSIC_VOLUME } from '../mix.js'
import { withAsset } from '../project.js'
import { partsOf } from '../sources.js'

/** Makes an asset the music, at a volume that suits its loudness. It keeps the place of the music that it replaces. */
export function setMusic (project, asset) {
  const { startMs = 0, endMs = null } = project.music ?? {}
  const music = { assetId: asset.id, inMs: 0, startMs, endMs, volume: volumeAtLevel(asset, DEFAULT_MUSIC_VOLUME) }
  return { ...withAsset(project, asset), music }
}

export const changeMusic = (project, changes) => ({ ...project, music: { ...project.music, ...changes } })

/** Passes every clip and every duet partner through `change`. */
export function mapParts (project, change) {
  const clips = project.clips.map((clip) => ({ ...change(clip), partner: clip.partner && change(clip.partner) }))
  return { ...project, clips }
}

export const setSourcesMuted = (project, assetIds, muted) =>
  mapParts(project, (part) => assetIds.includes(part.assetId) ? { ...part, muted } : part)

/** The sources whose own song an edit has just put under the music. One that the user unmuted earlier is left alone. */
export function newRivalSongs (before, after) {
  if (!after.music) return []
  const settled = before.music?.assetId === after.music.assetId ? before.clips.flatMap(partsOf).map((part) => part.assetId) : []
  const heard = after.clips.flatMap(partsOf).filter((part) => !part.muted && part.volume > 0).map((part) => part.assetId)
  return [...new Set(heard)].filter((id) => (after.assets[id].hasMusic || id === after.music.assetId) && !settled.includes(id))
}
