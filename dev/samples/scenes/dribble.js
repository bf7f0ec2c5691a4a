import { disc, sky, stroke } from './shapes.js'

const FLOOR = 1040

const HOOP = `<rect x="348" y="300" width="24" height="600" fill="#10302f"/><rect x="190" y="130" width="340" height="230" rx="16" fill="#f3f7f2"/>
  ${stroke('M296 320v-96h128v96', '#e4572e', 8)}${stroke('M300 332l26 100M340 332l8 100M380 332l-8 100M420 332l-26 100M312 380h96', '#fff', 4)}
  ${stroke('M288 328h144', '#e4572e', 14)}`

const BALL = disc(0, 0, 110, '#f07f24') + stroke('M-110 0H110M0-110V110M-78-78q56 78 0 156M78-78q-56 78 0 156', '#4a2208', 6)

export default function dribble (time) {
  const height = Math.abs(Math.cos(time * Math.PI))
  return sky(['#0d4a50', '#1f9c86'], 900) + HOOP + `<rect y="900" width="720" height="380" fill="#d9a066"/>
    ${stroke('M60 900Q360 1500 660 900M250 900l-50 170h320l-50-170', '#fff3df', 8)}
    <ellipse cx="${360 + 150 * Math.sin(time * 1.05)}" cy="${FLOOR + 104}" rx="${110 - 44 * height}" ry="20" fill-opacity=".25"/>
    <g transform="translate(${360 + 150 * Math.sin(time * 1.05)} ${FLOOR - 400 * height}) rotate(${time * 120})">${BALL}</g>`
}
