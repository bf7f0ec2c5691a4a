import { yuvToRgb } from '@sotto/core/edit/grade'

/**
 * A grade as a view's `filter` and a see-through `wash` over it. The filters act alike on red, green and blue, so the wash
 * brings the tint, and the filters make up beforehand for the light that it takes and adds.
 */
export function gradeStyle ({ brightness, contrast, saturation, hue, tint }) {
  const shifts = yuvToRgb([0, ...tint])
  const least = Math.min(...shifts)
  const opacity = Math.max(...shifts) - least
  const gain = Math.max(1e-3, 2 * (0.5 + brightness + least)) / (1 - opacity)
  const slope = contrast / (1 - opacity) / gain
  return {
    // Android joins these into one matrix, last first. `invert` is a contrast that may be negative.
    filter: [
      { brightness: gain },
      slope < 0 ? { invert: (1 - slope) / 2 } : { contrast: slope },
      { saturate: contrast ? saturation / Math.abs(contrast) : 0 },
      { hueRotate: `${contrast < 0 ? hue + 180 : hue}deg` }
    ],
    wash: opacity ? { opacity, backgroundColor: `rgb(${shifts.map((shift) => Math.round(255 * (shift - least) / opacity))})` } : null
  }
}
