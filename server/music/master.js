import { PEAKS_PER_SECOND } from '@sotto/core/edit/levels'
import { LOUDNESS } from '@sotto/core/edit/mix'
import { SetupError } from '../setupError.js'
import { encodeLoop, padToWholePackets } from './encodeLoop.js'
import { bytesOf, measureLoudness, secondsOf } from './pcm.js'

const SILENT_LUFS = -70
const TOLERANCE_LU = 0.25
const PEAK_MARGIN_DB = 0.7
const PASSES = 8

// Limiting takes loudness away and encoding adds peaks, so each pass corrects by what the last one measured.
async function encodeLevelled (samples) {
  const source = await measureLoudness(bytesOf(samples))
  if (source.lufs <= SILENT_LUFS) throw new SetupError('Choose a file that isn’t silent.')
  let gainDb = LOUDNESS.targetLufs - source.lufs
  let ceilingDb = LOUDNESS.truePeakDb - PEAK_MARGIN_DB
  for (let pass = 0; pass < PASSES; pass++) {
    const bytes = await encodeLoop(samples, { gainDb, ceilingDb })
    const { lufs, truePeakDb } = await measureLoudness(bytes, ['-f', 'mp4'])
    const overshootDb = truePeakDb - LOUDNESS.truePeakDb
    if (overshootDb < 0 && Math.abs(LOUDNESS.targetLufs - lufs) < TOLERANCE_LU) return bytes
    gainDb += LOUDNESS.targetLufs - lufs
    if (overshootDb >= 0) ceilingDb -= overshootDb + PEAK_MARGIN_DB
  }
  throw new SetupError('Compress that file’s peaks first: they keep it from being as loud as the other tracks.')
}

function peaksOf (samples) {
  const count = Math.round(secondsOf(samples) * PEAKS_PER_SECOND)
  const edge = (index) => Math.round(index * samples.length / count)
  const highest = (values) => values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0)
  const peaks = Array.from({ length: count }, (_, index) => highest(samples.subarray(edge(index), edge(index + 1))))
  const top = highest(peaks)
  return peaks.map((peak) => Math.round(100 * peak / top) / 100)
}

function beatsOf (durationMs, { bpm, firstBeatMs = 0 }) {
  const beatMs = 60_000 / bpm
  // A beat on the last millisecond is the first beat of the next time round.
  const count = Math.ceil((durationMs - 1 - firstBeatMs) / beatMs)
  if (count < 1) throw new SetupError('Put the first beat before the track’s end.')
  return Array.from({ length: count }, (_, beat) => Math.round(firstBeatMs + beat * beatMs))
}

/** Turns samples into a track of the library: its levelled audio, waveform and, given a tempo, its beats. */
export async function masterTrack (source, tempo) {
  const samples = padToWholePackets(source)
  const durationSec = secondsOf(samples)
  const beatsMs = tempo.bpm ? beatsOf(durationSec * 1000, tempo) : []
  return { bytes: await encodeLevelled(samples), durationSec, bpm: tempo.bpm ?? null, beatsMs, peaks: peaksOf(samples) }
}
