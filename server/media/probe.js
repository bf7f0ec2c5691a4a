import { assertWithin, MEDIA_LIMITS, Refusal, UNREADABLE } from '@sotto/core/limits'
import { sum } from '@sotto/core/numbers'
import { FfmpegError, ffprobe, inputArgs } from './ffmpeg.js'
import { isHdr, toneTableFor } from './toneMap.js'

export const NO_PICTURE = 'This file has no picture'
export const NO_SOUND = 'This file has no sound'

const CUT_SHORT = 'This file is incomplete: its end is missing'
const DOLBY_ONLY = 'This video shows its true colours only in Dolby Vision. Export it as HLG, HDR10 or SDR'
const FORGIVEN_SEC = 0.1

const FIELDS = [
  'stream=index,codec_type,codec_name,codec_tag_string,profile,time_base,start_time,sample_fmt,channels,' +
    'width,height,has_b_frames,sample_aspect_ratio,pix_fmt,color_range,color_space,color_transfer,color_primaries',
  'stream_disposition=attached_pic',
  'stream_side_data=displaymatrix,dv_profile',
  'format=duration,format_name',
  'packet=stream_index,pts,dts,duration,flags'
].join(':')

function ratioOf (text = '') {
  const [over, under] = text.split(/[:/]/).map(Number)
  return over / under || 1
}

const isHidden = (packet) => packet.flags.includes('D')

/** A stream with its packets' times in seconds, in the order shown. An edit list hides some of them. */
function trackOf (stream, allPackets, format) {
  const tick = ratioOf(stream.time_base)
  const packets = allPackets.filter((packet) => packet.stream_index === stream.index)
    .map(({ pts, dts, duration = 0, flags }) => ({ sec: (pts ?? dts) * tick, lengthSec: duration * tick, flags }))
    .filter((packet) => Number.isFinite(packet.sec))
    .sort((one, other) => one.sec - other.sec)
  // An MP4's header says all that a decoder needs, except how far frames are reordered.
  const opensByHeader = format.format_name.startsWith('mov') && !stream.has_b_frames
  return { stream, packets, opensByHeader, shown: packets.filter((packet) => !isHidden(packet)) }
}

function endOf ({ shown }) {
  const last = shown.at(-1)
  return last.sec + (last.lengthSec || (last.sec - shown[0].sec) / Math.max(1, shown.length - 1))
}

const describe = (track, startSec) => ({
  index: track.stream.index,
  opensByHeader: track.opensByHeader,
  tag: track.stream.codec_tag_string,
  profile: track.stream.profile,
  startSec,
  lengthSec: endOf(track) - startSec,
  firstPacketSec: track.packets[0].sec,
  hiddenSec: sum(track.packets.filter(isHidden).map((packet) => packet.lengthSec))
})

function keyframesOf ({ stream, packets }) {
  const secs = packets.filter((packet) => packet.flags.includes('K')).map((packet) => packet.sec)
  // Old x264 wrote 4:4:4 with a flaw that the decoder corrects only if it has seen the first frame.
  return stream.profile?.startsWith('High 4:4:4') ? secs.slice(0, 1) : secs
}

/** How to stand a picture upright: swap its axes, then mirror it across and down. */
function turnOf (stream) {
  const matrix = stream.side_data_list?.find((data) => data.displaymatrix)?.displaymatrix ?? '1 0 0 0 1'
  const [a, b, , c, d] = matrix.replace(/\w+:/g, '').trim().split(/\s+/).map(Number)
  const swaps = Math.abs(b) > Math.abs(a)
  return { swaps, mirrorsX: (swaps ? c : a) < 0, mirrorsY: (swaps ? b : d) < 0 }
}

const colorOf = (stream) =>
  ({ range: stream.color_range, matrix: stream.color_space, transfer: stream.color_transfer, primaries: stream.color_primaries })

async function videoOf (track, gateway) {
  const { stream } = track
  assertWithin(MEDIA_LIMITS.videoSide, Math.max(stream.width, stream.height))
  if (!stream.width || !stream.pix_fmt) throw new Refusal(UNREADABLE)
  // Phones record a picture that any player can show under their Dolby Vision; profile 5 has none.
  if (stream.side_data_list?.some((data) => data.dv_profile === 5)) throw new Refusal(DOLBY_ONLY)
  const turn = turnOf(stream)
  const stretch = ratioOf(stream.sample_aspect_ratio)
  const sides = [Math.max(1, Math.round(stream.width * stretch)), stream.height]
  const [width, height] = turn.swaps ? sides.reverse() : sides
  const color = colorOf(stream)
  return {
    ...describe(track, track.shown[0].sec),
    width,
    height,
    storedSize: `${stream.width}:${stream.height}`,
    turn,
    color,
    hasSquarePixels: stretch === 1,
    keyframeSecs: keyframesOf(track),
    toneTablePath: isHdr({ color }) ? await gateway.pathOfColorTable(await toneTableFor({ color })) : null
  }
}

const audioOf = (track) => ({ ...describe(track, Math.max(0, Number(track.stream.start_time ?? 0))), channels: track.stream.channels })

export function refuseUnreadable (error) {
  throw error instanceof FfmpegError ? new Refusal(UNREADABLE, { cause: error }) : error
}

async function readTracks (url, signal) {
  const args = ['-of', 'json=c=1', '-show_entries', FIELDS, ...inputArgs({ url })]
  const { bytes, log } = await ffprobe(args, { signal }).catch(refuseUnreadable)
  const { format, streams = [], packets = [] } = JSON.parse(bytes)
  const tracks = streams.filter((stream) => stream.codec_name && !stream.disposition.attached_pic)
    .map((stream) => trackOf(stream, packets, format))
    .filter((track) => track.shown.length)
  // A browser's WebM may stop mid-packet too, but its header promises no length.
  const breaksPromise = log.includes('File ended prematurely') && tracks.every((track) => endOf(track) < format.duration - FORGIVEN_SEC)
  if (breaksPromise || log.includes('partial file')) throw new Refusal(CUT_SHORT)
  return tracks
}

/**
 * A stored file's main `video` and `audio` track, either of which may be missing, each with the `url`
 * to read it from. Times come from reading every packet, because headers leave lengths out or get them wrong.
 */
export async function probe (file, gateway, signal) {
  const url = gateway.urlOfFile(file)
  const tracks = await readTracks(url, signal)
  // A motion photo's larger track is a few stills; the one with the most frames is the movie.
  const [video] = tracks.filter(({ stream }) => stream.codec_type === 'video').sort((one, other) => other.shown.length - one.shown.length)
  // A track that FFmpeg can name but not decode, such as an iPhone's spatial audio, has no sample format.
  const audio = tracks.filter(({ stream }) => stream.sample_fmt && stream.channels).map(audioOf).find((track) => track.lengthSec > 0)
  if (!video && !audio) throw new Refusal(UNREADABLE)
  return { video: video && { ...await videoOf(video, gateway), url }, audio: audio && { ...audio, url } }
}
