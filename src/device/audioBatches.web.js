import { decodeAudio } from './audioDecoder'

const BATCH_PACKETS = 96
// Each batch begins with the end of the last one, which brings the decoder back to where it was.
const RUN_UP_PACKETS = 4

async function fileOf (packets, decoderConfig) {
  const { BufferTarget, EncodedAudioPacketSource, Mp4OutputFormat, Output } = await import('mediabunny')
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new EncodedAudioPacketSource('aac')
  output.addAudioTrack(source)
  await output.start()
  for (const packet of packets) await source.add(packet.clone({ timestamp: packet.timestamp - packets[0].timestamp }), { decoderConfig })
  await output.finalize()
  return output.target.buffer
}

/**
 * Like mediabunny's AudioBufferSink, for AAC, which nearly every clip and track is. WebCodecs answers one packet a task, and
 * falls behind while the picture keeps the page busy. This decodes two seconds a task.
 */
export function createBatchSink (track, rate) {
  async function decode (packets, timestamp) {
    const whole = await decodeAudio(await fileOf(packets, await track.getDecoderConfig()), rate)
    const runUp = Math.round((timestamp - packets[0].timestamp) * rate)
    const getChannelData = (channel) => whole.getChannelData(channel).subarray(runUp)
    return { timestamp, buffer: { length: whole.length - runUp, numberOfChannels: whole.numberOfChannels, getChannelData } }
  }

  async function * buffers (fromSec, toSec) {
    const { EncodedPacketSink } = await import('mediabunny')
    const sink = new EncodedPacketSink(track)
    let [batch, startSec] = [[], null]
    for await (const packet of sink.packets(await sink.getPacket(fromSec) ?? undefined)) {
      startSec ??= packet.timestamp
      batch.push(packet)
      if (packet.timestamp >= toSec) break
      if (batch.length < BATCH_PACKETS) continue
      yield decode(batch, startSec)
      batch = batch.slice(-RUN_UP_PACKETS)
      startSec = null
    }
    if (startSec !== null) yield decode(batch, startSec)
  }

  return { buffers }
}
