import { FPS, FRAME } from '@sotto/core/edit/format'
import { MEDIA_LIMITS, Refusal } from '@sotto/core/limits'
import { AS_RGB, conformPicture, conformSound } from './conform.js'
import { AAC, H264, readAac } from './encoders.js'
import { ffmpeg, inputArgs, PIPED_MP4 } from './ffmpeg.js'
import { thumbnailJpeg } from './images.js'
import { readTrack, writeMp4 } from './mp4.js'
import { probe, UNREADABLE } from './probe.js'

// A recorder that is stopped at the limit runs a little over it.
const VOICE_GRACE_MS = 1000

const trackArgs = (url, { index }) => ['-copyts', '-noautorotate', ...inputArgs(url), '-map', `0:${index}`]

function sizeFor ({ width, height }) {
  const scale = Math.min(1, FRAME.height / Math.max(width, height))
  const side = (length) => Math.max(2, 2 * Math.round(length * scale / 2))
  return { width: side(width), height: side(height) }
}

async function cleanSound (url, audio, fromSec) {
  const { bytes } = await ffmpeg([...trackArgs(url, audio), '-af', conformSound(audio, fromSec).join(), ...AAC, ...PIPED_MP4])
  return readAac(bytes)
}

async function cleanPicture (url, video, size) {
  const filters = ['setpts=PTS-STARTPTS', `fps=${FPS}`, ...conformPicture(video, size)]
  const { bytes } = await ffmpeg([...trackArgs(url, video), '-vf', filters.join(), ...H264, ...PIPED_MP4])
  const { config, packets } = await readTrack(bytes)
  return { config, packets: packets.map((packet) => packet.clone({ timestamp: packet.timestamp - packets[0].timestamp })) }
}

async function firstFrame (url, video, size) {
  const filters = [...conformPicture(video, size), AS_RGB]
  const { bytes } = await ffmpeg([...trackArgs(url, video), '-vf', filters.join(), '-frames:v', 1, '-f', 'rawvideo', 'pipe:1'])
  if (!bytes.length) throw new Refusal(UNREADABLE)
  return thumbnailJpeg({ input: bytes, raw: { ...size, channels: 3 } })
}

export async function cleanVideo (url) {
  const { video, audio } = await probe(url)
  if (!video) throw new Refusal('This file has no picture')
  const size = sizeFor(video)
  const thumbnail = await firstFrame(url, video, size)
  const [picture, sound] = await Promise.all([cleanPicture(url, video, size), audio && cleanSound(url, audio, video.startSec)])
  const bytes = await writeMp4({ video: picture, audio: sound })
  return { copy: { bytes, kind: 'video', contentType: 'video/mp4' }, thumbnail, ...size, durationSec: video.endSec - video.startSec }
}

export async function cleanVoice (url) {
  const { audio } = await probe(url)
  if (!audio) throw new Refusal('This file has no sound')
  const durationSec = audio.endSec - audio.startSec
  if (durationSec * 1000 > MEDIA_LIMITS.voiceMessageMs.max + VOICE_GRACE_MS) throw new Refusal(MEDIA_LIMITS.voiceMessageMs.message)
  const bytes = await writeMp4({ audio: await cleanSound(url, audio, audio.startSec) })
  return { copy: { bytes, kind: 'audio', contentType: 'audio/mp4' }, durationSec }
}
