import { EDIT_LIMITS } from '../../limits.js'
import { moveAnchors } from '../anchors.js'
import { changeItem, withAsset } from '../project.js'
import { clipLengthMs, slotOf } from '../timeline.js'
import { assertHasPicture, fitted, footageEndMs, insertClip } from './addClip.js'
import { removeClip, without } from './clips.js'

const asPartner = ({ assetId, inMs, volume, muted, focus }, layout = 'stack') => ({ assetId, inMs, volume, muted, focus, layout })

/** A clip's partner as a clip of its own, for as much of the duet as its footage lasts. */
function partnerAlone ({ assets }, clip) {
  const { layout, ...part } = clip.partner
  const outMs = Math.min(part.inMs + clip.outMs - clip.inMs, footageEndMs(assets[part.assetId]))
  return { ...clip, ...part, outMs, partner: null }
}

const carryAnchors = (project, from, to) =>
  moveAnchors(project, from.id, ({ sourceMs }) => ({ clipId: to.id, sourceMs: sourceMs - from.inMs + to.inMs }))

const replaceClip = (project, clip, replacement) =>
  carryAnchors(changeItem(project, 'clips', clip.id, fitted(replacement, without(project.clips, clip.id))), clip, replacement)

export function pairWithAsset (project, id, asset) {
  assertHasPicture(asset)
  const partner = asPartner({ assetId: asset.id, inMs: 0, volume: 1, muted: false, focus: 0.5 })
  return changeItem(withAsset(project, asset), 'clips', id, { partner })
}

/** Takes the following clip off the timeline and shows it along with this one. */
export function pairWithNext (project, id) {
  const { clip, index } = slotOf(project.clips, id)
  const next = project.clips[index + 1]
  const paired = changeItem(project, 'clips', id, { partner: asPartner(next), transition: next.transition })
  return removeClip(carryAnchors(paired, next, clip), next.id)
}

export const changePartner = (project, id, changes) =>
  changeItem(project, 'clips', id, { partner: { ...slotOf(project.clips, id).clip.partner, ...changes } })

export function swapPartner (project, id) {
  const { clip } = slotOf(project.clips, id)
  return replaceClip(project, clip, { ...partnerAlone(project, clip), partner: asPartner(clip, clip.partner.layout) })
}

export const removePartner = (project, id) => changeItem(project, 'clips', id, { partner: null })

/** Ends a duet, putting the partner after its clip. */
export function separatePartner (project, id, partnerId) {
  const { clip, index } = slotOf(project.clips, id)
  const alone = changeItem(project, 'clips', id, { partner: null, transition: null })
  return insertClip(alone, { ...partnerAlone(project, clip), id: partnerId }, index + 1)
}

function dropFromClip (project, clip, assetId) {
  const isPartner = clip.partner?.assetId === assetId
  if (clip.assetId !== assetId) return isPartner ? removePartner(project, clip.id) : project
  const heir = clip.partner && !isPartner && partnerAlone(project, clip)
  return heir && clipLengthMs(heir) >= EDIT_LIMITS.clipMs.min ? replaceClip(project, clip, heir) : removeClip(project, clip.id)
}

/** Takes every use of a source out. The other half of a duet stays, as a clip. */
export function removeSource (project, assetId) {
  const music = project.music?.assetId === assetId ? null : project.music
  return project.clips.reduce((edited, clip) => dropFromClip(edited, clip, assetId), { ...project, music })
}
