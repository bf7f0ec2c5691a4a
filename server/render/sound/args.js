import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { conformSound, COUNTING_SAMPLES } from '../../media/conform.js'
import { AAC } from '../../media/encoders.js'
import { extraPipe, inputArgs, PIPED_MP4, seekArgs } from '../../media/ffmpeg.js'

// A decoder needs a few packets before its output is right.
const RUN_UP_SEC = 0.5

export const STEREO = ['-f', 'f32le', '-ar', SAMPLE_RATE, '-ac', 2]

// Flushing would wake the reader for every 20 ms of sound.
const UNFLUSHED_STEREO = [...STEREO, '-flush_packets', 0]

export const PIPED_STEREO = [...UNFLUSHED_STEREO, 'pipe:1']

export const ENCODE_ARGS = [...STEREO, '-i', 'pipe:0', ...AAC, ...PIPED_MP4]

export const PLAY_BACK_ARGS = ['-f', 'mp4', '-i', 'pipe:0', ...PIPED_STEREO]

/* A clip's sound follows its file's timestamps, to stay with the picture. Music and takes count samples from the start. */

const openArgs = ({ sound, fromSec }) => [...sound.followsPicture ? seekArgs(fromSec - RUN_UP_SEC) : [], ...inputArgs(sound.track)]

function outputArgs ({ sound: { track, speed, followsPicture }, fromSec, lengthSec }, index) {
  const filters = [
    ...followsPicture ? [] : [COUNTING_SAMPLES],
    ...conformSound(track, fromSec, lengthSec),
    ...speed === 1 ? [] : [`atempo=${speed}`]
  ]
  return ['-map', `${index}:${track.index}`, '-af', filters.join(), ...UNFLUSHED_STEREO, extraPipe(index)]
}

/** Decodes stretches of sounds, each to an extra pipe. */
export const readArgs = (reads) => ['-copyts', '-filter_threads', 1, ...reads.flatMap(openArgs), ...reads.flatMap(outputArgs)]
