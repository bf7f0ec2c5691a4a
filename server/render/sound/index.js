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

async function play (mix, sound, signal) {
  const end = samplesIn(sound.endMs)
  let at = samplesIn(sound.startMs)
  for (const read of sound.reads) {
    const stereo = stereoOf((await ffmpeg(readArgs(sound, read), { signal }).catch(refuseUnreadable)).bytes)
    do {
      const until = Math.min(at + stereo.length / 2, end)
      // A track that runs out early fades there, as it would at a cut.
      await addToMix(mix, sound.loops ? sound : { ...sound, endMs: msAt(until) }, stereo, at, until)
      at = until
    } while (read.repeats && stereo.length && at < end)
  }
}

/** The Vibe's AAC track. Every sound is placed by sample in one mix, so nothing drifts however many cuts there are. */
export async function renderSound (media, { edit, signal, aside }) {
  const mix = new Float32Array(2 * samplesIn(durationOf(edit.clips)))
  await Promise.all(planSounds(edit, media).map((sound) => blaming(sound, () => aside(() => play(mix, sound, signal)))))
  return master(mix, (ready) => encodeMix(mix, ready, signal))
}
