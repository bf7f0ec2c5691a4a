import { loudnessOf } from '@sotto/core/edit/loudness'
import { LOUDNESS } from '@sotto/core/edit/mix'
import { amplifyUnder, excessDb } from './peaks.js'
import { stepsIn } from './samples.js'

const TOLERANCE_LU = 0.7
const MOST_CORRECTIONS = 5
const ENCODER_HEADROOM_DB = 1
// True-peak meters differ by about this much.
const METER_MARGIN_DB = 0.15

/** Raises or lowers a mix in place, keeping count so that it is never raised by more than `maxBoostDb`. */
function faderOn (mix, maxBoostDb) {
  let boostDb = 0
  const allowed = (gainDb) => Math.min(gainDb, maxBoostDb - boostDb)
  return {
    shortfallOf: async (stereo) => allowed(LOUDNESS.targetLufs - loudnessOf(await stepsIn(stereo))),
    move (wantedDb, ceilingDb) {
      const gainDb = allowed(wantedDb)
      boostDb += gainDb
      return amplifyUnder(mix, gainDb, ceilingDb)
    }
  }
}

async function level (mix, fader, ceilingDb, toleranceLu) {
  const lostDb = await fader.move(await fader.shortfallOf(mix), ceilingDb)
  if (lostDb < toleranceLu / 8) return
  for (let pass = 0; pass < MOST_CORRECTIONS; pass++) {
    const shortfallDb = await fader.shortfallOf(mix)
    if (shortfallDb < toleranceLu / 2) return
    // The limiter took this much away, and will take part of the correction too.
    await fader.move(1.5 * shortfallDb, ceilingDb)
  }
}

/**
 * Once any `mixing` is done, levels the mix with one gain, limits its peaks and gives it encoded. `encode(ready)` promises
 * that `track`, and what is `heard` of it. Encoding moves loudness and peaks, so that is measured, and corrected until it holds.
 */
export async function master (mix, encode, { mixing, maxBoostDb = LOUDNESS.maxBoostDb, toleranceLu = TOLERANCE_LU } = {}) {
  const fader = faderOn(mix, maxBoostDb)
  let ceilingDb = LOUDNESS.truePeakDb - ENCODER_HEADROOM_DB
  let levelling = Promise.resolve(mixing).then(() => level(mix, fader, ceilingDb, toleranceLu))

  for (let pass = 0; ; pass++) {
    const { track, heard } = await encode(levelling)
    const overDb = await excessDb(heard, LOUDNESS.truePeakDb - METER_MARGIN_DB)
    const shortfallDb = pass < MOST_CORRECTIONS ? await fader.shortfallOf(heard) : 0
    if (!overDb && Math.abs(shortfallDb) < toleranceLu) return track
    if (overDb) ceilingDb -= overDb + ENCODER_HEADROOM_DB / 2
    levelling = fader.move(shortfallDb, ceilingDb)
  }
}
