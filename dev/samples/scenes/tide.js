import { disc, land, repeat, sky, stroke } from './shapes.js'

const WATER = ['#f2a38c', '#b7809c', '#6c6aa0', '#3b5590', '#1f3c72', '#122751']

const BOAT = `<path d="M-78-8h160l-34 40h-98z" fill="#2a1f3d"/><path d="M0-18v-190q74 90 84 190z" fill="#fff4e6"/>
  <path d="M-10-18v-150q-44 76-64 150z" fill="#ffd2b8"/>`

export default function tide (time) {
  const swell = (row) => (x) => 740 + row * row * 9 + row * 44 + (4 + row * 5) * Math.sin(x / (46 + row * 18) + time * (1 + row * 0.2) + row * 2)
  const water = (rows) => rows.map((row) => land(WATER[row], swell(row))).join('')
  const gull = (index) => {
    const lift = 12 * Math.sin(time * 6 + index * 2)
    return stroke(`M${90 + index * 80 + time * 34} ${300 + (index % 2) * 56}q14 ${-lift - 8} 28 0q14 ${-lift - 8} 28 0`, '#4a2f55', 5)
  }
  const boatX = 170 + time * 34
  return sky(['#54468f', '#e57c8b', '#ffd79a'], 780) + repeat(3, (ring) => disc(430, 640 + time * 9, 120 + ring * 56, '#fff3cf', ring ? 0.16 : 1)) +
    repeat(3, gull) + water([0, 1, 2]) +
    `<g transform="translate(${boatX} ${swell(3)(boatX) - 16}) rotate(${5 * Math.sin(time * 1.6)})">${BOAT}</g>` + water([3, 4, 5])
}
