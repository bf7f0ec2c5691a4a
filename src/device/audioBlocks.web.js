import { stereoOf } from '@sotto/core/edit/loudness'
import { gainAt } from '@sotto/core/edit/mix'
import { Refusal } from '@sotto/core/limits'
import { Stretch } from '@soundtouchjs/core'
import { createBatchSink } from './audioBatches.web'
import { openMedia } from './mediaInput'

const BLOCK_SEC = 0.2
// Each block is resampled by itself, which clicks at its edges unless it fades into the next.
const OVERLAP_FRAMES = 96
// A decoder needs a few packets before its output is right.
const RUN_UP_SEC = 0.2
// Timestamps jitter; only a jump this long is a real gap.
const GAP_SEC = 0.03
// HE-AAC declares half the rate that it decodes at.
const HIGHEST_HALF_RATE = 24_000

const startOf = async (track) => Math.max(0, await track.getFirstTimestamp())

async function decodingOf (track) {
  const declaredRate = await track.getSampleRate()
  if (await track.getCodec() === 'aac') {
    const rate = declaredRate > HIGHEST_HALF_RATE ? declaredRate : 2 * declaredRate
    return { rate, sink: createBatchSink(track, rate) }
  }
  if (!await track.canDecode()) throw new Refusal('This browser can’t play one of the sounds, so the preview leaves it out')
  const { AudioBufferSink } = await import('mediabunny')
  return { rate: declaredRate, sink: new AudioBufferSink(track) }
}

/** Opens a kept file for `blocksOf`. Only its sound is ever decoded. */
export async function openSound (path) {
  const input = await openMedia(path)
  const [audio, video] = await Promise.all([input.getPrimaryAudioTrack(), input.getPrimaryVideoTrack()])
  const close = () => input.dispose()
  if (!audio) return { close }
  return { ...await decodingOf(audio), close, soundStartSec: await startOf(audio), pictureStartSec: await startOf(video ?? audio) }
}

function * silence (frames) {
  for (let left = frames; left > 0; left -= 8192) yield new Float32Array(2 * Math.min(left, 8192))
}

function interleaved (buffer, from, to) {
  const [left, right] = stereoOf(buffer)
  const samples = new Float32Array(2 * (to - from))
  for (let at = from; at < to; at++) {
    samples[2 * (at - from)] = left[at]
    samples[2 * (at - from) + 1] = right[at]
  }
  return samples
}

/** Exactly `lengthSec` of stereo samples, with silence where the track has none. */
async function * read ({ sink, rate }, fromSec, lengthSec) {
  const total = Math.round(lengthSec * rate)
  let [done, end] = [0, -Infinity]
  for await (const { buffer, timestamp } of sink.buffers(fromSec - RUN_UP_SEC, fromSec + lengthSec + GAP_SEC)) {
    const stamped = Math.round((timestamp - fromSec) * rate)
    const start = stamped - end > GAP_SEC * rate ? stamped : end
    end = start + buffer.length
    const [from, to] = [Math.max(start, done), Math.min(end, total)]
    if (to <= from) continue
    yield * silence(from - done)
    yield interleaved(buffer, from - start, to - start)
    done = to
  }
  yield * silence(total - done)
}

async function * samplesOf (source, { role, startMs, endMs, inMs, speed, loops, asset }, fromMs) {
  const zeroSec = ['clip', 'partner'].includes(role) ? source.pictureStartSec : source.soundStartSec
  const sourceMs = inMs + (fromMs - startMs) * speed
  if (loops) {
    for (let ms = sourceMs % asset.durationMs; ; ms = 0) yield * read(source, zeroSec + ms / 1000, (asset.durationMs - ms) / 1000)
  }
  yield * read(source, zeroSec + sourceMs / 1000, (endMs - fromMs) * speed / 1000 + RUN_UP_SEC)
  yield * silence(Infinity)
}

function shaped (samples, rate, sound, atMs) {
  const length = samples.length / 2
  const buffer = new AudioBuffer({ length, numberOfChannels: 2, sampleRate: rate })
  const [left, right] = stereoOf(buffer)
  let gain
  for (let at = 0; at < length; at++) {
    if (at % 8 === 0) gain = gainAt(sound, atMs + at * 1000 / rate) / sound.volume
    const faded = gain * Math.min(1, at / OVERLAP_FRAMES, (length - at) / OVERLAP_FRAMES)
    left[at] = faded * samples[2 * at]
    right[at] = faded * samples[2 * at + 1]
  }
  return buffer
}

/** A sound from `fromMs` on the timeline as `{ atMs, buffer }` blocks: at its speed with its pitch kept, faded and ducked, at volume 1. */
export async function * blocksOf (source, sound, fromMs) {
  const { rate } = source
  if (!rate) return
  const stretch = Object.assign(new Stretch({ sampleRate: rate, createBuffers: true }), { tempo: sound.speed })
  const ready = sound.speed === 1 ? stretch.inputBuffer : stretch.outputBuffer
  const frames = Math.round(BLOCK_SEC * rate)
  const block = new Float32Array(2 * (frames + OVERLAP_FRAMES))
  let atMs = fromMs
  for await (const samples of samplesOf(source, sound, fromMs)) {
    stretch.inputBuffer.putSamples(samples)
    if (sound.speed !== 1) stretch.process()
    while (ready.frameCount >= frames + OVERLAP_FRAMES) {
      ready.extract(block, 0, frames + OVERLAP_FRAMES)
      ready.receive(frames)
      yield { atMs, buffer: shaped(block, rate, sound, atMs) }
      atMs += frames * 1000 / rate
      if (atMs >= sound.endMs) return
    }
  }
}
