import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { ffmpeg } from './ffmpeg.js'

// Here `samples` is always a Float32Array of interleaved stereo at the rate of a Vibe.
export const CHANNELS = 2
export const PCM = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', `${CHANNELS}`]

export const bytesOf = (samples) => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)

export const secondsOf = (samples) => samples.length / CHANNELS / SAMPLE_RATE

export async function decodeFile (file, filter) {
  const { output } = await ffmpeg(['-i', `file:${file}`, '-map', '0:a:0', '-af', filter, ...PCM, 'pipe:1'])
  return new Float32Array(new Uint8Array(output).buffer)
}

export async function measureLoudness (bytes, format = PCM) {
  const { report } = await ffmpeg([...format, '-i', 'pipe:0', '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'], bytes)
  return { lufs: Number(report.match(/I: +(\S+) LUFS/)[1]), truePeakDb: Number(report.match(/Peak: +(\S+) dBFS/)[1]) }
}
