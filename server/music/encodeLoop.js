import { SAMPLE_RATE } from '@sotto/core/edit/format'
import { gainOfDb } from '@sotto/core/edit/mix'
import { ADTS, BufferSource, BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Input, Mp4OutputFormat, Output } from 'mediabunny'
import { ffmpeg } from './ffmpeg.js'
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
  return Buffer.concat([samples.subarray(-lead), samples, samples.subarray(0, lead)].map(bytesOf))
}

/** An M4A without the leads. The packet that primes a decoder gets a time before zero, which players skip. */
async function withoutLeads (stream, packetCount) {
  const track = await new Input({ formats: [ADTS], source: new BufferSource(stream) }).getPrimaryAudioTrack()
  const decoderConfig = await track.getDecoderConfig()
  const source = new EncodedAudioPacketSource('aac')
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
  output.addAudioTrack(source)
  await output.start()
  let index = -LEAD_PACKETS - PRIMING_PACKETS
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (index >= -PRIMING_PACKETS && index < packetCount) {
      await source.add(packet.clone({ timestamp: index * PACKET_SECONDS }), { decoderConfig })
    }
    index++
  }
  await output.finalize()
  return Buffer.from(output.target.buffer)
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
  const { output } = await ffmpeg(
    [...PCM, '-i', 'pipe:0', '-af', filters, '-c:a', 'aac', '-b:a', '128k', '-f', 'adts', 'pipe:1'], withLeads(samples))
  return withoutLeads(output, packetsIn(samples))
}
