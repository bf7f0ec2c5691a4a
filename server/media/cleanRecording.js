import { FPS, FRAME } from '@sotto/core/edit/format'
import { assertWithin, MEDIA_LIMITS, Refusal, UNREADABLE } from '@sotto/core/limits'
import { asRgb, conformPicture, conformSound, COUNTING_SAMPLES, isWideColor } from './conform.js'
import { AAC, AAC_FIRST_PACKET_SEC, H264, WITHOUT_SEI } from './encoders.js'
import { ffmpeg, inputArgs, PIPED_MP4 } from './ffmpeg.js'
import { thumbnailJpeg } from './images.js'
import { readTrack, writeMp4 } from './mp4.js'
import { NO_PICTURE, NO_SOUND } from './probe.js'

// A recorder that is stopped at the limit runs a little over it.
const VOICE_GRACE_MS = 1000
const AAC_PRIMING_SEC = 0.1
const PLAYABLE_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High']
const PLAYABLE_SIDE = 3840

/** The clockwise angle that a turn amounts to; undefined if it mirrors, which not every player does. */
function rotationOf ({ swaps, mirrorsX, mirrorsY }) {
  if (swaps === (mirrorsX !== mirrorsY)) return 90 * Number(swaps) + 180 * Number(mirrorsY)
}

// A track whose edit list hides footage is never copied: the copy would still hold that footage.
const playsAsItIs = (video) => video.tag === 'avc1' && PLAYABLE_PROFILES.includes(video.profile) && !isWideColor(video) &&
  video.hasSquarePixels && Math.max(video.width, video.height) <= PLAYABLE_SIDE &&
  rotationOf(video.turn) !== undefined && !video.hiddenSec

const soundsAsItIs = (audio) => audio.tag === 'mp4a' && audio.profile === 'LC' && audio.channels <= 2 && audio.hiddenSec < AAC_PRIMING_SEC

function reducedSize ({ width, height }) {
  const scale = Math.min(1, FRAME.height / Math.max(width, height))
  const side = (length) => Math.max(2, 2 * Math.round(length * scale / 2))
  return { width: side(width), height: side(height) }
}

const durationOf = ({ lengthSec }) => Number(lengthSec.toFixed(3))

const trackArgs = ({ url, index }) => ['-copyts', '-noautorotate', ...inputArgs({ url }), '-map', `0:${index}`]

const pictureFilters = (video) => ['setpts=PTS-STARTPTS', `fps=${FPS}`, ...conformPicture(video, reducedSize(video))].join()

async function trackFrom (args, firstSec) {
  const track = await readTrack((await ffmpeg([...args, ...PIPED_MP4])).bytes, firstSec)
  if (!track.packets.length) throw new Refusal(UNREADABLE)
  return track
}

function cleanSound (audio, { startSec, lengthSec }, timing = []) {
  if (soundsAsItIs(audio)) return trackFrom([...trackArgs(audio), '-c', 'copy'], audio.firstPacketSec - startSec)
  const filters = [...timing, ...conformSound(audio, startSec, lengthSec)].join()
  return trackFrom([...trackArgs(audio), '-af', filters, ...AAC], AAC_FIRST_PACKET_SEC)
}

async function cleanPicture (video) {
  if (playsAsItIs(video)) {
    const copied = await trackFrom([...trackArgs(video), '-c', 'copy', ...WITHOUT_SEI])
    return { ...copied, rotation: rotationOf(video.turn), size: { width: video.width, height: video.height } }
  }
  return { ...await trackFrom([...trackArgs(video), '-vf', pictureFilters(video), ...H264, '-g', FPS]), size: reducedSize(video) }
}

async function firstFrame (video) {
  const filters = `${pictureFilters(video)},${asRgb(reducedSize(video))}`
  const { bytes } = await ffmpeg([...trackArgs(video), '-vf', filters, '-frames:v', 1, '-f', 'rawvideo', 'pipe:1'])
  if (!bytes.length) throw new Refusal(UNREADABLE)
  return thumbnailJpeg({ input: bytes, raw: { ...reducedSize(video), channels: 3 } })
}

export async function cleanVideo ({ video, audio }) {
  if (!video) throw new Refusal(NO_PICTURE)
  const thumbnail = await firstFrame(video)
  const [picture, sound] = await Promise.all([cleanPicture(video), audio && cleanSound(audio, video)])
  const bytes = await writeMp4({ video: picture, audio: sound })
  return { copy: { bytes, kind: 'video', contentType: 'video/mp4' }, thumbnail, ...picture.size, durationSec: durationOf(video) }
}

export async function cleanVoice ({ audio }) {
  if (!audio) throw new Refusal(NO_SOUND)
  assertWithin(MEDIA_LIMITS.voiceMessageMs, audio.lengthSec * 1000 - VOICE_GRACE_MS)
  const bytes = await writeMp4({ audio: await cleanSound(audio, { ...audio, startSec: 0 }, [COUNTING_SAMPLES]) })
  return { copy: { bytes, kind: 'audio', contentType: 'audio/mp4' }, durationSec: durationOf(audio) }
}
