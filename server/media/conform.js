import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { isHdr, toneMapFilters } from './toneMap.js'

const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432']
const MATRICES = { bt709: 'bt709', bt470bg: 'bt601', smpte170m: 'bt601', smpte240m: 'smpte240m', bt2020nc: 'bt2020', bt2020c: 'bt2020' }
const HD_SIDE = 720

export const AS_BT709 = 'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'

export const asRgb = ({ width, height }) =>
  `scale=${width}:${height}:in_color_matrix=bt709:in_range=tv:flags=bicubic+accurate_rnd+full_chroma_int,format=rgb24`

/** Times sound by counting its samples, because a recorder's timestamps wander. */
export const COUNTING_SAMPLES = 'asetpts=N/SR/TB'

export const isWideColor = (picture) => isHdr(picture) || WIDE_PRIMARIES.includes(picture.color.primaries)

// Players read an untagged picture as BT.601 unless it is HD.
const matrixOf = ({ color, width, height }) => MATRICES[color.matrix] ?? (Math.min(width, height) < HD_SIDE ? 'bt601' : 'bt709')

const resizer = (size) => `scale=${size}:flags=bicubic`

const scaler = (size, range, from, to) => `${resizer(size)}:in_range=${range}:out_range=tv:in_color_matrix=${from}:out_color_matrix=${to}`

function scaleFilters (picture, size) {
  const range = picture.color.range === 'pc' ? 'pc' : 'tv'
  if (isHdr(picture)) {
    const deep = [scaler(size, range, 'bt2020', 'bt2020'), 'format=yuv444p16le']
    return [...deep, ...toneMapFilters(picture.toneTablePath), AS_BT709, scaler('iw:ih', 'tv', 'bt709', 'bt709')]
  }
  const gamut = ['format=yuv420p', `colorspace=all=bt709:iall=bt709:irange=tv:iprimaries=${picture.color.primaries}`]
  // Asked about colour, `scale` copies even a frame that needs nothing done.
  const isBt709 = range === 'tv' && picture.color.matrix === 'bt709'
  return [isBt709 ? resizer(size) : scaler(size, range, matrixOf(picture), 'bt709'), ...isWideColor(picture) ? gamut : []]
}

function turnFilters ({ swaps, mirrorsX, mirrorsY }) {
  if (swaps) return [`transpose=${[['cclock_flip', 'cclock'], ['clock', 'clock_flip']][Number(mirrorsX)][Number(mirrorsY)]}`]
  return [mirrorsX && 'hflip', mirrorsY && 'vflip'].filter(Boolean)
}

// A browser's recording can change size part-way. `crop` can't follow that, so `scale` undoes it first.
function cropFilters ({ x, y, width, height }, { storedSize = 'iw:ih', turn: { swaps, mirrorsX, mirrorsY } }) {
  const across = { start: mirrorsX ? 1 - x - width : x, length: width }
  const down = { start: mirrorsY ? 1 - y - height : y, length: height }
  const [h, v] = swaps ? [down, across] : [across, down]
  const region = `ceil(iw*${h.length}-1e-9):ceil(ih*${v.length}-1e-9):round(iw*${h.start}):round(ih*${v.start})`
  return [`scale=${storedSize}`, `crop=${region}:exact=1`]
}

/**
 * Filters that bring any picture, or its `crop`, to an upright BT.709 picture of one size. They crop
 * and scale first, so that turning and tone mapping work on the fewest pixels.
 */
export function conformPicture (picture, { width, height }, crop) {
  const { turn, hasAlpha } = picture
  return [
    ...crop && crop.width * crop.height < 1 ? cropFilters(crop, picture) : [],
    ...scaleFilters(picture, turn.swaps ? `${height}:${width}` : `${width}:${height}`),
    `format=${hasAlpha ? 'yuva420p' : 'yuv420p'}`,
    AS_BT709,
    ...turnFilters(turn),
    'setsar=1',
    'sidedata=delete'
  ]
}

/** Filters that bring a stretch of any sound to stereo, with silence where the track is late or has gaps. */
export const conformSound = ({ channels }, fromSec, lengthSec) => [
  `asetpts=PTS-round(${fromSec}/TB)`,
  `atrim=start=0:end=${lengthSec.toFixed(6)}`,
  ...channels === 1 ? ['pan=stereo|c0=c0|c1=c0'] : [],
  `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.03:first_pts=0`,
  'aformat=sample_fmts=flt:channel_layouts=stereo'
]
