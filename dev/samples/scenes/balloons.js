import { disc, land, repeat, sky, stroke } from './shapes.js'

const RIDGES = ['#a9cfd6', '#7ab3b5', '#4b918f', '#2a6b66', '#164742']

const envelope = (squeeze, color) =>
  `<path transform="scale(${squeeze} 1)" d="M-26 120C-60 70-110 40-110-20a110 110 0 0 1 220 0c0 60-50 90-84 140z" fill="${color}"/>`

const balloon = (x, y, scale, color) => `<g transform="translate(${x} ${y}) scale(${scale})">
  ${envelope(1, color)}${envelope(0.66, '#fff6e8')}${envelope(0.28, color)}${stroke('M-24 120l8 34M24 120l-8 34', '#5b3a26', 3)}
  <rect x="-20" y="152" width="40" height="30" rx="6" fill="#8a5630"/></g>`

export default function balloons (time) {
  const ridge = (row) => land(RIDGES[row], (x) => {
    const along = x + time * (8 + row * 14) + row * 310
    return 720 + row * 108 + 52 * Math.sin(along / 130) + 22 * Math.sin(along / 47 + row)
  })
  return sky(['#5aa9e6', '#bfe3f0', '#ffe9c9'], 860) + disc(560, 600, 84, '#fffbe8') +
    balloon(590 - time * 6, 400 - time * 14, 0.45, '#f2a71b') + repeat(3, ridge) +
    balloon(110 + time * 8, 800 - time * 26, 0.6, '#5a54c9') + ridge(3) + ridge(4) +
    balloon(330 + 20 * Math.sin(time), 660 - time * 48, 1.35, '#e0435f')
}
