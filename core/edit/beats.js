import { durationOf } from './timeline.js'

/** When the music's beats fall on the timeline, in order. Empty unless its beats are known. */
export function beatTimesOf ({ assets, clips, music }, untilMs = durationOf(clips)) {
  const { beatsMs, durationMs } = assets[music?.assetId] ?? {}
  if (!beatsMs?.length) return []
  const endMs = Math.min(music.endMs ?? Infinity, untilMs)
  const times = []
  for (let loopMs = music.startMs - music.inMs % durationMs; loopMs < endMs; loopMs += durationMs) {
    times.push(...beatsMs.map((beatMs) => loopMs + beatMs))
  }
  return times.filter((ms) => ms >= music.startMs && ms < endMs)
}

export const nearestTo = (targetMs, times) =>
  times.reduce((best, ms) => Math.abs(ms - targetMs) < Math.abs(best - targetMs) ? ms : best)
