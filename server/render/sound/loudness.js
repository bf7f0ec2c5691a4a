import { sum } from '@sotto/core/numbers'
import { forEachBlock, samplesIn } from './samples.js'

// ITU-R BS.1770 at 48 kHz: a treble shelf and a high-pass, then gated windows of four 100 ms steps.
const SHELF = { b0: 1.53512485958697, b1: -2.69169618940638, b2: 1.19839281085285, a1: -1.69065929318241, a2: 0.73248077421585 }
const HIGH_PASS = { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 }
const STEP = samplesIn(100)
const STEPS_PER_WINDOW = 4
const SILENCE_LUFS = -70
const RELATIVE_GATE_LU = -10
// Keeps a filter's decay through silence out of the subnormal numbers, which are very slow.
const FLOOR = 1e-20

const lufsOf = (power) => 10 * Math.log10(power) - 0.691

const mean = (values) => sum(values) / Math.max(1, values.length)

function biquad ({ b0, b1, b2, a1, a2 }, channel) {
  const memory = new Float64Array(2)
  return (block) => {
    let first = memory[0]
    let second = memory[1]
    for (let at = channel; at < block.length; at += 2) {
      const input = block[at]
      const output = b0 * input + first
      first = b1 * input + second - a1 * output
      second = b2 * input + FLOOR - a2 * output
      block[at] = output
    }
    memory.set([first, second])
  }
}

function energyOf (block) {
  let energy = 0
  for (let at = 0; at < block.length; at++) energy += block[at] * block[at]
  return energy
}

/** Integrated loudness in LUFS; -Infinity for silence. Sound shorter than one window is measured whole. */
export async function loudnessOf (stereo) {
  const filters = [0, 1].flatMap((channel) => [biquad(SHELF, channel), biquad(HIGH_PASS, channel)])
  const scratch = new Float32Array(2 * STEP)
  const steps = []
  await forEachBlock(0, stereo.length / 2, STEP, (from, to) => {
    const block = scratch.subarray(0, 2 * (to - from))
    block.set(stereo.subarray(2 * from, 2 * to))
    for (const filter of filters) filter(block)
    steps.push(energyOf(block) / (to - from))
  })
  const windows = steps.slice(0, Math.max(1, steps.length - STEPS_PER_WINDOW + 1))
    .map((_, index) => mean(steps.slice(index, index + STEPS_PER_WINDOW)))
    .filter((power) => lufsOf(power) > SILENCE_LUFS)
  const gate = lufsOf(mean(windows)) + RELATIVE_GATE_LU
  return lufsOf(mean(windows.filter((power) => lufsOf(power) > gate)))
}
