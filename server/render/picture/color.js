import { FPS } from '@sotto/core/edit/format'
import { gradeYuv, NEUTRAL, V_ON_WHEEL } from '@sotto/core/edit/grade'
import { PLANES } from '../../media/toneMap.js'
import { enabledFor, perFrame } from './frames.js'

// `hue` treats U and V alike, so V is put on the wheel's scale first.
const turnFilters = (degrees) => [`lutyuv=v=(val-128)*${V_ON_WHEEL.toFixed(4)}+128.5`, `hue=h='${degrees}'`]

/** Once its hue is turned, a grade is a straight line on each plane. */
function tablesOf (grade) {
  const vScale = grade.hue ? V_ON_WHEEL : 1
  const [atZero, atOne] = [0, 1].map((value) => gradeYuv({ ...grade, hue: 0 }, [value, value, value / vScale]))
  return PLANES.map(({ name, zero, span }, plane) => {
    const slope = atOne[plane] - atZero[plane]
    return { name, table: `val*${slope.toFixed(4)}+${(zero * (1 - slope) + span * atZero[plane] + 0.5).toFixed(2)}` }
  })
}

export const fillFilter = (yuv) =>
  `lutyuv=${PLANES.map(({ name, zero, span }, plane) => `${name}=${Math.round(zero + span * yuv[plane])}`).join(':')}`

export const gradeFilters = (grade) => [
  ...grade.hue ? turnFilters(grade.hue) : [],
  `lutyuv=${tablesOf(grade).map(({ name, table }) => `${name}=${table}`).join(':')}`
]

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
