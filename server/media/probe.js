import { assertWithin, MEDIA_LIMITS, Refusal } from '@sotto/core/limits'
import { FfmpegError, ffprobe, inputArgs } from './ffmpeg.js'

export const UNREADABLE = 'This file is damaged, or isn’t a video, photo or sound that Sotto can open'

const CUT_SHORT = 'This file is incomplete: its end is missing'
const ENDS_EARLY = /partial file|File ended prematurely/

const FIELDS = [
  'stream=index,codec_type,codec_name,profile,time_base,start_time,nb_frames,channels,width,height,sample_aspect_ratio,' +
    'pix_fmt,color_range,color_space,color_transfer,color_primaries',
  'stream_disposition=attached_pic,default',
  'stream_side_data=displaymatrix',
  'stream_tags=alpha_mode',
  'packet=stream_index,pts,dts,duration,flags'
].join(':')

function ratioOf (text = '') {
  const [over, under] = text.split(/[:/]/).map(Number)
  return over / under || 1
}

/** A stream with its packets' times in seconds, in the order shown. An edit list hides some of them. */
function trackOf (stream, allPackets) {
  const tick = ratioOf(stream.time_base)
  const packets = allPackets.filter((packet) => packet.stream_index === stream.index)
    .map(({ pts, dts, duration = 0, flags }) => ({ sec: (pts ?? dts) * tick, lengthSec: duration * tick, flags }))
    .sort((one, other) => one.sec - other.sec)
  return { stream, packets, shown: packets.filter((packet) => !packet.flags.includes('D')) }
}

function endOf ({ shown }) {
  const last = shown.at(-1)
  return last.sec + (last.lengthSec || (last.sec - shown[0].sec) / Math.max(1, shown.length - 1))
}

/** How to stand a picture upright: swap its axes, then mirror it across and down. */
function turnOf (stream) {
  const matrix = stream.side_data_list?.find((data) => data.displaymatrix)?.displaymatrix ?? '1 0 0 0 1'
  const [a, b, , c, d] = matrix.replace(/\w+:/g, '').trim().split(/\s+/).map(Number)
  const swaps = Math.abs(b) > Math.abs(a)
  return { swaps, mirrorsX: (swaps ? c : a) < 0, mirrorsY: (swaps ? b : d) < 0 }
}

function videoOf (track) {
  const { stream, packets, shown } = track
  if (!stream.width || !stream.pix_fmt) throw new Refusal(UNREADABLE)
  assertWithin(MEDIA_LIMITS.videoSide, Math.max(stream.width, stream.height))
  const turn = turnOf(stream)
  const sides = [Math.max(1, Math.round(stream.width * ratioOf(stream.sample_aspect_ratio))), stream.height]
  const [width, height] = turn.swaps ? sides.reverse() : sides
  return {
    index: stream.index,
    codec: stream.codec_name,
    pixelFormat: stream.pix_fmt,
    color: { range: stream.color_range, matrix: stream.color_space, transfer: stream.color_transfer, primaries: stream.color_primaries },
    width,
    height,
    turn,
    startSec: shown[0].sec,
    endSec: endOf(track),
    keyframeSecs: packets.filter((packet) => packet.flags.includes('K')).map((packet) => packet.sec)
  }
}

function audioOf (track) {
  const { stream, shown } = track
  const startSec = Math.max(0, Number(stream.start_time ?? shown[0].sec))
  return { index: stream.index, codec: stream.codec_name, profile: stream.profile, channels: stream.channels, startSec, endSec: endOf(track) }
}

export function refuseUnreadable (error) {
  throw error instanceof FfmpegError ? new Refusal(UNREADABLE, { cause: error }) : error
}

/**
 * A file's main `video` and `audio` track, either of which may be missing. Times come from reading
 * every packet, because headers leave lengths out or get them wrong.
 */
export async function probe (url, signal) {
  const { bytes, log } = await ffprobe(['-of', 'json=c=1', '-show_entries', FIELDS, ...inputArgs(url)], { signal }).catch(refuseUnreadable)
  if (ENDS_EARLY.test(log)) throw new Refusal(CUT_SHORT)
  const { streams = [], packets = [] } = JSON.parse(bytes)
  const tracksOf = (type) => streams
    .filter((stream) => stream.codec_type === type && stream.codec_name && !stream.disposition.attached_pic)
    .map((stream) => trackOf(stream, packets))
    .filter((track) => track.shown.length)
  // A motion photo's larger track is a few stills; the one with the most frames is the movie.
  const [video] = tracksOf('video').sort((one, other) => other.shown.length - one.shown.length)
  const [audio] = tracksOf('audio')
  if (!video && !audio) throw new Refusal(UNREADABLE)
  return { video: video && videoOf(video), audio: audio && audioOf(audio) }
}
