import { partsOf } from './sources.js'

// Stretches this close share a file: each cut reaches back to a keyframe, so two would overlap.
const JOIN_WITHIN_MS = 5000

const stretchOf = (clip, part) => ({ fromMs: part.inMs, toMs: part.inMs + clip.outMs - clip.inMs })

/** The stretches of one upload that an edit shows, in order and apart: `{ fromMs, toMs }` in the source's own time. */
export function stretchesInUse (edit, key) {
  const uses = edit.clips.flatMap((clip) => partsOf(clip).filter((part) => part.mediaKey === key).map((part) => stretchOf(clip, part)))
  const stretches = []
  for (const use of uses.sort((one, other) => one.fromMs - other.fromMs)) {
    const last = stretches.at(-1)
    if (last && use.fromMs - last.toMs < JOIN_WITHIN_MS) last.toMs = Math.max(last.toMs, use.toMs)
    else stretches.push(use)
  }
  return stretches
}

/** The same edit, showing a stretch of `key` from the file `id`, whose first frame is at `startMs` in the source. */
export function withExcerpt (edit, key, { id, fromMs, toMs, startMs }) {
  const isInside = (part) => part?.mediaKey === key && part.inMs >= fromMs && part.inMs < toMs
  const moved = (part) => isInside(part) ? { ...part, mediaKey: id, inMs: part.inMs - startMs } : part
  return {
    ...edit,
    clips: edit.clips.map((clip) => ({ ...moved(clip), outMs: clip.outMs - (isInside(clip) ? startMs : 0), partner: moved(clip.partner) }))
  }
}
