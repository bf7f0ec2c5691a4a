import { SAMPLE_RATE } from '@sotto/core/edit/format'

/** Drops H.264's SEI messages, where encoders and cameras name themselves. */
export const WITHOUT_SEI = ['-bsf:v', 'filter_units=remove_types=6']

/**
 * superfast's search with veryfast's rate control. With so coarse a search, B-frames cost time and save no bytes.
 * `stitchable` makes separate encodes share their headers.
 */
export const H264 = [
  '-c:v', 'libx264', '-preset', 'superfast', '-crf', 23.5, '-sc_threshold', 0,
  '-x264-params', 'stitchable=1:mbtree=1:rc-lookahead=3:sync-lookahead=0:aq-mode=0:bframes=0:weightp=0:partitions=none',
  '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv', '-chroma_sample_location', 'left',
  ...WITHOUT_SEI
]

export const AAC = ['-c:a', 'aac', '-aac_coder', 'fast', '-aac_pns', 0, '-b:a', '160k']

export const AAC_PACKET_SAMPLES = 1024

/** The encoder's first packet only primes the decoder. Placed before zero, it is cut by an edit list. */
export const AAC_FIRST_PACKET_SEC = -AAC_PACKET_SAMPLES / SAMPLE_RATE
