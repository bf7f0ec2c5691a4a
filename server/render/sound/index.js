import { durationOf } from '@sotto/core/edit/timeline'
import { ffmpeg } from '../../media/ffmpeg.js'
import { refuseUnreadable } from '../../media/probe.js'
import { blaming } from '../blame.js'
import { readArgs } from './args.js'
import { encodeMix } from './encode.js'
import { master } from './master.js'
import { addToMix } from './mixdown.js'
import { planSounds } from './plan.js'
import { msAt, samplesIn, stereoOf } from './samples.js'

// Starting FFmpeg costs more than decoding most sounds does.
const SOUNDS_PER_RUN = 8

function decodeTogether (sounds, signal) {
  const reads = sounds.flatMap((sound) => sound.reads.map((read) => ({ sound, ...read })))
  return ffmpeg(readArgs(reads), { signal, extraCount: reads.length, urgency: 'urgent' }).catch(refuseUnreadable)
}

/** The samples of each of the sounds' reads, in order. */
async function decode (sounds, signal) {
  const together = await decodeTogether(sounds, signal).catch(() => null)
  if (together && !together.log) return together.extras.map(stereoOf)
  // FFmpeg weighs damage over a whole run, so only a run of its own tells whether a sound is usable.
  const decoded = []
  for (const sound of sounds) decoded.push(...(await blaming(sound, () => decodeTogether([sound], signal))).extras.map(stereoOf))
  return decoded
}

async function play (mix, sound, decoded) {
  const end = samplesIn(sound.endMs)
  let at = samplesIn(sound.startMs)
  for (const [index, stereo] of decoded.entries()) {
    do {
      const until = Math.min(at + stereo.length / 2, end)
      // A track that runs out early fades there, as it would at a cut.
      await addToMix(mix, sound.loops ? sound : { ...sound, endMs: msAt(until) }, stereo, at, until)
      at = until
    } while (sound.reads[index].repeats && stereo.length && at < end)
  }
}

async function playAll (mix, sounds, { signal, aside }) {
  const runs = []
  while (sounds.length) runs.push(sounds.splice(0, SOUNDS_PER_RUN))
  await Promise.all(runs.map((run) => aside(async () => {
    const decoded = await decode(run, signal)
    for (const sound of run) await play(mix, sound, decoded.splice(0, sound.reads.length))
  })))
}

/** The Vibe's AAC track. Every sound is placed by sample in one mix, so nothing drifts however many cuts there are. */
export function renderSound (media, job) {
  const { edit, signal } = job
  const mix = new Float32Array(2 * samplesIn(durationOf(edit.clips)))
  const mixing = playAll(mix, planSounds(edit, media), job)
  return master(mix, (ready) => encodeMix(mix, ready, signal), { mixing })
}
