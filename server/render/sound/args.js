import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { gainOfDb } from '@sotto/core/edit/mix'
import { conformSound } from '../../media/conform.js'
import { AAC } from '../../media/encoders.js'
import { inputArgs, PIPED_MP4, seekArgs } from '../../media/ffmpeg.js'

// A decoder needs a few packets before its output is right.
const RUN_UP_SEC = 0.5
const OVERSAMPLED_RATE = 4 * SAMPLE_RATE

const PIPED_MIX = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', 2, '-i', 'pipe:0']

export const samplesIn = (ms) => Math.round(ms * SAMPLE_RATE / 1000)

export function readArgs ({ track, speed }, { fromSec, lengthMs }) {
  const filters = [...conformSound(track, fromSec), ...speed === 1 ? [] : [`atempo=${speed}`], `atrim=end_sample=${samplesIn(lengthMs)}`]
  return ['-copyts', ...seekArgs(fromSec - RUN_UP_SEC), ...inputArgs(track.url), '-map', `0:${track.index}`, '-af', filters.join(), '-f', 'f32le', 'pipe:1']
}

export const loudnessArgs = (gainDb) =>
  ['-v', 'info', ...PIPED_MIX, '-af', `volume=${gainDb}dB,ebur128=framelog=verbose`, '-f', 'null', '-']

// Peaks fall between samples, so the limiter works at four times the rate.
const limiter = (ceilingDb) => [
  `aresample=${OVERSAMPLED_RATE}`,
  `alimiter=limit=${gainOfDb(ceilingDb)}:level=0:latency=1`,
  `aresample=${SAMPLE_RATE}`
]

export const masterArgs = ({ gainDb, ceilingDb }) =>
  [...PIPED_MIX, '-af', [`volume=${gainDb}dB`, ...limiter(ceilingDb)].join(), ...AAC, ...PIPED_MP4]
