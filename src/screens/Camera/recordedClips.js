import { addClip } from '@sotto/core/edit/operations/addClip'
import { changePartner, pairWithAsset } from '@sotto/core/edit/operations/duet'
import { changeItem } from '@sotto/core/edit/project'
import { EDIT_LIMITS, MEDIA_LIMITS, Refusal } from '@sotto/core/limits'

/* A shot is `{ asset, startedAt }`: one camera's file, and when its first frame was taken. */

/** The camera records through this countdown, so that it is surely running when the source starts. */
export const DUET_COUNTDOWN_MS = 3000

export const duetLayoutOf = (clip) => clip.partner?.layout ?? 'side'

const withPartner = (project, id, { asset, ...changes }) => changePartner(pairWithAsset(project, id, asset), id, changes)

/** Adds one recording as one clip that fills the frame, as the viewfinder did. Two cameras start together, one above the other. */
export function addRecording (project, { id, shots: [main, second] }) {
  const bothRunningAt = Math.max(main.startedAt, second?.startedAt ?? -Infinity)
  const inMs = bothRunningAt - main.startedAt
  const added = addClip(project, { id, asset: main.asset })
  const outMs = Math.min(main.asset.durationMs, inMs + added.clips.at(-1).outMs, inMs + MEDIA_LIMITS.recordingMs.max)
  const framed = changeItem(added, 'clips', id, { inMs, outMs, fit: 'cover' })
  return second ? withPartner(framed, id, { asset: second.asset, inMs: bothRunningAt - second.startedAt, layout: 'stack' }) : framed
}

/** Sets a recording beside a clip, without what was recorded before that clip began to play. */
export function addDuet (project, { clip, shot: { asset, startedAt }, sourceStartedAt }) {
  const inMs = Math.max(0, sourceStartedAt - startedAt)
  if (asset.durationMs - inMs < EDIT_LIMITS.clipMs.min) throw new Refusal('The recording ended before the clip began to play')
  return withPartner(project, clip.id, { asset, inMs, layout: duetLayoutOf(clip) })
}
