import { clamp } from '../../numbers.js'
import { nearestTo } from '../beats.js'
import { volumeAtLevel } from '../levels.js'
import { DEFAULT_MUSIC_VOLUME } from '../mix.js'
import { withAsset } from '../project.js'
import { partsOf } from '../sources.js'

const LEAST_REST_MS = 100

export const assetOfTrack = ({ id, title, fileKey, durationSec, bpm, beatsMs, peaks }) => (
  { id, origin: 'track', type: 'audio', name: title, mediaKey: fileKey, durationMs: durationSec * 1000, hasAudio: true, bpm, beatsMs, peaks }
)

/** Makes an asset the music, at a volume that suits its loudness. It keeps the place of the music that it replaces. */
export function setMusic (project, asset) {
  const { startMs = 0, endMs = null } = project.music ?? {}
  const music = { assetId: asset.id, inMs: 0, startMs, endMs, volume: volumeAtLevel(asset, DEFAULT_MUSIC_VOLUME) }
  return { ...withAsset(project, asset), music }
}

export const changeMusic = (project, changes) => ({ ...project, music: { ...project.music, ...changes } })

/** Starts the music later or earlier in its track. */
export function slideMusic (project, byMs) {
  const { assetId, inMs } = project.music
  return changeMusic(project, { inMs: clamp(inMs + byMs, 0, Math.max(0, project.assets[assetId].durationMs - LEAST_REST_MS)) })
}

export function startOnBeat (project) {
  const { beatsMs } = project.assets[project.music.assetId]
  return beatsMs?.length ? changeMusic(project, { inMs: nearestTo(project.music.inMs, [0, ...beatsMs]) }) : project
}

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
