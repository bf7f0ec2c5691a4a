import { gainAt } from '@sotto/core/edit/mix'
import { forEachBlock, msAt, samplesIn } from './samples.js'

// The gain is sampled this often, with straight lines between.
const GAIN_STEP = samplesIn(1)

/** Adds `stereo` to the mix from sample `start` up to `end`, at the sound's gain. */
export function addToMix (mix, sound, stereo, start, end) {
  let gainSoFar = gainAt(sound, msAt(start))
  return forEachBlock(start, end, GAIN_STEP, (from, to) => {
    let gain = gainSoFar
    gainSoFar = gainAt(sound, msAt(to))
    const slope = (gainSoFar - gain) / (to - from)
    for (let at = from; at < to; at++, gain += slope) {
      const left = stereo[2 * (at - start)]
      const right = stereo[2 * (at - start) + 1]
      // A float WAV can hold values that are not numbers, and one would spread through the whole mix.
      if (!Number.isFinite(left + right)) continue
      mix[2 * at] += gain * left
      mix[2 * at + 1] += gain * right
    }
  })
}
