import { LOUDNESS } from '@sotto/core/edit/mix'
import { AAC_FIRST_PACKET_SEC } from '../../media/encoders.js'
import { ffmpeg } from '../../media/ffmpeg.js'
import { readTrack } from '../../media/mp4.js'
import { ENCODE_ARGS, PLAY_BACK_ARGS } from './args.js'
import { loudnessOf } from './loudness.js'
import { amplifyUnder, excessDb } from './peaks.js'
import { stereoOf } from './samples.js'

const TOLERANCE_LU = 0.6
const MOST_CORRECTIONS = 6
const ENCODER_HEADROOM_DB = 1
// True-peak meters differ by about this much.
const METER_MARGIN_DB = 0.15

/**
 * Levels the mix with one gain, limits its peaks and encodes it. Limiting takes loudness away and
 * encoding adds peaks, so the result is measured as a listener gets it, and corrected until it holds.
 */
export async function master (mix, signal) {
  let ceilingDb = LOUDNESS.truePeakDb - ENCODER_HEADROOM_DB
  let boostDb = 0
  const shortfallOf = async (stereo) => Math.min(LOUDNESS.maxBoostDb - boostDb, LOUDNESS.targetLufs - await loudnessOf(stereo))
  let shortfallDb = await shortfallOf(mix)

  for (let pass = 0; ; pass++) {
    const isLevel = () => Math.abs(shortfallDb) < TOLERANCE_LU || pass >= MOST_CORRECTIONS
    const gainDb = pass > MOST_CORRECTIONS ? 0 : shortfallDb
    await amplifyUnder(mix, gainDb, ceilingDb)
    boostDb += gainDb
    shortfallDb = await shortfallOf(mix)
    if (!isLevel()) continue

    const { bytes } = await ffmpeg(ENCODE_ARGS, { signal, input: [Buffer.from(mix.buffer)] })
    const heard = stereoOf((await ffmpeg(PLAY_BACK_ARGS, { signal, input: [bytes] })).bytes)
    const overDb = await excessDb(heard, LOUDNESS.truePeakDb - METER_MARGIN_DB)
    shortfallDb = await shortfallOf(heard)
    if (overDb) ceilingDb -= overDb + ENCODER_HEADROOM_DB / 2
    else if (isLevel()) return readTrack(bytes, AAC_FIRST_PACKET_SEC)
  }
}
