import { soundsOf } from '@sotto/core/edit/mix'

// FFmpeg's time stretch plays slowed sound early, by this much at half speed.
const STRETCH_LEAD_MS = 18

const leadMsOf = ({ speed }) => STRETCH_LEAD_MS * Math.max(0, 1 / speed - 1)

/** Music that outlasts its track goes on from the track's start. */
function loopedReads (inSec, neededSec, { lengthSec: trackSec }) {
  const fromSec = inSec % trackSec
  const restSec = trackSec - fromSec
  if (neededSec <= restSec) return [{ fromSec, lengthSec: neededSec }]
  const again = { fromSec: 0, lengthSec: Math.min(trackSec, neededSec), repeats: true }
  return fromSec ? [{ fromSec, lengthSec: restSec }, again] : [again]
}

/** Each audible sound with its `track` and its `reads`: stretches of the track that play back to back. */
export function planSounds (edit, media) {
  return soundsOf(edit, (id) => media.get(id).audio.lengthSec * 1000).flatMap((sound) => {
    const { audio: track, video } = media.get(sound.sourceId)
    if (!track) return []
    const [inSec, lengthSec] = [sound.inMs / 1000, (sound.endMs - sound.startMs) * sound.speed / 1000]
    if (sound.loops) return { ...sound, track, reads: loopedReads(inSec, lengthSec, track) }
    if (sound.role === 'take') return { ...sound, track, reads: [{ fromSec: inSec, lengthSec }] }
    // A clip's time runs from its first frame, which need not be when its sound starts.
    const fromSec = video.startSec + inSec
    if (fromSec >= track.startSec + track.lengthSec || fromSec + lengthSec <= track.startSec) return []
    return { ...sound, startMs: sound.startMs + leadMsOf(sound), track, followsPicture: true, reads: [{ fromSec, lengthSec }] }
  })
}
