import { clamp } from '../numbers.js'
import { musicIdOf, partsOf, sourceIdOf } from './sources.js'
import { clipLengthMs, durationOf, slotsOf } from './timeline.js'

export const DEFAULT_MUSIC_VOLUME = 0.6
export const LOUDNESS = { targetLufs: -14, maxBoostDb: 12, truePeakDb: -1 }

const DUCK = { db: -12, attackMs: 150, releaseMs: 400 }
const MUSIC_FADE_OUT_MS = 1000
// Long enough that a cut through a waveform makes no click, too short to hear as a fade.
const EDGE_FADE_MS = 4

export const gainOfDb = (db) => 10 ** (db / 20)

const PLAIN = { speed: 1, loops: false, fadeOutMs: EDGE_FADE_MS }

function takeSounds (edit, vibeMs, lengthOf) {
  return edit.voiceovers.map((take, index) => ({
    ...PLAIN,
    role: 'take',
    index,
    sourceId: take.mediaKey,
    startMs: take.atMs,
    endMs: Math.min(vibeMs, take.atMs + Math.min(take.outMs ?? Infinity, lengthOf(take.mediaKey)) - take.inMs),
    inMs: take.inMs,
    volume: take.volume
  }))
}

function clipSounds (edit) {
  return slotsOf(edit.clips).flatMap(({ clip, index, startMs, endMs }) => partsOf(clip).map((part) => ({
    ...PLAIN,
    role: part === clip ? 'clip' : 'partner',
    index,
    sourceId: sourceIdOf(part),
    startMs,
    endMs: Math.min(endMs, startMs + clipLengthMs(clip)),
    inMs: part.inMs,
    speed: clip.speed,
    volume: part.volume
  })))
}

function musicSounds (edit, vibeMs) {
  if (!musicIdOf(edit)) return []
  return [{
    ...PLAIN,
    role: 'music',
    index: 0,
    sourceId: musicIdOf(edit),
    startMs: edit.musicStartMs,
    endMs: Math.min(edit.musicEndMs ?? vibeMs, vibeMs),
    inMs: edit.musicInMs,
    volume: edit.musicVolume,
    loops: true,
    fadeOutMs: MUSIC_FADE_OUT_MS
  }]
}

/** Every sound of an edit, placed on the timeline. `lengthOf(sourceId)` gives a take's whole length. */
export function soundsOf (edit, lengthOf) {
  const vibeMs = durationOf(edit.clips)
  const lasts = (sound) => sound.endMs > sound.startMs
  const takes = takeSounds(edit, vibeMs, lengthOf).filter(lasts)
  const others = [...clipSounds(edit), ...musicSounds(edit, vibeMs)].filter(lasts)
  return [
    ...others.map((sound) => ({ ...sound, ducksUnder: edit.ducking ? takes : [] })),
    ...takes.map((sound) => ({ ...sound, ducksUnder: [] }))
  ].filter((sound) => sound.volume > 0)
}

function duckAt (takes, ms) {
  let depth = 0
  for (const { startMs, endMs } of takes) {
    depth = Math.max(depth, Math.min(1, 1 + (ms - startMs) / DUCK.attackMs, 1 + (endMs - ms) / DUCK.releaseMs))
  }
  return gainOfDb(DUCK.db * depth)
}

/** A sound's linear gain at a time on the timeline, before the finished mix is levelled. */
export function gainAt (sound, ms) {
  const edge = clamp(Math.min((ms - sound.startMs) / EDGE_FADE_MS, (sound.endMs - ms) / sound.fadeOutMs), 0, 1)
  return sound.volume * edge * duckAt(sound.ducksUnder, ms)
}
