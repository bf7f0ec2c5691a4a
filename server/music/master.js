import { ABSOLUTE_GATE_LUFS, loudnessOf, peaksOf } from '@sotto/core/edit/loudness'
import { LOUDNESS } from '@sotto/core/edit/mix'
import { master } from '../render/sound/master.js'
import { stepsIn } from '../render/sound/samples.js'
import { SetupError } from '../setupError.js'
import { encodeLoop, padToWholePackets } from './encodeLoop.js'
import { secondsOf } from './pcm.js'

// The Editor takes every track of the library to be at the target.
const EXACTLY = { maxBoostDb: Infinity, toleranceLu: 0.2 }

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
  const steps = await stepsIn(samples)
  if (loudnessOf(steps) <= ABSOLUTE_GATE_LUFS) throw new SetupError('Choose a file that isn’t silent.')
  const bytes = await master(samples, (ready) => ready.then(() => encodeLoop(samples)), EXACTLY)
  if (LOUDNESS.targetLufs - loudnessOf(await stepsIn(samples)) > 2 * EXACTLY.toleranceLu) {
    throw new SetupError('Compress that file’s peaks first: they keep it from being as loud as the other tracks.')
  }
  return { bytes, durationSec, bpm: tempo.bpm ?? null, beatsMs, peaks: peaksOf(steps) }
}
