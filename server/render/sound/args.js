import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { conformSound, COUNTING_SAMPLES } from '../../media/conform.js'
import { AAC } from '../../media/encoders.js'
import { inputArgs, PIPED_MP4, seekArgs } from '../../media/ffmpeg.js'

// A decoder needs a few packets before its output is right.
const RUN_UP_SEC = 0.5

export const STEREO = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', 2]

// Flushing would wake the reader for every 20 ms of sound.
export const PIPED_STEREO = [...STEREO, '-flush_packets', 0, 'pipe:1']

export const ENCODE_ARGS = [...STEREO, '-i', 'pipe:0', ...AAC, ...PIPED_MP4]

export const PLAY_BACK_ARGS = ['-f', 'mp4', '-i', 'pipe:0', ...PIPED_STEREO]

/** A clip's sound follows its file's timestamps, to stay with the picture. Music and takes count samples from the start. */
export function readArgs ({ track, speed, followsPicture }, { fromSec, lengthSec }) {
  const filters = [
    ...followsPicture ? [] : [COUNTING_SAMPLES],
    ...conformSound(track, fromSec, lengthSec),
    ...speed === 1 ? [] : [`atempo=${speed}`]
  ]
  const seek = followsPicture ? seekArgs(fromSec - RUN_UP_SEC) : []
  return ['-copyts', ...seek, ...inputArgs(track), '-map', `0:${track.index}`, '-af', filters.join(), ...PIPED_STEREO]
}
