import { clamp } from '../numbers.js'
import { FRAME } from './format.js'

/* An overlay's art has a `size` of its own. `scale` multiplies it, and `rotation` turns it clockwise, in degrees. */

export const OVERLAY_SCALE = { min: 0.3, max: 5 }

// Room for what reaches beyond the art's box: swashes, stacked accents and shadows.
const BLEED = 40

const radians = (degrees) => degrees * Math.PI / 180

/** Frame pixels to one of the art's. It looks as large on a photo of any size as on a Vibe. */
export const overlayScale = ({ scale }, frame) => scale * Math.min(frame.width, frame.height) / FRAME.width

/** A pose within the limits: its centre in the frame, and its angle from -180 to 180. */
export const boundedPose = ({ x, y, scale, rotation }) => ({
  x: clamp(x, 0, 1),
  y: clamp(y, 0, 1),
  scale: clamp(scale, OVERLAY_SCALE.min, OVERLAY_SCALE.max),
  rotation: Math.abs(rotation) <= 180 ? rotation : rotation - 360 * Math.round(rotation / 360)
})

export function turned ({ x, y }, degrees) {
  const [cos, sin] = [Math.cos(radians(degrees)), Math.sin(radians(degrees))]
  return { x: x * cos - y * sin, y: x * sin + y * cos }
}

/** Whether a point of the frame is on the overlay, or within `slack` of it. */
export function overlayHolds (overlay, size, frame, point, slack) {
  const { x, y } = turned({ x: point.x - overlay.x * frame.width, y: point.y - overlay.y * frame.height }, -overlay.rotation)
  const half = overlayScale(overlay, frame) / 2
  return Math.abs(x) <= size.width * half + slack && Math.abs(y) <= size.height * half + slack
}

/** The size of an overlay's PNG: all of it that can be in the frame, with its centre in the middle. */
export function overlayImageSize (overlay, size, frame) {
  const [x, y] = [size.width, size.height].map((side) => (side / 2 + BLEED) * overlayScale(overlay, frame))
  const corners = [{ x, y }, { x, y: -y }].map((corner) => turned(corner, overlay.rotation))
  function span (axis, room) {
    const reach = Math.max(...corners.map((corner) => Math.abs(corner[axis])))
    return 2 * Math.ceil(Math.min(reach, Math.max(overlay[axis], 1 - overlay[axis]) * room))
  }
  return { width: span('x', frame.width), height: span('y', frame.height) }
}
