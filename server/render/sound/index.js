import { durationOf } from '@sotto/core/edit/timeline'
import { ffmpeg } from '../../media/ffmpeg.js'
import { refuseUnreadable } from '../../media/probe.js'
import { blaming } from '../blame.js'
import { readArgs, samplesIn } from './args.js'
import { master } from './master.js'
import { addToMix } from './mixdown.js'
import { planSounds } from './plan.js'

async function play (mix, sound, signal) {
  const end = samplesIn(sound.endMs)
  let at = samplesIn(sound.startMs)
  for (const read of sound.reads) {
    const { bytes } = await ffmpeg(readArgs(sound, read), { signal }).catch(refuseUnreadable)
    const samples = new Float32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4)
    do {
      const until = Math.min(at + samples.length / 2, end)
      await addToMix(mix, sound, samples, at, until)
      at = until
    } while (read.repeats && samples.length && at < end)
  }
}

/** The Vibe's AAC track. Every sound is placed by sample in one mix, so nothing drifts however many cuts there are. */
export async function renderSound (media, { edit, signal, onCore }) {
  const mix = new Float32Array(2 * samplesIn(durationOf(edit.clips)))
  await Promise.all(planSounds(edit, media).map((sound) => blaming(sound, () => onCore(() => play(mix, sound, signal)))))
  return master(mix, signal)
}
