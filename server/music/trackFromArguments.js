import { boundedText } from '@sotto/core/text'
import { parseArgs } from 'node:util'
import * as z from 'zod'
import { FfmpegError } from '../media/ffmpeg.js'
import { SetupError } from '../setupError.js'
import { masterTrack } from './master.js'
import { decodeFile, secondsOf } from './pcm.js'

const USAGE = 'Usage: node server/music/add.js FILE --title TITLE --mood MOOD [--bpm N [--first-beat-ms N]]'

const TRACK_LIMITS = {
  title: { min: 1, max: 60, message: 'Give a --title of 1 to 60 characters.' },
  mood: { min: 1, max: 20, message: 'Give a --mood of 1 to 20 characters.' },
  bpm: { min: 30, max: 300, message: 'Give a --bpm from 30 to 300.' },
  seconds: { min: 2, max: 600, message: 'Choose a file that lasts from 2 seconds to 10 minutes.' }
}

const optionsSchema = z.object({
  title: boundedText(TRACK_LIMITS.title),
  mood: boundedText(TRACK_LIMITS.mood),
  bpm: z.coerce.number(TRACK_LIMITS.bpm.message).min(TRACK_LIMITS.bpm.min).max(TRACK_LIMITS.bpm.max).optional(),
  'first-beat-ms': z.coerce.number('Give a --first-beat-ms of 0 or more.').min(0).optional()
}).refine((options) => options.bpm || options['first-beat-ms'] === undefined, 'Give --bpm along with --first-beat-ms.')

function splitArguments (args) {
  const options = Object.fromEntries(Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]))
  try {
    return parseArgs({ args, options, allowPositionals: true })
  } catch {
    throw new SetupError(USAGE)
  }
}

async function readSamples (file) {
  const { min, max, message } = TRACK_LIMITS.seconds
  const samples = await decodeFile(file, `atrim=duration=${max + 1}`).catch((error) => {
    throw error instanceof FfmpegError ? new SetupError(`Check that ${file} exists and has sound that FFmpeg can read.`) : error
  })
  if (secondsOf(samples) < min || secondsOf(samples) > max) throw new SetupError(message)
  return samples
}

/** The finished track that the add command's arguments describe. */
export async function trackFromArguments (args) {
  const { values, positionals } = splitArguments(args)
  if (positionals.length !== 1) throw new SetupError(USAGE)
  const { data, error } = optionsSchema.safeParse(values)
  if (error) throw new SetupError(error.issues[0].message)
  const { title, mood, bpm, 'first-beat-ms': firstBeatMs } = data
  return { title, mood, ...await masterTrack(await readSamples(positionals[0]), { bpm, firstBeatMs }) }
}
