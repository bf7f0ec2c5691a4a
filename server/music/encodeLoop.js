import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { gainOfDb } from '@sotto/core/edit/mix'
import { ffmpeg, PIPED_MP4 } from '../media/ffmpeg.js'
import { readTrack, writeMp4 } from '../media/mp4.js'
import { bytesOf, CHANNELS, PCM } from './pcm.js'

const PACKET_FRAMES = 1024
const PACKET_SECONDS = PACKET_FRAMES / SAMPLE_RATE
const PRIMING_PACKETS = 1
const LEAD_PACKETS = 24

/** Decoders disagree about a part-filled last packet, so only a loop with a whole count has one length everywhere. */
export const packetsIn = (samples) => samples.length / CHANNELS / PACKET_FRAMES

// The limiter and the encoder hear the end before the start and the start after the end, so the seam is no edge to them.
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

/** Amplifies, limits and encodes whole packets of samples as AAC that repeats without a gap or a click. */
export async function encodeLoop (samples, { gainDb, ceilingDb }) {
  const limiter = `alimiter=limit=${gainOfDb(ceilingDb)}:level=false:latency=true`
  const filters = `volume=${gainDb}dB,aresample=${SAMPLE_RATE * 4},${limiter},aresample=${SAMPLE_RATE}`
  const encoder = ['-c:a', 'aac', '-b:a', '128k']
  const { bytes } = await ffmpeg([...PCM, '-i', 'pipe:0', '-af', filters, ...encoder, ...PIPED_MP4], { input: withLeads(samples) })
  return withoutLeads(bytes, packetsIn(samples))
}
