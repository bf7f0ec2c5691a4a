import { frameShownAt, frameStartMs } from '@sotto/core/edit/format'
import { slotAt } from '@sotto/core/edit/timeline'

const HELD_MS = 1000

// So slow that a second of it stays on one frame.
const CRAWL = 1e-4

function heldClip (clips, ms) {
  const { clip, startFrame, endFrame } = slotAt(clips, ms)
  const playedMs = frameStartMs(Math.min(frameShownAt(ms), endFrame - 1) - startFrame) * clip.speed
  const inMs = clip.inMs + playedMs
  const partner = clip.partner && { ...clip.partner, inMs: clip.partner.inMs + playedMs }
  return { ...clip, inMs, outMs: inMs + HELD_MS * CRAWL, speed: CRAWL, partner, fit: 'cover', transition: null }
}

/** What a tile starts from: the frames at the given times, each filling the tile for a second, with no effect or transition. */
export const tileProject = (project, ...times) => ({ ...project, effects: [], clips: times.map((ms) => heldClip(project.clips, ms)) })
