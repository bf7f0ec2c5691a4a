import { LOUDNESS } from '@sotto/core/edit/mix'
import { readAac } from '../../media/encoders.js'
import { ffmpeg } from '../../media/ffmpeg.js'
import { loudnessArgs, masterArgs } from './args.js'

/** Levels the mix with one gain, limits its peaks and encodes it. */
export async function master (mix, signal) {
  const options = { signal, input: [Buffer.from(mix.buffer)] }
  const { log } = await ffmpeg(loudnessArgs(0), options)
  const gainDb = Math.min(LOUDNESS.maxBoostDb, LOUDNESS.targetLufs - Number(log.match(/I:\s+(\S+) LUFS\s+Threshold/g).at(-1).split(/\s+/)[1]))
  const { bytes } = await ffmpeg(masterArgs({ gainDb, ceilingDb: LOUDNESS.truePeakDb - 1 }), options)
  return readAac(bytes)
}
