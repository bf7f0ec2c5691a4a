import { sum } from '../numbers.js'
import { PEAKS_PER_SECOND } from './levels.js'

/* Integrated loudness as ITU-R BS.1770 defines it: K-weighted, in overlapping 400 ms blocks, gated twice. */

export const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10
const STEPS_PER_BLOCK = 0.4 * PEAKS_PER_SECOND

const SHELF = { hz: 1681.97, q: 0.70718, gain: 1.58486 }
const HIGH_PASS = { hz: 38.135, q: 0.50033 }
// Keeps a filter's decay through silence out of the subnormal numbers, which are very slow.
const FLOOR = 1e-20

const lufsOf = (power) => -0.691 + 10 * Math.log10(power)
const mean = (values) => sum(values) / values.length

function polesOf ({ hz, q }, rate) {
  const k = Math.tan(Math.PI * hz / rate)
  const a0 = 1 + k / q + k * k
  return { k, a0, a1: 2 * (k * k - 1) / a0, a2: (1 - k / q + k * k) / a0 }
}

function kWeighting (rate) {
  const { gain, q } = SHELF
  const { k, a0, a1, a2 } = polesOf(SHELF, rate)
  const band = Math.sqrt(gain) * k / q
  const shelf = { b0: (gain + band + k * k) / a0, b1: 2 * (k * k - gain) / a0, b2: (gain - band + k * k) / a0, a1, a2 }
  return { shelf, highPass: polesOf(HIGH_PASS, rate) }
}

/** Runs every `stride`th sample of a stretch through both filters, whose `memory` carries on to the next stretch. */
function weigh (samples, stride, { shelf, highPass }, memory) {
  const { b0, b1, b2, a1, a2 } = shelf
  const { a1: c1, a2: c2 } = highPass
  let shelf1 = memory[0]
  let shelf2 = memory[1]
  let pass1 = memory[2]
  let pass2 = memory[3]
  let energy = 0
  let peak = 0
  for (let at = 0; at < samples.length; at += stride) {
    const sample = samples[at]
    const shelved = b0 * sample + shelf1
    shelf1 = b1 * sample + shelf2 - a1 * shelved
    shelf2 = b2 * sample + FLOOR - a2 * shelved
    const passed = shelved + pass1
    pass1 = pass2 - 2 * shelved - c1 * passed
    pass2 = shelved + FLOOR - c2 * passed
    energy += passed * passed
    if (sample * sample > peak * peak) peak = Math.abs(sample)
  }
  memory.set([shelf1, shelf2, pass1, pass2])
  return { power: energy / Math.ceil(samples.length / stride), peak }
}

/**
 * Gives a function that takes a sound step by step, as the samples of its `sides`, and tells each step's weighted
 * `power` and its `peak`. One side counts as both. A `stride` of two reads sides that are interleaved.
 */
export function createMeter (rate, stride = 1) {
  const filters = kWeighting(rate)
  const memories = [new Float64Array(4), new Float64Array(4)]
  return (sides) => {
    const each = sides.map((samples, side) => weigh(samples, stride, filters, memories[side]))
    return { power: 2 * mean(each.map(({ power }) => power)), peak: Math.max(...each.map(({ peak }) => peak)) }
  }
}

/** An AudioBuffer's left and right as a Vibe plays them: mono at full level in both, 5.1 folded down. */
export function stereoOf (buffer) {
  const [left, right = left, centre, , ...rear] = Array.from({ length: buffer.numberOfChannels }, (_, at) => buffer.getChannelData(at))
  if (rear.length < 2) return [left, right]
  return [left, right].map((front, side) => front.map((sample, at) => sample + Math.SQRT1_2 * (centre[at] + rear[side][at])))
}

/** The steps of an AudioBuffer, each a twentieth of a second. */
export function stepsOf (buffer) {
  const size = buffer.sampleRate / PEAKS_PER_SECOND
  const sides = [...new Set(stereoOf(buffer))]
  const measure = createMeter(buffer.sampleRate)
  const stepAt = (index) => measure(sides.map((samples) => samples.subarray(index * size, (index + 1) * size)))
  return Array.from({ length: Math.ceil(buffer.length / size) }, (_, index) => stepAt(index))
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
