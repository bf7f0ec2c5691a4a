import { rgbToYuv } from '@sotto/core/edit/grade'
import { clamp } from '@sotto/core/numbers'
import { setImmediate } from 'node:timers/promises'

// With this many steps, black and every grey lie on the table's own points.
const STEPS = 49

const WHITE_NITS = 203
const PEAK = 1000 / WHITE_NITS
const KNEE = 0.5

const BT2020_LUMA = [0.2627, 0.678, 0.0593]
const BT2020_FROM_YUV = [[1, 0, 1.4746], [1, -0.16455, -0.57135], [1, 1.8814, 0]]
const BT709_FROM_BT2020 = [[1.6605, -0.5876, -0.0729], [-0.1246, 1.1329, -0.0083], [-0.0182, -0.1006, 1.1188]]

/** Limited range: each plane's 8-bit level for a value of zero, and for one more. */
export const PLANES = [{ name: 'y', zero: 16, span: 219 }, { name: 'u', zero: 128, span: 224 }, { name: 'v', zero: 128, span: 224 }]

const dot = (row, vector) => row[0] * vector[0] + row[1] * vector[1] + row[2] * vector[2]
const times = (matrix, vector) => matrix.map((row) => dot(row, vector))

/** BT.2100's curves, from signal to light in units of reference white. */
const LIGHT_OF = {
  smpte2084: (rgb) => rgb.map((signal) => {
    const power = signal ** (1 / 78.84375)
    return (Math.max(0, power - 0.8359375) / (18.8515625 - 18.6875 * power)) ** (1 / 0.1593017578) * 10_000 / WHITE_NITS
  }),
  'arib-std-b67': (rgb) => {
    const scene = rgb.map((signal) => signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12)
    const gain = PEAK * dot(BT2020_LUMA, scene) ** 0.2
    return scene.map((light) => light * gain)
  }
}

/** Light under the knee is kept. Above it, a Möbius curve brings the peak down to 1. */
function rollOff (light) {
  const over = Math.max(0, light - KNEE)
  return light - over + over / (1 + over * (1 / (1 - KNEE) - 1 / (PEAK - KNEE)))
}

function toSdr (yuv, transfer) {
  const light = times(BT709_FROM_BT2020, LIGHT_OF[transfer](times(BT2020_FROM_YUV, yuv).map((signal) => clamp(signal, 0, 1))))
  // One gain for all three channels keeps the hue.
  const brightest = Math.max(...light, KNEE)
  const gain = rollOff(brightest) / brightest
  return rgbToYuv(light.map((channel) => clamp(channel * gain, 0, 1) ** (1 / 2.4)))
}

// FFmpeg looks colours up as RGB only, so the planes Y, U and V pass for G, B and R.
async function buildTable (transfer) {
  const lines = [`LUT_3D_SIZE ${STEPS}`]
  for (let entry = 0; entry < STEPS ** 3; entry++) {
    if (entry % STEPS ** 2 === 0) await setImmediate()
    const steps = [entry / STEPS, entry / STEPS ** 2, entry].map((step) => Math.floor(step) % STEPS)
    const sdr = toSdr(PLANES.map(({ zero, span }, plane) => (steps[plane] * 256 / (STEPS - 1) - zero) / span), transfer)
    const [y, u, v] = PLANES.map(({ zero, span }, plane) => ((zero + span * sdr[plane]) / 256).toFixed(4))
    lines.push(`${v} ${y} ${u}`)
  }
  return lines.join('\n')
}

const tables = {}

export const isHdr = ({ color }) => color.transfer in LIGHT_OF

/** A `.cube` table from an HDR video's YUV straight to BT.709's. It needs no `zscale`, which is slower and not in every build. */
export const toneTableFor = ({ color: { transfer } }) => (tables[transfer] ??= buildTable(transfer))

const passingFor = (format) => `mergeplanes=map1p=1:map2p=2:format=${format}`

const escaped = (text) => text.replace(/[\\':[\],;\s]/g, '\\$&')

/** Filters that look a yuv444p16le picture up in a table. A graph is unescaped twice: as a whole, then each filter's options. */
export const toneMapFilters = (tablePath) =>
  [passingFor('gbrp16le'), `lut3d=file=${escaped(escaped(tablePath))}`, passingFor('yuv444p16le')]
