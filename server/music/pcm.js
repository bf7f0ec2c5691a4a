import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { ffmpeg } from '../media/ffmpeg.js'
import { PIPED_STEREO } from '../render/sound/args.js'
import { stereoOf } from '../render/sound/samples.js'

// Here `samples` is always a Float32Array of interleaved stereo at the rate of a Vibe.
export const CHANNELS = 2

export const bytesOf = (samples) => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)

export const secondsOf = (samples) => samples.length / CHANNELS / SAMPLE_RATE

export const decodeFile = async (file, filter) =>
  stereoOf((await ffmpeg(['-i', `file:${file}`, '-map', '0:a:0', '-af', filter, ...PIPED_STEREO])).bytes)
