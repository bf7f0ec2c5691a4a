import { clamp } from '../../numbers.js'
import { FRAME_MS } from '../format.js'
import { spanOf } from '../spans.js'
import { durationOf } from '../timeline.js'
import { removeClip } from './clips.js'
import { moveInLane, removeFromLane } from './lanes.js'
import { changeMusic } from './music.js'

/** Slides a lane's item or the music along the timeline. Its start stays inside the Vibe. */
export function moveItem (project, selection, byMs) {
  const span = spanOf(project, selection)
  const startMs = clamp(span.startMs + byMs, 0, durationOf(project.clips) - FRAME_MS)
  if (Math.abs(startMs - span.startMs) < 1e-6) return project
  if (selection.list !== 'music') return moveInLane(project, selection.list, selection.id, startMs)
  const { music } = project
  return changeMusic(project, { startMs, endMs: music.endMs && startMs + music.endMs - music.startMs })
}

export function removeItem (project, { list, id }) {
  if (list === 'music') return { ...project, music: null }
  return list === 'clips' ? removeClip(project, id) : removeFromLane(project, list, id)
}
