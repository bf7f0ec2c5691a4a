import { frameShownAt } from '@sotto/core/edit/format'
import { frameCountOf } from '@sotto/core/edit/timeline'
import { clock } from '../state'

/** The project as a tile starts from: clips that fill it, and no effect or transition to hide the look on show. */
export const tileProject = (project) => ({
  ...project,
  effects: [],
  clips: project.clips.map((clip) => ({ ...clip, fit: 'cover', transition: null }))
})

export const playheadFrame = ({ clips }) => Math.min(frameShownAt(clock.now()), frameCountOf(clips) - 1)
