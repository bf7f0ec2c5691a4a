import { soundsOf } from '@sotto/core/edit/mix'
import { lengthMsOf } from '../assets.js'

/** Music that outlasts its track goes on from the track's start. */
function loopedReads (sound, track) {
  const trackMs = lengthMsOf(track)
  const inMs = sound.inMs % trackMs
  const neededMs = sound.endMs - sound.startMs
  const first = { fromSec: track.startSec + inMs / 1000, lengthMs: neededMs }
  return inMs + neededMs < trackMs ? [first] : [first, { fromSec: track.startSec, lengthMs: neededMs, repeats: true }]
}

/** Each audible sound with its `track` and its `reads`: stretches of the track that play back to back. */
export function planSounds (edit, media) {
  return soundsOf(edit, (id) => lengthMsOf(media.get(id).audio)).flatMap((sound) => {
    const { audio: track, video } = media.get(sound.sourceId)
    if (!track) return []
    if (sound.loops) return { ...sound, track, reads: loopedReads(sound, track) }
    // A clip's time runs from its first frame, which need not be when its sound starts.
    const fromSec = (sound.role === 'take' ? track : video).startSec + sound.inMs / 1000
    return fromSec < track.endSec ? { ...sound, track, reads: [{ fromSec, lengthMs: sound.endMs - sound.startMs }] } : []
  })
}
