import { LOUDNESS } from '@sotto/core/edit/mix'
import { encodeMix } from './encode.js'
import { loudnessOf } from './loudness.js'
import { amplifyUnder, excessDb } from './peaks.js'

const TOLERANCE_LU = 0.7
const MOST_CORRECTIONS = 5
const ENCODER_HEADROOM_DB = 1
// True-peak meters differ by about this much.
const METER_MARGIN_DB = 0.15

/** Raises or lowers a mix in place, keeping count so that it is never raised by more than the rule allows. */
function faderOn (mix) {
  let boostDb = 0
  const allowed = (gainDb) => Math.min(gainDb, LOUDNESS.maxBoostDb - boostDb)
  return {
    shortfallOf: async (stereo) => allowed(LOUDNESS.targetLufs - await loudnessOf(stereo)),
    async move (wantedDb, ceilingDb) {
      const gainDb = allowed(wantedDb)
      boostDb += gainDb
      await amplifyUnder(mix, gainDb, ceilingDb)
    }
  }
}

async function level (mix, fader, ceilingDb) {
  await fader.move(await fader.shortfallOf(mix), ceilingDb)
  for (let pass = 0; pass < MOST_CORRECTIONS; pass++) {
    const shortfallDb = await fader.shortfallOf(mix)
    if (shortfallDb < TOLERANCE_LU / 2) return
    // The limiter took this much away, and will take part of the correction too.
    await fader.move(1.5 * shortfallDb, ceilingDb)
  }
}

/**
 * Levels the mix with one gain, limits its peaks and encodes it. Encoding moves both loudness and
 * peaks, so the result is measured as a listener gets it, and corrected until it holds.
 */
export async function master (mix, signal) {
  const fader = faderOn(mix)
  let ceilingDb = LOUDNESS.truePeakDb - ENCODER_HEADROOM_DB
  let levelling = level(mix, fader, ceilingDb)

  for (let pass = 0; ; pass++) {
    const { track, heard } = await encodeMix(mix, levelling, signal)
    const overDb = await excessDb(heard, LOUDNESS.truePeakDb - METER_MARGIN_DB)
    const shortfallDb = pass < MOST_CORRECTIONS ? await fader.shortfallOf(heard) : 0
    if (!overDb && Math.abs(shortfallDb) < TOLERANCE_LU) return track
    if (overDb) ceilingDb -= overDb + ENCODER_HEADROOM_DB / 2
    levelling = fader.move(shortfallDb, ceilingDb)
  }
}
