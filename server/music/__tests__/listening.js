import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { sum } from '@sotto/core/numbers'

const PER_MS = SAMPLE_RATE / 1000
const ATTACK_MS = 15
const SEARCH_MS = 60

const range = (from, to) => Array.from({ length: to - from }, (_, step) => from + step)

/** A function that gives how many dB the treble jumps at a millisecond of a looping track. */
export function attackMeter (samples) {
  const energy = new Float64Array(Math.ceil(samples.length / PER_MS))
  for (let at = 1; at < samples.length; at++) energy[Math.floor(at / PER_MS)] += (samples[at] - samples[at - 1]) ** 2
  const energyFrom = (start) => sum(range(start, start + ATTACK_MS).map((ms) => energy.at(ms % energy.length)))
  return (ms) => 10 * Math.log10(energyFrom(ms) / energyFrom(ms - ATTACK_MS))
}

/** How many ms after the listed beats the attacks are strongest. */
export function lagOfBeats (attackAt, beatsMs) {
  const strengths = range(-SEARCH_MS, SEARCH_MS).map((lag) => sum(beatsMs.map((ms) => attackAt(ms + lag))))
  return strengths.indexOf(Math.max(...strengths)) - SEARCH_MS
}

/** How sharply the wave bends where its end meets its start, as a multiple of the sharpest bend in the 10 ms before. */
export function seamSharpness (samples) {
  const bend = (at) => Math.abs(samples.at(at - 1) - 2 * samples.at(at) + samples.at(at + 1))
  return Math.max(bend(-1), bend(0)) / Math.max(...range(-10 * PER_MS, -1).map(bend))
}

const centred = (values) => values.map((value) => value - sum(values) / values.length)

/** The correlation of a listed waveform with the sound's own peaks: 1 when they rise and fall together. */
export function likenessOfPeaks (samples, peaks) {
  const heard = peaks.map(() => 0)
  for (let at = 0; at < samples.length; at++) {
    const index = Math.floor(at / samples.length * peaks.length)
    heard[index] = Math.max(heard[index], Math.abs(samples[at]))
  }
  const [one, other] = [heard, peaks].map(centred)
  return sum(one.map((value, index) => value * other[index])) / Math.hypot(...one) / Math.hypot(...other)
}
