import assert from 'node:assert/strict'
import { test } from 'node:test'
import { fullVolumeOf, isSilent } from '../levels.js'
import { loudnessOf, peaksOf, stepsOf } from '../loudness.js'
import { gainOfDb } from '../mix.js'

/** The steps of a sine that plays in these channels, at each `[seconds, peak dB]` in turn. */
function tone (parts, { hz = 1000, sampleRate = 48_000, channels = [1, 1] } = {}) {
  const gains = parts.flatMap(([seconds, db]) => Array(seconds * sampleRate).fill(gainOfDb(db)))
  const getChannelData = (channel) => Float32Array.from(gains, (gain, at) => channels[channel] * gain * Math.sin(2 * Math.PI * hz * at / sampleRate))
  return stepsOf({ sampleRate, length: gains.length, numberOfChannels: channels.length, getChannelData })
}

const assertNear = (actual, expected, margin = 0.15) => assert.ok(Math.abs(actual - expected) <= margin, `${actual} is not ${expected}`)

test('a 1 kHz stereo tone reads its own level at any sample rate, and mono counts as both channels', () => {
  for (const sampleRate of [24_000, 44_100, 48_000]) assertNear(loudnessOf(tone([[1, -23]], { sampleRate })), -23)
  assertNear(loudnessOf(tone([[1, -23]], { channels: [1] })), -23)
  assertNear(loudnessOf(tone([[1, -23]], { channels: [1, 0] })), -26)
  assertNear(loudnessOf(tone([[1, -23]], { channels: [0, 0, 1, 1, 0, 0] })), -26)
})

test('rumble counts for less and treble for more', () => {
  assertNear(loudnessOf(tone([[2, -23]], { hz: 38 })), -29.7, 0.3)
  assertNear(loudnessOf(tone([[1, -23]], { hz: 8000 })), -19.7, 0.3)
})

test('pauses and room noise do not lower the reading', () => {
  assertNear(loudnessOf(tone([[5, -90], [10, -20], [5, -45]], { sampleRate: 24_000 })), -20, 0.3)
})

test('a sound shorter than one block is still measured', () => {
  assertNear(loudnessOf(tone([[0.2, -23]])), -23)
})

test('silence is not raised, and is drawn flat', () => {
  for (const steps of [[], tone([[1, -Infinity]]), tone([[1, -65]])]) {
    const asset = JSON.parse(JSON.stringify({ lufs: loudnessOf(steps) }))
    assert.ok(isSilent(asset))
    assert.equal(fullVolumeOf(asset), 1)
    assert.ok(peaksOf(steps).every((peak) => peak < 0.02))
  }
})

test('peaks come twenty a second, scaled to the highest', () => {
  assert.deepEqual(peaksOf(tone([[0.1, -6], [0.1, -26]])), [1, 1, 0.1, 0.1])
})
