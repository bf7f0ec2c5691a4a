import { FILTERS } from '@sotto/core/edit/filters'
import { FRAME } from '@sotto/core/edit/format'
import { gradeYuv, rgbToYuv, yuvToRgb } from '@sotto/core/edit/grade'
import { backgroundColorOf, panesOf } from '@sotto/core/edit/layout'
import { sceneAt } from '@sotto/core/edit/scene'
import { vibeEditSchema } from '@sotto/core/edit/schema'
import { clamp, sum } from '@sotto/core/numbers'
import { quarterColorAt } from './_patterns.js'

export const graded = (rgb, grade) => grade
  ? yuvToRgb(gradeYuv(grade, rgbToYuv(rgb.map((level) => level / 255)))).map((level) => clamp(level, 0, 1) * 255)
  : rgb

const isInside = (...fractions) => fractions.every((fraction) => fraction >= 0 && fraction < 1)

function clipPainter (edit, clip, sizes) {
  const panes = panesOf(clip, (part) => sizes[part.mediaKey], FRAME)
  const background = [...Buffer.from(backgroundColorOf(edit).slice(1), 'hex')]
  return (x, y) => panes.reduce((under, { crop, box }) => {
    const [across, down] = [(x * FRAME.width - box.x) / box.width, (y * FRAME.height - box.y) / box.height]
    if (!isInside(across, down)) return under
    return graded(quarterColorAt(crop.x + across * crop.width, crop.y + down * crop.height), FILTERS[edit.filter]?.grade)
  }, background)
}

function scenePainter (edit, frame, sizes) {
  const { layers, camera, grade } = sceneAt(edit, frame)
  const painters = layers.map((layer) => clipPainter(edit, layer.slot.clip, sizes))
  const unmoved = (value, axis) => camera ? 0.5 + (value - 0.5 - camera[axis]) / camera.zoom : value
  return (seenX, seenY) => graded(layers.reduce((under, layer, index) => {
    const [x, y] = [unmoved(seenX, 'x') - layer.x, unmoved(seenY, 'y') - layer.y]
    if (!isInside(x, y) || x < 1 - layer.reveal) return under
    return painters[index](x, y).map((level, channel) => under[channel] + (level - under[channel]) * layer.opacity)
  }, [0, 0, 0]), grade)
}

/**
 * How far each decoded frame is, on average, from the scene that `core/edit` describes, painted point
 * by point. Every source shows the four quarters, and `sizes` has its size by key.
 */
export function differencesFromScene (project, sizes, frames) {
  const edit = vibeEditSchema.parse(project)
  return frames.map(({ data, width, height }, frame) => {
    const paint = scenePainter(edit, frame, sizes)
    const painted = Array.from({ length: width * height },
      (_, at) => paint((at % width + 0.5) / width, (Math.floor(at / width) + 0.5) / height))
    return sum(painted.flat().map((level, at) => Math.abs(level - data[at]))) / data.length
  })
}
