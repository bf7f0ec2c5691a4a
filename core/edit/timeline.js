import { sum } from '../numbers.js'
import { frameStartMs, nearestFrame } from './format.js'

// Half a second is 15 frames, so the side after the cut gets the odd one.
const FRAMES_BEFORE_CUT = 7
const FRAMES_AFTER_CUT = 8

export const clipLengthMs = ({ inMs, outMs, speed }) => (outMs - inMs) / speed

export const exactLengthMs = (clips) => sum(clips.map(clipLengthMs))

export const frameCountOf = (clips) => nearestFrame(exactLengthMs(clips))

export const durationOf = (clips) => frameStartMs(frameCountOf(clips))

export const holdsFrame = ({ startFrame, endFrame }, frame) => frame >= startFrame && frame < endFrame

const slotsByClips = new WeakMap()

/** Where each clip sits. Cuts are summed exactly and only then rounded, so errors never add up. */
export function slotsOf (clips) {
  if (slotsByClips.has(clips)) return slotsByClips.get(clips)
  let exactMs = 0
  const slots = clips.map((clip, index) => {
    const startFrame = nearestFrame(exactMs)
    exactMs += clipLengthMs(clip)
    const endFrame = nearestFrame(exactMs)
    return { clip, index, startFrame, endFrame, startMs: frameStartMs(startFrame), endMs: frameStartMs(endFrame) }
  })
  slotsByClips.set(clips, slots)
  return slots
}

/** The slot under a time; past the end, the last one. */
export function slotAt (clips, ms) {
  const slots = slotsOf(clips)
  return slots.find((slot) => ms < slot.endMs - 1e-6) ?? slots.at(-1)
}

export const slotOf = (clips, id) => slotsOf(clips).find(({ clip }) => clip.id === id)

export const sourceTimeAt = ({ clip, startMs }, ms) => clip.inMs + (ms - startMs) * clip.speed

export const timelineTimeOf = ({ clip, startMs }, sourceMs) => startMs + (sourceMs - clip.inMs) / clip.speed

/** The frames each transition takes: centred on its cut, and at most half of either clip. */
export function transitionWindows ({ clips, transitions }) {
  const slots = slotsOf(clips)
  const half = (slot) => Math.floor((slot.endFrame - slot.startFrame) / 2)
  return transitions.filter(({ afterClip }) => afterClip < slots.length - 1).map(({ afterClip, type }) => {
    const [from, to] = slots.slice(afterClip, afterClip + 2)
    const room = Math.min(half(from), half(to))
    return {
      type,
      from,
      to,
      startFrame: to.startFrame - Math.min(FRAMES_BEFORE_CUT, room),
      endFrame: to.startFrame + Math.min(FRAMES_AFTER_CUT, room)
    }
  })
}

export function effectWindow ({ atMs, durationMs }) {
  const startFrame = nearestFrame(atMs)
  return { startFrame, endFrame: Math.max(startFrame + 1, nearestFrame(atMs + durationMs)) }
}

export const overlayWindow = ({ startMs, endMs }) => ({ startFrame: nearestFrame(startMs), endFrame: nearestFrame(endMs) })
