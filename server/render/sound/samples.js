import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { PEAKS_PER_SECOND } from '@sotto/core/edit/levels'
import { createMeter } from '@sotto/core/edit/loudness'
import { setImmediate } from 'node:timers/promises'

const SAMPLES_PER_TURN = 5 * SAMPLE_RATE

export const samplesIn = (ms) => Math.round(ms * SAMPLE_RATE / 1000)

export const msAt = (sample) => sample * 1000 / SAMPLE_RATE

/** Sound in memory is a Float32Array of left and right in turn. */
export const stereoOf = (bytes) => new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4)

/** Calls `visit(from, to, index)` for each block of a range of samples, letting the event loop turn every few milliseconds. */
export async function forEachBlock (start, end, blockSize, visit) {
  const blocksPerTurn = Math.ceil(SAMPLES_PER_TURN / blockSize)
  for (let from = start, index = 0; from < end; from += blockSize, index++) {
    if (index % blocksPerTurn === 0) await setImmediate()
    visit(from, Math.min(from + blockSize, end), index)
  }
}

/** The steps from which a sound's loudness and waveform are read. */
export async function stepsIn (stereo) {
  const measure = createMeter(SAMPLE_RATE, 2)
  const steps = []
  await forEachBlock(0, stereo.length / 2, SAMPLE_RATE / PEAKS_PER_SECOND, (from, to) => {
    steps.push(measure([0, 1].map((side) => stereo.subarray(2 * from + side, 2 * to))))
  })
  return steps
}
