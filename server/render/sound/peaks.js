import { gainOfDb } from '@sotto/core/edit/mix'
import { forEachBlock, samplesIn } from './samples.js'

const BLOCK = samplesIn(1)
const ATTACK_PER_BLOCK = gainOfDb(1.5)
const RELEASE_PER_BLOCK = gainOfDb(0.15)

// Peaks fall between samples, so the wave is also read at three points in each gap, by a windowed sinc.
const REACH = 16
const KERNELS = [0.25, 0.5, 0.75].map((offset) => Float64Array.from({ length: 2 * REACH }, (_, tap) => {
  const angle = Math.PI * (tap - REACH + 1 - offset)
  return Math.sin(angle) / angle * (1 + Math.cos(angle / REACH)) / 2
}))

function peakAfter (stereo, at) {
  let peak = 0
  for (const kernel of KERNELS) {
    let value = 0
    for (let tap = 0, from = at - 2 * (REACH - 1); tap < kernel.length; tap++, from += 2) {
      if (from >= 0 && from < stereo.length) value += kernel[tap] * stereo[from]
    }
    peak = Math.max(peak, Math.abs(value))
  }
  return peak
}

const isCrest = (stereo, at) => !(Math.abs(stereo[at - 2]) > Math.abs(stereo[at]) || Math.abs(stereo[at + 2]) > Math.abs(stereo[at]))

function peakOver (floor, stereo, start, end) {
  let peak = 0
  for (let at = start; at < end; at++) {
    const height = Math.abs(stereo[at])
    if (height > floor && isCrest(stereo, at)) peak = Math.max(peak, height, peakAfter(stereo, at - 2), peakAfter(stereo, at))
  }
  return peak
}

/** Each block's true peak, or zero where the block stays far under `level`. */
async function peaksNear (stereo, level) {
  const peaks = new Float32Array(Math.ceil(stereo.length / 2 / BLOCK))
  await forEachBlock(0, stereo.length / 2, BLOCK, (from, to, block) => {
    peaks[block] = peakOver(level / 2, stereo, 2 * from, 2 * to)
  })
  return peaks
}

/** How many dB the true peak is over a ceiling; zero if it is not. */
export async function excessDb (stereo, ceilingDb) {
  const ceiling = gainOfDb(ceilingDb)
  const peaks = await peaksNear(stereo, ceiling)
  return 20 * Math.log10(peaks.reduce((highest, peak) => Math.max(highest, peak), ceiling) / ceiling)
}

function ease (gains) {
  for (let at = gains.length - 2; at >= 0; at--) gains[at] = Math.min(gains[at], gains[at + 1] * ATTACK_PER_BLOCK)
  for (let at = 1; at < gains.length; at++) gains[at] = Math.min(gains[at], gains[at - 1] * RELEASE_PER_BLOCK)
}

/** Gives the energy that the block had before. */
function ramp (stereo, from, to, firstGain, lastGain) {
  const slope = (lastGain - firstGain) / BLOCK
  let energy = 0
  for (let at = 2 * from, gain = firstGain; at < 2 * to; at += 2, gain += slope) {
    energy += stereo[at] * stereo[at] + stereo[at + 1] * stereo[at + 1]
    stereo[at] *= gain
    stereo[at + 1] *= gain
  }
  return energy
}

/** Applies a gain in place, easing it down around any true peak that would pass the ceiling. Gives the dB that the easing cost. */
export async function amplifyUnder (stereo, gainDb, ceilingDb) {
  const [gain, ceiling] = [gainDb, ceilingDb].map(gainOfDb)
  const peaks = await peaksNear(stereo, ceiling / gain)
  const edges = new Float32Array(peaks.length + 1)
    .map((_, edge) => Math.min(gain, ceiling / Math.max(peaks[edge - 1] ?? 0, peaks[edge] ?? 0)))
  ease(edges)
  // Vibes and music both loop, so the gain must end where it starts.
  edges[0] = edges[peaks.length] = Math.min(edges[0], edges[peaks.length])
  ease(edges)

  const energies = { wanted: Number.EPSILON, got: Number.EPSILON }
  await forEachBlock(0, stereo.length / 2, BLOCK, (from, to, block) => {
    const energy = ramp(stereo, from, to, edges[block], edges[block + 1])
    energies.wanted += energy * gain * gain
    energies.got += energy * edges[block] * edges[block + 1]
  })
  return 10 * Math.log10(energies.wanted / energies.got)
}
