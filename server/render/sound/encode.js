import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { setImmediate } from 'node:timers/promises'
import { AAC_FIRST_PACKET_SEC, AAC_PACKET_SAMPLES } from '../../media/encoders.js'
import { ffmpeg } from '../../media/ffmpeg.js'
import { readTrack, writeMp4 } from '../../media/mp4.js'
import { idleCores } from '../tasks.js'
import { ENCODE_ARGS, PLAY_BACK_ARGS } from './args.js'
import { stereoOf } from './samples.js'

const PACKET_BYTES = AAC_PACKET_SAMPLES * 2 * Float32Array.BYTES_PER_ELEMENT
const SHORTEST_PART_PACKETS = 400
// Each encoder hears past both ends of its part, so neighbours choose the same window at the seam.
const OVERLAP_PACKETS = 16

async function encodePart (pcm, first, end, signal) {
  const start = Math.max(0, first - OVERLAP_PACKETS)
  const input = [pcm.then((bytes) => bytes.subarray(start * PACKET_BYTES, (end + OVERLAP_PACKETS) * PACKET_BYTES))]
  const { bytes } = await ffmpeg(ENCODE_ARGS, { signal, input })
  const { config, packets } = await readTrack(bytes, AAC_FIRST_PACKET_SEC + start * AAC_PACKET_SAMPLES / SAMPLE_RATE)
  return { config, packets: packets.slice(first - start, end - start) }
}

async function encodeInParts (mix, ready, signal) {
  const packetCount = Math.ceil(mix.byteLength / PACKET_BYTES) + 1
  const count = Math.min(idleCores(), Math.floor(packetCount / SHORTEST_PART_PACKETS)) || 1
  const edge = (index) => Math.round(packetCount * index / count)
  const pcm = ready.then(() => Buffer.from(mix.buffer))
  const parts = await Promise.all(Array.from({ length: count }, (_, index) => encodePart(pcm, edge(index), edge(index + 1), signal)))
  return { config: parts[0].config, packets: parts.flatMap((part) => part.packets) }
}

/** Encodes the mix once it is `ready`, starting FFmpeg meanwhile. Gives the AAC `track`, and what is `heard` when it plays. */
export async function encodeMix (mix, ready, signal) {
  // What the mix is waiting for gets to start first.
  await Promise.race([ready, setImmediate()])
  const encoding = encodeInParts(mix, ready, signal)
  const input = [encoding.then((audio) => writeMp4({ audio }))]
  const [track, { bytes }] = await Promise.all([encoding, ffmpeg(PLAY_BACK_ARGS, { signal, input }), ready, ...input])
  return { track, heard: stereoOf(bytes) }
}
