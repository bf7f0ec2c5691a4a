import { SAMPLE_RATE } from '@sotto/core/edit/format'

const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67']
const WIDE_PRIMARIES = ['bt2020', 'smpte431', 'smpte432']
const MATRICES = { bt709: 'bt709', bt470bg: 'bt601', smpte170m: 'bt601', smpte240m: 'smpte240m', bt2020nc: 'bt2020', bt2020c: 'bt2020' }
const HD_SIDE = 720

export const AS_BT709 = 'setparams=range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709'

const isHdr = ({ color }) => HDR_TRANSFERS.includes(color.transfer)

export const isWideColor = (picture) => isHdr(picture) || WIDE_PRIMARIES.includes(picture.color.primaries)

// Players read an untagged picture as BT.601 unless it is HD.
const matrixOf = ({ color, width, height }) => MATRICES[color.matrix] ?? (Math.min(width, height) < HD_SIDE ? 'bt601' : 'bt709')

// HDR's reference white, 203 nits, becomes SDR's white, and highlights up to 1,000 nits roll off under it.
const toneMap = ({ color }) => [
  `zscale=min=bt2020nc:rin=tv:pin=bt2020:tin=${color.transfer}:t=linear:p=bt709:npl=203:agamma=0`,
  'format=gbrpf32le',
  'tonemap=mobius:param=0.5:peak=4.93:desat=0',
  'zscale=t=bt709:m=bt709:r=tv'
]

function colorFilters (picture, size) {
  const scale = `scale=${size}:flags=bicubic:in_range=${picture.color.range === 'pc' ? 'pc' : 'tv'}:out_range=tv`
  if (isHdr(picture)) return [scale, 'format=yuv420p10le', ...toneMap(picture)]
  const converted = `${scale}:in_color_matrix=${matrixOf(picture)}:out_color_matrix=bt709`
  if (!isWideColor(picture)) return [converted]
  return [converted, 'format=yuv420p', `colorspace=all=bt709:iall=bt709:irange=tv:iprimaries=${picture.color.primaries}`]
}

function turnFilters ({ swaps, mirrorsX, mirrorsY }) {
  if (swaps) return [`transpose=${[['cclock_flip', 'cclock'], ['clock', 'clock_flip']][Number(mirrorsX)][Number(mirrorsY)]}`]
  return [mirrorsX && 'hflip', mirrorsY && 'vflip'].filter(Boolean)
}

function cropFilter ({ x, y, width, height }, { swaps, mirrorsX, mirrorsY }) {
  const across = { start: mirrorsX ? 1 - x - width : x, length: width }
  const down = { start: mirrorsY ? 1 - y - height : y, length: height }
  const [h, v] = swaps ? [down, across] : [across, down]
  return `crop='max(2,round(iw*${h.length}))':'max(2,round(ih*${v.length}))':round(iw*${h.start}):round(ih*${v.start})`
}

/**
 * Filters that bring any picture, or its `crop`, to an upright BT.709 picture of one size. They crop
 * and scale first, so that turning and tone mapping work on the fewest pixels.
 */
export function conformPicture (picture, { width, height }, crop) {
  const { turn, hasAlpha } = picture
  return [
    ...crop && crop.width * crop.height < 1 ? [cropFilter(crop, turn)] : [],
    ...colorFilters(picture, turn.swaps ? `${height}:${width}` : `${width}:${height}`),
    `format=${hasAlpha ? 'yuva420p' : 'yuv420p'}`,
    AS_BT709,
    ...turnFilters(turn),
    'setsar=1',
    'sidedata=delete'
  ]
}

/** Filters that bring any sound to stereo from `fromSec` on its own clock, with silence where it is late or has gaps. */
export const conformSound = ({ channels }, fromSec) => [
  `asetpts=PTS-round(${fromSec}/TB)`,
  'atrim=start=0',
  ...channels === 1 ? ['pan=stereo|c0=c0|c1=c0'] : [],
  `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.03:first_pts=0`,
  'aformat=sample_fmts=flt:channel_layouts=stereo'
]

/** Filters that give one conformed frame as the RGB bytes of a thumbnail. */
export const AS_RGB = 'scale=in_color_matrix=bt709:in_range=tv:flags=accurate_rnd+full_chroma_int,format=rgb24'
