import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { ffmpeg } from '../media/ffmpeg.js'

// Here `samples` is always a Float32Array of interleaved stereo at the rate of a Vibe.
export const CHANNELS = 2
export const PCM = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', CHANNELS]

export const bytesOf = (samples) => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)

export const secondsOf = (samples) => samples.length / CHANNELS / SAMPLE_RATE

export async function decodeFile (file, filter) {
  const { bytes } = await ffmpeg(['-i', `file:${file}`, '-map', '0:a:0', '-af', filter, ...PCM, 'pipe:1'])
  return new Float32Array(new Uint8Array(bytes).buffer)
}

export async function measureLoudness (bytes, format = PCM) {
  const meter = ['-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']
  const { log } = await ffmpeg(['-v', 'info', ...format, '-i', 'pipe:0', ...meter], { input: [bytes] })
  const [, lufs, truePeakDb] = log.split('Summary:').at(-1).match(/I: +(\S+) LUFS.*Peak: +(\S+) dBFS/s).map(Number)
  return { lufs, truePeakDb }
}
