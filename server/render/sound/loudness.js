import { sum } from '@sotto/core/numbers'
import { forEachBlock, samplesIn } from './samples.js'

// ITU-R BS.1770 at 48 kHz: a treble shelf and a high-pass, then gated windows of four 100 ms steps.
const SHELF = { b0: 1.53512485958697, b1: -2.69169618940638, b2: 1.19839281085285, a1: -1.69065929318241, a2: 0.73248077421585 }
const HIGH_PASS = { a1: -1.99004745483398, a2: 0.99007225036621 }
const STEP = samplesIn(100)
const STEPS_PER_WINDOW = 4
const SILENCE_LUFS = -70
const RELATIVE_GATE_LU = -10
// Keeps a filter's decay through silence out of the subnormal numbers, which are very slow.
const FLOOR = 1e-20

const lufsOf = (power) => 10 * Math.log10(power) - 0.691

const mean = (values) => sum(values) / Math.max(1, values.length)

/** The energy of one channel through both filters, whose `memory` carries on to the next call. */
function weightedEnergy (stereo, start, end, memory) {
  let shelf1 = memory[0]
  let shelf2 = memory[1]
  let pass1 = memory[2]
  let pass2 = memory[3]
  let energy = 0
  for (let at = start; at < end; at += 2) {
    const input = stereo[at]
    const shelved = SHELF.b0 * input + shelf1
    shelf1 = SHELF.b1 * input + shelf2 - SHELF.a1 * shelved
    shelf2 = SHELF.b2 * input + FLOOR - SHELF.a2 * shelved
    const passed = shelved + pass1
    pass1 = pass2 - 2 * shelved - HIGH_PASS.a1 * passed
    pass2 = shelved + FLOOR - HIGH_PASS.a2 * passed
    energy += passed * passed
  }
  memory.set([shelf1, shelf2, pass1, pass2])
  return energy
}

/** Integrated loudness in LUFS; -Infinity for silence. Sound shorter than one window is measured whole. */
export async function loudnessOf (stereo) {
  const memories = [new Float64Array(4), new Float64Array(4)]
  const steps = []
  await forEachBlock(0, stereo.length / 2, STEP, (from, to) => {
    steps.push(sum(memories.map((memory, channel) => weightedEnergy(stereo, 2 * from + channel, 2 * to, memory))) / (to - from))
  })
  const windows = steps.slice(0, Math.max(1, steps.length - STEPS_PER_WINDOW + 1))
    .map((_, index) => mean(steps.slice(index, index + STEPS_PER_WINDOW)))
    .filter((power) => lufsOf(power) > SILENCE_LUFS)
  const gate = lufsOf(mean(windows)) + RELATIVE_GATE_LU
  return lufsOf(mean(windows.filter((power) => lufsOf(power) > gate)))
}
