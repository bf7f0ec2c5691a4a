import { FPS } from '@sotto/core/edit/format'
import { gradeYuv, NEUTRAL, V_ON_WHEEL } from '@sotto/core/edit/grade'
import { AS_BT709 } from '../../media/conform.js'
import { PLANES } from '../../media/toneMap.js'
import { enabledFor, perFrame } from './frames.js'

// `hue` treats U and V alike, so V is put on the wheel's scale first.
const turnFilters = (degrees) => [`lutyuv=v=(val-128)*${V_ON_WHEEL.toFixed(4)}+128.5`, `hue=h='${degrees}'`]

/** Once its hue is turned, a grade is a straight line on each plane. */
function linesOf (grade) {
  const vScale = grade.hue ? V_ON_WHEEL : 1
  const [atZero, atOne] = [0, 1].map((value) => gradeYuv({ ...grade, hue: 0 }, [value, value, value / vScale]))
  return PLANES.map(({ name, zero, span }, plane) => {
    const slope = Number((atOne[plane] - atZero[plane]).toFixed(4))
    return { name, slope, offset: zero * (1 - slope) + span * atZero[plane] }
  })
}

const tablesOf = (grade) => linesOf(grade).map(({ name, slope, offset }) => ({ name, table: `val*${slope}+${(offset + 0.5).toFixed(2)}` }))

function flatFrame (graph, { width, height }, levels) {
  const fill = `lutyuv=${PLANES.map(({ name }, plane) => `${name}=${Math.round(levels[plane])}`).join(':')}`
  return graph.pipe([], [`color=size=${width}x${height}:rate=${FPS}`, 'format=yuv420p', 'trim=end_frame=1', fill, AS_BT709])
}

export const drawColor = (graph, size, yuv) => flatFrame(graph, size, PLANES.map(({ zero, span }, plane) => zero + span * yuv[plane]))

/** `eq` gives the slopes, and leaves mid-grey at 127 on each plane that it touches. A flat frame, less 128, adds the rest. */
function gradeByArithmetic (graph, stream, grade, size) {
  const lines = linesOf(grade)
  const sloped = graph.pipe(stream, [`eq=contrast=${lines[0].slope}:saturation=${lines[1].slope}`])
  const shifts = lines.map(({ slope, offset }) => slope * 128 + offset + Number(slope !== 1))
  return graph.pipe([sloped, flatFrame(graph, size, shifts)], ['blend=all_mode=grainmerge'])
}

// Only there are `eq` and `blend` vectorised, which makes the pair three times as fast as a table.
const HAS_FAST_ARITHMETIC = process.arch === 'x64'

/** A stream of `picture`'s frames, at a size, in one grade. */
export function drawGraded (graph, stream, grade, { picture, size }) {
  if (HAS_FAST_ARITHMETIC && !grade.hue && !picture.isStill) return gradeByArithmetic(graph, stream, grade, size)
  const tables = `lutyuv=${tablesOf(grade).map(({ name, table }) => `${name}=${table}`).join(':')}`
  return graph.pipe(stream, [...grade.hue ? turnFilters(grade.hue) : [], tables])
}

/** Filters that give each frame its own grade, or leave it alone where that is null. */
export function timedGradeFilters (grades) {
  const commandsFor = (grade) => tablesOf(grade).map(({ name, table }) => `lutyuv@timed ${name} ${table}`).join(',')
  const cues = grades.flatMap((grade, frame) => grade ? `${(Math.max(0, frame - 0.5) / FPS).toFixed(4)} ${commandsFor(grade)}` : [])
  if (!cues.length) return []
  const hues = grades.map((grade) => (grade ?? NEUTRAL).hue)
  return [
    ...hues.some(Boolean) ? turnFilters(perFrame(hues)).map((filter) => `${filter}:${enabledFor(hues)}`) : [],
    `sendcmd=c='${cues.join(';')}'`,
    `lutyuv@timed=${enabledFor(grades)}`
  ]
}
