import { FPS, SAMPLE_RATE } from '@sotto/core/edit/format'
import { readTrack } from './mp4.js'

// The encoder's first packet only primes the decoder. Placed before zero, it is cut by an edit list.
const AAC_FRAME = 1024

/** superfast with veryfast's rate control. `stitchable` makes separate encodes share their headers. */
export const H264 = [
  '-c:v', 'libx264', '-preset', 'superfast', '-crf', 23, '-g', FPS, '-sc_threshold', 0,
  '-x264-params', 'stitchable=1:mbtree=1:rc-lookahead=10:b-adapt=0:weightp=0:weightb=0',
  '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv', '-chroma_sample_location', 'left',
  '-bsf:v', 'filter_units=remove_types=6'
]

export const AAC = ['-c:a', 'aac', '-aac_coder', 'fast', '-aac_pns', 0, '-b:a', '160k']

/** The track in a piped AAC encode, timed so that its first real sample plays at zero. */
export async function readAac (bytes) {
  const { config, packets } = await readTrack(bytes)
  return { config, packets: packets.map((packet, index) => packet.clone({ timestamp: (index - 1) * AAC_FRAME / SAMPLE_RATE })) }
}
