import {
  BufferSource, BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, EncodedVideoPacketSource, Input, MP4, Mp4OutputFormat, Output
} from 'mediabunny'
import { setImmediate } from 'node:timers/promises'

const PACKETS_PER_TURN = 500

/** Gathers packets without holding up the event loop. */
export async function collect (packets) {
  const collected = []
  for await (const packet of packets) {
    if (collected.push(packet) % PACKETS_PER_TURN === 0) await setImmediate()
  }
  return collected
}

/** The only track of an MP4 in memory: its decoder `config`, and its `packets` in decode order with the first at `firstSec`. */
export async function readTrack (bytes, firstSec = 0) {
  const [track] = bytes.length ? await new Input({ source: new BufferSource(bytes), formats: [MP4] }).getTracks() : []
  const packets = track ? await collect(new EncodedPacketSink(track).packets()) : []
  return {
    config: packets.length ? await track.getDecoderConfig() : null,
    packets: packets.map((packet) => packet.clone({ timestamp: packet.timestamp - packets[0].timestamp + firstSec }))
  }
}

async function feed (source, { config, packets }) {
  if (!packets.length) throw new Error('A track has no packets')
  for (const [index, packet] of packets.entries()) {
    if (index % PACKETS_PER_TURN === 0) await setImmediate()
    await source.add(packet, { decoderConfig: config })
  }
}

/** An MP4 of an H.264 and an AAC track, either optional, with its index first and no tags. The sound may still be on its way. */
export async function writeMp4 ({ video, audio }) {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
  const [videoSource, audioSource] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')]
  if (video) output.addVideoTrack(videoSource, { frameRate: video.frameRate, rotation: video.rotation })
  if (audio) output.addAudioTrack(audioSource)
  await output.start()
  if (video) await feed(videoSource, video)
  if (audio) await feed(audioSource, await audio)
  await output.finalize()
  return Buffer.from(output.target.buffer)
}
