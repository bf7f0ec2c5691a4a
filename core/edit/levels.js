import { EDIT_LIMITS } from '../limits.js'
import { gainOfDb, LOUDNESS } from './mix.js'

export const PEAKS_PER_SECOND = 20

// A quiet room, as a phone's microphone hears it.
const SILENCE_LUFS = -55
// Below this, the highest volume leaves a voice less than 10 dB over ducked music.
const FAINT_LUFS = -38

/*
 * `asset.lufs` is a sound's measured loudness. Library tracks and published Vibes have none, because
 * they are already at the target.
 */

export const isSilent = ({ lufs }) => lufs < SILENCE_LUFS

export const isFaint = ({ lufs }) => lufs < FAINT_LUFS

/** The volume that makes a sound as loud as a finished Vibe, which the Editor shows as 100%. Room noise is not raised. */
export function fullVolumeOf ({ lufs = LOUDNESS.targetLufs }) {
  return isSilent({ lufs }) ? 1 : Math.min(gainOfDb(LOUDNESS.targetLufs - lufs), EDIT_LIMITS.volume.max)
}

/** A level is a volume as a share of the sound's full volume. */
export const levelOf = ({ assets }, { assetId, volume }) => volume / fullVolumeOf(assets[assetId])

export const volumeAtLevel = (asset, level) => Math.min(level * fullVolumeOf(asset), EDIT_LIMITS.volume.max)
