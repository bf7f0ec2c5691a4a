import { FRAME } from '@sotto/core/edit/format'

/** A photo's size once it is no longer than `longSide`. */
export function stillSize ({ width, height }, longSide = FRAME.height) {
  const scale = Math.min(1, longSide / Math.max(width, height))
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) }
}
