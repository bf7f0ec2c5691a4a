import { EFFECTS } from '@sotto/core/edit/effects'
import { FILTERS } from '@sotto/core/edit/filters'
import { gradeYuv, rgbToYuv, veil, yuvToRgb } from '@sotto/core/edit/grade'
import { clamp, sum } from '@sotto/core/numbers'
import { gradeStyle } from '../android/gradeStyle'

const dot = (row, rgb) => sum(row.map((weight, channel) => weight * rgb[channel]))
const greyOf = (rgb) => dot([0.213, 0.715, 0.072], rgb)
const clamped = (rgb) => rgb.map((level) => clamp(level, 0, 1))

// The matrices of React Native's FilterHelper.kt.
const HUE_SINES = [[-0.213, -0.715, 0.928], [0.143, 0.14, -0.283], [-0.787, 0.715, 0.072]]
const ANDROID = {
  brightness: (rgb, amount) => rgb.map((level) => level * amount),
  contrast: (rgb, amount) => rgb.map((level) => (level - 0.5) * amount + 0.5),
  invert: (rgb, amount) => rgb.map((level) => level * (1 - 2 * amount) + amount),
  saturate: (rgb, amount) => rgb.map((level) => greyOf(rgb) + (level - greyOf(rgb)) * amount),
  hueRotate (rgb, angle) {
    const radians = parseFloat(angle) * Math.PI / 180
    return ANDROID.saturate(rgb, Math.cos(radians)).map((level, channel) => level + Math.sin(radians) * dot(HUE_SINES[channel], rgb))
  }
}

function asAndroidDraws ({ filter, wash }, rgb) {
  const filtered = clamped(filter.flatMap(Object.entries).reduceRight((color, [name, amount]) => ANDROID[name](color, amount), rgb))
  if (!wash) return filtered
  const washColor = wash.backgroundColor.match(/\d+/g)
  return filtered.map((level, channel) => level + (washColor[channel] / 255 - level) * wash.opacity)
}

const LEVELS = [0.1, 0.3, 0.5, 0.7, 0.9]
const COLORS = LEVELS.flatMap((red) => LEVELS.flatMap((green) => LEVELS.map((blue) => [red, green, blue])))

const GRADES = [
  ...Object.entries(FILTERS).map(([name, { grade }]) => [name, grade]),
  ...Object.entries(EFFECTS).flatMap(([name, { at }]) => [0, 0.25, 0.6].map((progress) => [`${name} at ${progress}`, at({ progress }).grade])),
  ['black', veil(0, 1)]
].filter(([, grade]) => grade)

test.each(GRADES)('Android’s view filters draw %s close to the render', (name, grade) => {
  const style = gradeStyle(grade)
  const errors = COLORS.flatMap((rgb) => {
    const rendered = clamped(yuvToRgb(gradeYuv(grade, rgbToYuv(rgb))))
    return asAndroidDraws(style, rgb).map((level, channel) => 255 * Math.abs(level - rendered[channel]))
  })
  expect(style.filter.flatMap(Object.values).every((amount) => parseFloat(amount) >= 0)).toBe(true)
  expect(sum(errors) / errors.length).toBeLessThanOrEqual(6)
})
