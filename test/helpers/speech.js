import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { measureLoudness } from './decode.js'
import { generate } from './footage.js'

// espeak-ng saying "This is my remix, and you can hear every word."
const SPEECH = fileURLToPath(new URL('../fixtures/speech.opus', import.meta.url))

/** A sentence of mono speech at this loudness, as a WAV. */
export async function makeSpeech (lufs) {
  const gainDb = lufs - (await measureLoudness(await readFile(SPEECH))).lufs
  return generate('wav', ['-i', SPEECH, '-af', `volume=${gainDb}dB`, '-c:a', 'pcm_f32le'])
}
