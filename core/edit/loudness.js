import { sum } from '../numbers.js'
import { PEAKS_PER_SECOND } from './levels.js'

/* Integrated loudness as ITU-R BS.1770 defines it: K-weighted, in overlapping 400 ms blocks, gated twice. */

const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10
const STEPS_PER_BLOCK = 0.4 * PEAKS_PER_SECOND

const SHELF = { hz: 1681.97, q: 0.70718, gain: 1.58486 }
const HIGH_PASS = { hz: 38.135, q: 0.50033 }

const lufsOf = (power) => -0.691 + 10 * Math.log10(power)
const mean = (values) => sum(values) / values.length

function biquad ({ hz, q }, rate, numeratorOf) {
  const k = Math.tan(Math.PI * hz / rate)
  const a0 = 1 + k / q + k * k
  return [...numeratorOf(k, a0), 2 * (k * k - 1), 1 - k / q + k * k].map((term) => term / a0)
}

function kWeighting (rate) {
  const { gain, q } = SHELF
  const band = Math.sqrt(gain) / q
  return [
    biquad(SHELF, rate, (k) => [gain + band * k + k * k, 2 * (k * k - gain), gain - band * k + k * k]),
    biquad(HIGH_PASS, rate, (k, a0) => [a0, -2 * a0, a0])
  ]
}

function filtered (samples, [b0, b1, b2, a1, a2]) {
  const output = new Float32Array(samples.length)
  let [first, second] = [0, 0]
  for (let index = 0; index < samples.length; index++) {
    const x = samples[index]
    const y = b0 * x + first
    first = b1 * x - a1 * y + second
    second = b2 * x - a2 * y
    output[index] = y
  }
  return output
}

/** An AudioBuffer's left and right as a Vibe plays them: mono at full level in both, 5.1 folded down. */
export function stereoOf (buffer) {
  const [left, right = left, centre, , ...rear] = Array.from({ length: buffer.numberOfChannels }, (_, at) => buffer.getChannelData(at))
  if (rear.length < 2) return [left, right]
  return [left, right].map((front, side) => front.map((sample, at) => sample + Math.SQRT1_2 * (centre[at] + rear[side][at])))
}

/** The weighted `power` and the `peak` of each twentieth of a second in an AudioBuffer. */
export function stepsOf (buffer) {
  const size = buffer.sampleRate / PEAKS_PER_SECOND
  const steps = Array.from({ length: Math.ceil(buffer.length / size) }, () => ({ power: 0, peak: 0 }))
  const sides = new Set(stereoOf(buffer))
  for (const samples of sides) {
    const weighted = kWeighting(buffer.sampleRate).reduce(filtered, samples)
    steps.forEach((step, index) => {
      let [energy, peak] = [0, step.peak]
      for (let at = index * size, end = Math.min(at + size, samples.length); at < end; at++) {
        energy += weighted[at] * weighted[at]
        if (samples[at] * samples[at] > peak * peak) peak = Math.abs(samples[at])
      }
      Object.assign(step, { peak, power: step.power + energy / size * 2 / sides.size })
    })
  }
  return steps
}

export function loudnessOf (steps) {
  const powers = steps.map((step) => step.power)
  const blocks = powers.slice(0, Math.max(1, powers.length - STEPS_PER_BLOCK + 1))
    .map((_, first) => mean(powers.slice(first, first + STEPS_PER_BLOCK)))
    .filter((power) => lufsOf(power) > ABSOLUTE_GATE_LUFS)
  if (!blocks.length) return ABSOLUTE_GATE_LUFS
  const gate = lufsOf(mean(blocks)) + RELATIVE_GATE_LU
  return lufsOf(mean(blocks.filter((power) => lufsOf(power) > gate)))
}

// Scaling room noise up to full height would draw a silent take as a loud one.
const LEAST_FULL_PEAK = 0.05

/** A waveform from 0 to 1. */
export function peaksOf (steps) {
  const highest = steps.reduce((most, { peak }) => Math.max(most, peak), LEAST_FULL_PEAK)
  return steps.map(({ peak }) => Math.round(100 * peak / highest) / 100)
}
