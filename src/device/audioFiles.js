import { PEAKS_PER_SECOND } from '@sotto/core/edit/levels'
import { loudnessOf, peaksOf, stepsOf } from '@sotto/core/edit/loudness'
import { Refusal } from '@sotto/core/limits'
import { decodeAudio } from './audioDecoder'
import { openMedia } from './mediaInput'

// Phones decode only whole files, so a long sound is cut into small files and measured one at a time.
const PIECE_SEC = 20
// The waveform is saved with every edit, so it has to stay small.
const MEASURED_SEC = 15 * 60
const MEASURING_RATE = 24_000

async function withSound (path, work) {
  const input = await openMedia(path)
  try {
    const track = await input.getPrimaryAudioTrack()
    if (!track) throw new Refusal('That file has no sound')
    return await work(track)
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal('Sotto can’t read the sound in that file', { cause })
  } finally {
    input.dispose()
  }
}

async function formatFor (codec) {
  const { FlacOutputFormat, Mp3OutputFormat, Mp4OutputFormat, OggOutputFormat, WavOutputFormat } = await import('mediabunny')
  const formats = [Mp3OutputFormat, FlacOutputFormat, OggOutputFormat, WavOutputFormat].map((Format) => new Format())
  return formats.find((format) => format.getSupportedCodecs().includes(codec)) ?? new Mp4OutputFormat()
}

async function copyOf (track, trim) {
  const { BufferTarget, Conversion, Output } = await import('mediabunny')
  const format = await formatFor(await track.getCodec())
  const output = new Output({ format, target: new BufferTarget() })
  const copy = { mode: 'forced', shiftTolerance: Infinity, boundaryPolicy: trim?.start ? 'shrink' : 'expand' }
  const only = { video: { discard: true }, audio: (other) => ({ discard: other !== track }) }
  // Only a composable conversion leaves the tags unread. Phones can't decode those written in UTF-16.
  const conversion = await Conversion.init({ input: track.input, output, trim, copy, composable: true, showWarnings: false, ...only })
  await output.start()
  await conversion.execute()
  await output.finalize()
  return { bytes: output.target.buffer, extension: format.fileExtension }
}

async function stepsBetween (track, start, end) {
  const steps = stepsOf(await decodeAudio((await copyOf(track, { start, end })).bytes, MEASURING_RATE))
  // A piece is cut between packets, so it comes back a little off its length.
  return Array.from({ length: Math.ceil((end - start) * PEAKS_PER_SECOND) }, (_, index) => steps[index] ?? steps.at(-1))
}

/** A kept file's sound alone, without its picture or tags: `{ bytes, extension }`. */
export const extractSound = (path) => withSound(path, copyOf)

/** A kept file's `peaks`, and its loudness in `lufs` from `inMs` to `outMs`. */
export const measureSound = (path, { inMs = 0, outMs = Infinity } = {}) => withSound(path, async (track) => {
  const lengthSec = Math.min(await track.computeDuration(), MEASURED_SEC)
  const count = Math.max(1, Math.round(lengthSec / PIECE_SEC))
  const steps = []
  for (let piece = 1; piece <= count; piece++) {
    steps.push(...await stepsBetween(track, (piece - 1) * PIECE_SEC, piece < count ? piece * PIECE_SEC : lengthSec))
  }
  const heard = steps.slice(...[inMs, outMs].map((ms) => Math.round(ms * PEAKS_PER_SECOND / 1000)))
  return { peaks: peaksOf(steps), lufs: loudnessOf(heard) }
})
