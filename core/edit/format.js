export const FRAME = { width: 1080, height: 1920 }
export const FPS = 30
export const FRAME_MS = 1000 / FPS
export const SAMPLE_RATE = 48_000

/** Trims and WebM timestamps are rounded to milliseconds, so times this close are the same time. */
export const SAME_TIME_MS = 0.51

const PHOTO_LONG_SIDE = 2560

export const nearestFrame = (ms) => Math.round(ms * FPS / 1000 + 1e-9)

/** The frame on screen at a time. The nudge keeps a frame's own start, such as 33.333…, inside it. */
export const frameShownAt = (ms) => Math.floor(ms * FPS / 1000 + 1e-6)

export const frameStartMs = (frame) => frame * 1000 / FPS

export const roundToFrame = (ms) => frameStartMs(nearestFrame(ms))

/** The size of a photo post: the photo's own shape, never enlarged. */
export function photoFrame ({ width, height }) {
  const scale = Math.min(1, PHOTO_LONG_SIDE / Math.max(width, height))
  const scaled = (side) => Math.max(1, Math.round(side * scale))
  return { width: scaled(width), height: scaled(height) }
}
