/*
 * A grade recolours in BT.709 YUV, with luma from 0 to 1 and chroma from -0.5 to 0.5:
 *   luma   = (luma - 0.5) * contrast + 0.5 + brightness
 *   chroma = chroma, turned by `hue` degrees from U towards V, * saturation + tint
 */
export const NEUTRAL = { brightness: 0, contrast: 1, saturation: 1, hue: 0, tint: [0, 0] }

const LUMA = { red: 0.2126, green: 0.7152, blue: 0.0722 }
const U_SPAN = 2 * (1 - LUMA.blue)
const V_SPAN = 2 * (1 - LUMA.red)

/** Hue turns on CSS's colour wheel, the only one that an Android view has. There, V counts this much against U. */
export const V_ON_WHEEL = V_SPAN / U_SPAN

export const grade = (changes) => ({ ...NEUTRAL, ...changes })

/** Mixes `amount` of a flat grey (0 is black, 1 is white) into the picture. */
export const veil = (level, amount) =>
  grade({ contrast: 1 - amount, saturation: 1 - amount, brightness: (level - 0.5) * amount })

export function gradeYuv ({ brightness, contrast, saturation, hue, tint }, [y, u, v]) {
  const [cos, sin] = [Math.cos, Math.sin].map((turn) => saturation * turn(hue * Math.PI / 180))
  return [(y - 0.5) * contrast + 0.5 + brightness, u * cos - v * sin * V_ON_WHEEL + tint[0], u * sin / V_ON_WHEEL + v * cos + tint[1]]
}

/** One grade that does `first` and then `second`. */
export function chainGrades (first, second) {
  const [midGrey, ...tint] = gradeYuv(second, [0.5 + first.brightness, ...first.tint])
  return {
    brightness: midGrey - 0.5,
    contrast: first.contrast * second.contrast,
    saturation: first.saturation * second.saturation,
    hue: first.hue + second.hue,
    tint
  }
}

export function rgbToYuv ([red, green, blue]) {
  const y = LUMA.red * red + LUMA.green * green + LUMA.blue * blue
  return [y, (blue - y) / U_SPAN, (red - y) / V_SPAN]
}

export function yuvToRgb ([y, u, v]) {
  const [red, blue] = [y + V_SPAN * v, y + U_SPAN * u]
  return [red, (y - LUMA.red * red - LUMA.blue * blue) / LUMA.green, blue]
}

/** The same grade as a row-major 4x5 RGBA matrix, as Skia takes it. */
export function colorMatrixOf (look) {
  const apply = (rgb) => yuvToRgb(gradeYuv(look, rgbToYuv(rgb)))
  const offset = apply([0, 0, 0])
  const primaries = [[1, 0, 0], [0, 1, 0], [0, 0, 1]].map(apply)
  const rows = offset.flatMap((shift, row) => [...primaries.map((column) => column[row] - shift), 0, shift])
  return [...rows, 0, 0, 0, 1, 0]
}
