import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { loudnessOf } from '@sotto/core/edit/loudness'
import { gainOfDb } from '@sotto/core/edit/mix'
import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { CHANNELS, decodeFile } from '../../server/music/pcm.js'
import { stepsIn } from '../../server/render/sound/samples.js'
import { beatCountOf, perform } from './perform.js'

const SOUNDFONT = process.env.SOUNDFONT ?? '/usr/share/sounds/sf3/FluidR3Mono_GM.sf3'
const PART_LUFS = -23
const SYNTH_SETTINGS = [
  `synth.sample-rate=${SAMPLE_RATE}`,
  'synth.dynamic-sample-loading=1',
  // The chorus puts left and right out of phase, so a phone's one speaker would lose whole parts.
  'synth.chorus.active=0',
  'synth.reverb.room-size=0.7',
  'synth.reverb.damp=0.4',
  'synth.reverb.width=1',
  'synth.reverb.level=0.9',
  'audio.file.format=float'
].flatMap((setting) => ['-o', setting])

async function synthesise (score, part) {
  const folder = await mkdtemp(path.join(tmpdir(), 'sotto-part-'))
  const [midi, wave] = ['part.mid', 'part.wav'].map((name) => path.join(folder, name))
  try {
    await writeFile(midi, perform(score, part))
    await promisify(execFile)('fluidsynth', ['-ni', ...SYNTH_SETTINGS, '--fast-render', wave, SOUNDFONT, midi])
    return await decodeFile(wave, `highpass=28,${part.mix.effect ?? 'anull'}`)
  } finally {
    await rm(folder, { recursive: true })
  }
}

/** One time round a score, each part at its written loudness. What rings past the end sounds over the start. */
export async function mixdown (score) {
  const loop = new Float32Array(Math.round(beatCountOf(score) * 60 / score.bpm * SAMPLE_RATE) * CHANNELS)
  for (const part of score.parts) {
    const samples = await synthesise(score, part)
    const lufs = loudnessOf(await stepsIn(samples))
    const gain = gainOfDb(PART_LUFS + part.mix.db - lufs)
    samples.forEach((sample, index) => { loop[index % loop.length] += sample * gain })
  }
  return loop
}
