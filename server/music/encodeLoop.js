import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { ffmpeg, PIPED_MP4 } from '../media/ffmpeg.js'
import { readTrack, writeMp4 } from '../media/mp4.js'
import { PLAY_BACK_ARGS, STEREO } from '../render/sound/args.js'
import { stereoOf } from '../render/sound/samples.js'
import { bytesOf, CHANNELS } from './pcm.js'

const PACKET_FRAMES = 1024
const PACKET_SECONDS = PACKET_FRAMES / SAMPLE_RATE
const PRIMING_PACKETS = 1
const LEAD_PACKETS = 24

/** Decoders disagree about a part-filled last packet, so only a loop with a whole count has one length everywhere. */
export const packetsIn = (samples) => samples.length / CHANNELS / PACKET_FRAMES

// The encoder hears the end before the start and the start after the end, so the seam is no edge to it.
function withLeads (samples) {
  const lead = LEAD_PACKETS * PACKET_FRAMES * CHANNELS
  return [samples.subarray(-lead), samples, samples.subarray(0, lead)].map(bytesOf)
}

/** An M4A without the leads. The packet that primes a decoder gets a time before zero, which players skip. */
async function withoutLeads (encoded, packetCount) {
  const { config, packets } = await readTrack(encoded)
  const kept = packets.slice(LEAD_PACKETS, LEAD_PACKETS + PRIMING_PACKETS + packetCount)
    .map((packet, index) => packet.clone({ timestamp: (index - PRIMING_PACKETS) * PACKET_SECONDS }))
  return writeMp4({ audio: { config, packets: kept } })
}

export function padToWholePackets (samples) {
  const padded = new Float32Array(Math.ceil(packetsIn(samples)) * PACKET_FRAMES * CHANNELS)
  padded.set(samples)
  return padded
}

/** Encodes whole packets of samples as AAC that repeats without a gap or a click. Gives that `track`, and what is `heard` of it. */
export async function encodeLoop (samples) {
  const { bytes } = await ffmpeg([...STEREO, '-i', 'pipe:0', '-c:a', 'aac', '-b:a', '128k', ...PIPED_MP4], { input: withLeads(samples) })
  const track = await withoutLeads(bytes, packetsIn(samples))
  return { track, heard: stereoOf((await ffmpeg(PLAY_BACK_ARGS, { input: [track] })).bytes) }
}
