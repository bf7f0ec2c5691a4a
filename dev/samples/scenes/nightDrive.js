import { disc, repeat, scatter, sky, stroke } from './shapes.js'

const HORIZON = 720

const CAR = `<rect x="-150" y="40" width="56" height="58" rx="12" fill="#08040f"/><rect x="94" y="40" width="56" height="58" rx="12" fill="#08040f"/>
  <path d="M-120-30l36-64h168l36 64z" fill="#2b1b52"/><path d="M-100-34l26-48h148l26 48z" fill="#ff8fb8" fill-opacity=".55"/>
  <rect x="-168" y="-34" width="336" height="102" rx="26" fill="#1b1038"/><rect x="-146" y="-10" width="292" height="18" rx="9" fill="#ff3d6e"/>
  <rect x="-36" y="26" width="72" height="24" rx="4" fill="#ffe9c7"/>`

export default function nightDrive (time) {
  const star = (index) => disc(scatter(index) * 720, scatter(index + 99) * 420, 2, '#fff', 0.6 + 0.4 * Math.sin(time * 3 + index))
  const tower = (index) => {
    const height = 30 + scatter(index + 7) * 22 * Math.abs(index - 7.5)
    return `<rect x="${index * 45}" y="${HORIZON - height}" width="42" height="${height}" fill="#26104a"/>`
  }
  const crossLine = (index) => stroke(`M0 ${HORIZON + 560 * ((index + time * 3 % 1) / 10) ** 2.6}H720`, '#c438d6', 2)
  const lane = (index) => stroke(`M${360 + (index - 10) * 36} ${HORIZON}L${360 + (index - 10) * 260} 1280`, '#c438d6', 2)
  return sky(['#0d0628', '#4a1472', '#f0508c'], HORIZON) + repeat(50, star) +
    disc(360, 590, 250, '#ffb45e', 0.18) + disc(360, 590, 205, '#ffc25e') + repeat(16, tower) +
    `<rect y="${HORIZON}" width="720" height="560" fill="#120630"/>${repeat(10, crossLine)}${repeat(21, lane)}
    <g transform="translate(${360 + 60 * Math.sin(time * 1.05)} ${1040 + 3 * Math.sin(time * 14)})">${CAR}</g>`
}
