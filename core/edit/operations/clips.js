import { assertWithin, EDIT_LIMITS, Refusal } from '../../limits.js'
import { anchorAt, moveAnchors, timeOfAnchor } from '../anchors.js'
import { frameShownAt, frameStartMs, roundToFrame } from '../format.js'
import { changeItem, LANES } from '../project.js'
import { itemLengthMs } from '../spans.js'
import { clipLengthMs, durationOf, slotAt, slotOf, sourceTimeAt } from '../timeline.js'
import { fitted, insertClip } from './addClip.js'

const TOO_NEAR_A_CUT = 'That’s too near a cut. Move the playhead further into the clip to split it.'

export const without = (clips, id) => clips.filter((clip) => clip.id !== id)

/** The clip starting at another point of its footage, with its partner kept in step. */
export function startingAt (clip, inMs) {
  const partner = clip.partner && { ...clip.partner, inMs: Math.max(0, clip.partner.inMs + inMs - clip.inMs) }
  return { ...clip, inMs, partner }
}

export function moveClip (project, id, toIndex) {
  const { clip, index } = slotOf(project.clips, id)
  if (index === toIndex) return project
  const others = without(project.clips, id)
  return { ...project, clips: [...others.slice(0, toIndex), clip, ...others.slice(toIndex)] }
}

export function duplicateClip (project, id, copyId) {
  const { clip, index } = slotOf(project.clips, id)
  return insertClip(project, { ...clip, id: copyId }, index + 1)
}

/** Cuts the clip under a time in two, so that the frame shown then begins the second. */
export function splitClip (project, atMs, secondId) {
  const slot = slotAt(project.clips, atMs)
  const cutMs = sourceTimeAt(slot, frameStartMs(frameShownAt(atMs)))
  const first = { ...slot.clip, outMs: cutMs, transition: null }
  const second = { ...startingAt(slot.clip, cutMs), id: secondId }
  if (Math.min(clipLengthMs(first), clipLengthMs(second)) < EDIT_LIMITS.clipMs.min - 1e-7) throw new Refusal(TOO_NEAR_A_CUT)
  const split = insertClip(changeItem(project, 'clips', first.id, first), second, slot.index + 1)
  return moveAnchors(split, first.id, (anchor) => anchor.sourceMs > cutMs - 1e-3 ? { ...anchor, clipId: secondId } : anchor)
}

/** What was over the clip stays at its time, or moves back to end with the Vibe if that time is gone. */
export function removeClip (project, id) {
  const clips = without(project.clips, id)
  const vibeMs = durationOf(clips)
  function rescue (item) {
    if (item.anchor?.clipId !== id) return item
    const ms = timeOfAnchor(project.clips, item.anchor)
    return { ...item, anchor: anchorAt(clips, ms < vibeMs ? ms : Math.max(0, roundToFrame(vibeMs - itemLengthMs(item)))) }
  }
  const lanes = Object.fromEntries(LANES.map((lane) => [lane, project[lane].map(rescue)]))
  return { ...project, ...lanes, clips, cover: project.cover?.clipId === id ? null : project.cover }
}

/** A clip that becomes too long for the Vibe loses its end. */
export function setSpeed (project, id, speed) {
  assertWithin(EDIT_LIMITS.speed, speed)
  return changeItem(project, 'clips', id, fitted({ ...slotOf(project.clips, id).clip, speed }, without(project.clips, id)))
}
