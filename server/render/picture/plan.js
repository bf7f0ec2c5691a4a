import { FPS } from '@sotto/core/edit/format'
import { frameCountOf, slotsOf } from '@sotto/core/edit/timeline'
import { clamp } from '@sotto/core/numbers'

const LONGEST_SPAN_SEC = 8

export const lengthOf = ({ startFrame, endFrame }) => endFrame - startFrame

function divide (span, mostSeconds) {
  const seconds = Math.max(1, Math.round(lengthOf(span) / FPS))
  const count = Math.ceil(seconds / mostSeconds)
  const edge = (index) => index === count ? span.endFrame : span.startFrame + Math.round(seconds * index / count) * FPS
  return Array.from({ length: count }, (_, index) => ({ ...span, startFrame: edge(index), endFrame: edge(index + 1) }))
}

/** Runs of frames that are encoded apart and then joined. Each lies within one clip's `slot`. */
export function planSpans (edit, cores) {
  const mostSeconds = clamp(Math.ceil(frameCountOf(edit.clips) / FPS / cores / 2), 1, LONGEST_SPAN_SEC)
  return slotsOf(edit.clips).flatMap((slot) => divide({ slot, startFrame: slot.startFrame, endFrame: slot.endFrame }, mostSeconds))
}
