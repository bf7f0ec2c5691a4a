import { BT709_TAGS, generate, lavfi } from './footage.js'

/** A band of this many cells across the middle spells each frame's number in binary, lowest bit on the left, white for 1. */
export const NUMBER_BITS = 12

const cell = (firstNumber) => (_, bit) =>
  `drawbox=iw*${bit}/${NUMBER_BITS}:ih*0.45:iw/${NUMBER_BITS}+1:ih/10:white:fill:enable='bitand(n+${firstNumber},${2 ** bit})'`

/** A moving test card with a tone, whose frames are numbered from `firstNumber`. `hue` tells one such clip from another. */
export const makeNumberedClip = ({ seconds, width, height, fps = 30, firstNumber = 1, hue = 0 }) => generate('mp4', [
  ...lavfi([
    `testsrc2=s=${width}x${height}:r=${fps},hue=h=${hue}:s=0.55`,
    'drawbox=0:ih*0.45:iw:ih/10:black:fill',
    ...Array.from({ length: NUMBER_BITS }, cell(firstNumber))
  ].join(',')),
  ...lavfi('sine=440:r=48000'),
  '-t', seconds, '-c:v', 'libx264', '-preset', 'superfast', '-g', fps, '-pix_fmt', 'yuv420p', ...BT709_TAGS, '-movflags', '+faststart'
])

/** The number on a decoded picture of such a clip that spans its width. */
export const numberOn = (picture) => Array.from({ length: NUMBER_BITS }, (_, bit) => picture.colorAt((bit + 0.5) / NUMBER_BITS)[1] > 128)
  .reduce((number, isSet, bit) => number + isSet * 2 ** bit, 0)
