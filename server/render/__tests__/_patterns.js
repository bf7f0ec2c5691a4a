import sharp from 'sharp'
import { COLORS, generate, hexOf, lavfi } from '../../../test/helpers/footage.js'

const BITS = 10

export const QUARTERS = ['red', 'green', 'blue', 'yellow']
export const QUARTER_CENTRES = [[0.25, 0.25], [0.75, 0.25], [0.25, 0.75], [0.75, 0.75]]

export const quarterColorAt = (x, y) => COLORS[QUARTERS[Number(x >= 0.5) + 2 * Number(y >= 0.5)]]

/** A source of RGB frames with the four QUARTERS, in reading order. */
export function quartersSource ({ width = 72, height = 128, fps = 30 } = {}) {
  const boxes = QUARTERS.map((color, index) => `drawbox=iw/2*${index % 2}:ih/2*${index >> 1}:iw:ih:${hexOf(color)}:fill`)
  return `color=s=${2 * width}x${2 * height}:r=${fps},format=rgb24,${boxes},scale=${width}:${height}:flags=neighbor,format=rgb24`
}

export const quartersClip = ({ seconds = 1, ...shape } = {}) =>
  generate('mp4', [...lavfi(`${quartersSource(shape)},format=yuv420p`), '-t', seconds, '-crf', 10, '-movflags', '+faststart'])

export function quartersImage (width = 72, height = 128) {
  const pixels = Array.from({ length: width * height }, (_, at) => quarterColorAt(at % width / width, Math.floor(at / width) / height))
  return sharp(Buffer.from(pixels.flat()), { raw: { width, height, channels: 3 } })
}

/** A source whose frames show their own number, as bars. */
export const numberedSource = (fps) =>
  `color=s=${BITS}x2:r=${fps},format=gray,geq='255*mod(floor(N/2^X),2)',scale=90:160:flags=neighbor,setsar=1,format=yuv420p`

export function numberOn (frame, y = 0.5) {
  const bits = Array.from({ length: BITS }, (_, bit) => Number(frame.colorAt((bit + 0.5) / BITS, y)[1] > 128))
  return parseInt(bits.reverse().join(''), 2)
}

export const BEEP_HZ = 1000

/** A source that beeps for 60 ms on every whole second, given that it starts `lateSec` late. */
export const beepSource = ({ rate = 48_000, lateSec = 0 } = {}) =>
  `aevalsrc='0.3*sin(2*PI*${BEEP_HZ}*t)*lt(mod(t+${lateSec},1),0.06)':s=${rate}`
