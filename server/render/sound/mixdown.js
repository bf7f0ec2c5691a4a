import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { gainAt } from '@sotto/core/edit/mix'
import { setImmediate } from 'node:timers/promises'

// The gain is sampled every half millisecond, with straight lines between.
const GAIN_STEP = SAMPLE_RATE / 2000
const SAMPLES_PER_TURN = 5 * SAMPLE_RATE

function addStretch (mix, sound, samples, offset, start, end) {
  const gainOf = (sample) => gainAt(sound, sample * 1000 / SAMPLE_RATE)
  let gain = gainOf(start)
  for (let from = start; from < end; from += GAIN_STEP) {
    const to = Math.min(from + GAIN_STEP, end)
    const slope = (gainOf(to) - gain) / (to - from)
    for (let at = from; at < to; at++, gain += slope) {
      mix[2 * at] += gain * (samples[2 * (at - offset)] || 0)
      mix[2 * at + 1] += gain * (samples[2 * (at - offset) + 1] || 0)
    }
  }
}

/** Adds stereo `samples` to the mix from sample `start` up to `end`, at the sound's gain, leaving the event loop free. */
export async function addToMix (mix, sound, samples, start, end) {
  for (let from = start; from < end; from += SAMPLES_PER_TURN) {
    addStretch(mix, sound, samples, start, from, Math.min(from + SAMPLES_PER_TURN, end))
    await setImmediate()
  }
}
