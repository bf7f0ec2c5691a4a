import { EDIT_LIMITS } from '../../limits.js'
import { beatTimesOf, nearestTo } from '../beats.js'
import { frameStartMs, nearestFrame } from '../format.js'
import { clipLengthMs, exactLengthMs, slotsOf } from '../timeline.js'

// A clip makes up this much of the time that the clips before it lost. More would bring back footage trimmed off on purpose.
const CATCH_UP_MS = 500
const HAIR_MS = 1e-6

/** How many cuts miss the music's beats. */
export function cutsOffBeat (project) {
  const beatFrames = new Set(beatTimesOf(project).map(nearestFrame))
  return slotsOf(project.clips).slice(1).filter(({ startFrame }) => !beatFrames.has(startFrame)).length
}

/** Moves each cut to the nearest beat that the footage before it reaches. A cut away from the music keeps its clip's length. */
export function cutToBeat (project) {
  const { assets, clips, music } = project
  const beats = beatTimesOf(project, EDIT_LIMITS.durationMs.max).map((ms) => frameStartMs(nearestFrame(ms)))
  const spareMs = EDIT_LIMITS.durationMs.max - exactLengthMs(clips)
  let [startMs, oldCutMs] = [0, 0]

  function endOnBeat (clip) {
    const footageMs = assets[clip.assetId].type === 'image' ? Infinity : assets[clip.assetId].durationMs
    const latestMs = Math.min(startMs + clipLengthMs({ ...clip, outMs: footageMs }), oldCutMs + spareMs)
    const reached = beats.filter((ms) => ms >= startMs + EDIT_LIMITS.clipMs.min && ms <= latestMs + HAIR_MS)
    if (!reached.length || oldCutMs < music.startMs || oldCutMs > (music.endMs ?? Infinity)) return clip
    const beatMs = nearestTo(Math.min(oldCutMs, startMs + clipLengthMs(clip) + CATCH_UP_MS), reached)
    const outMs = Math.min(footageMs, clip.inMs + (beatMs - startMs) * clip.speed)
    return Math.abs(outMs - clip.outMs) < HAIR_MS ? clip : { ...clip, outMs }
  }

  const moved = clips.map((clip, index) => {
    oldCutMs += clipLengthMs(clip)
    const cut = index === clips.length - 1 ? clip : endOnBeat(clip)
    startMs += clipLengthMs(cut)
    return cut
  })
  return moved.every((clip, index) => clip === clips[index]) ? project : { ...project, clips: moved }
}
