import { gainAt } from '@sotto/core/edit/mix'
import { forEachBlock, msAt, samplesIn } from './samples.js'

// The gain is sampled this often, with straight lines between.
const GAIN_STEP = samplesIn(1)

function addRamp (mix, stereo, shift, from, to, firstGain, lastGain) {
  const slope = (lastGain - firstGain) / (to - from)
  for (let at = 2 * from, gain = firstGain; at < 2 * to; at += 2, gain += slope) {
    const left = stereo[at - shift]
    const right = stereo[at - shift + 1]
    // A float WAV can hold values that are not numbers, and one would spread through the whole mix.
    if (!Number.isFinite(left + right)) continue
    mix[at] += gain * left
    mix[at + 1] += gain * right
  }
}

/** Adds `stereo` to the mix from sample `start` up to `end`, at the sound's gain. */
export function addToMix (mix, sound, stereo, start, end) {
  let gain = gainAt(sound, msAt(start))
  return forEachBlock(start, end, GAIN_STEP, (from, to) => {
    const firstGain = gain
    gain = gainAt(sound, msAt(to))
    addRamp(mix, stereo, 2 * start, from, to, firstGain, gain)
  })
}
