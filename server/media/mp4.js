import {
  BufferSource, BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, EncodedVideoPacketSource, Input, MP4, Mp4OutputFormat, Output
} from 'mediabunny'

/** The first track of an MP4 in memory: its `codec`, decoder `config` and `packets` in decode order. */
export async function readTrack (bytes) {
  const [track] = await new Input({ source: new BufferSource(bytes), formats: [MP4] }).getTracks()
  const packets = []
  if (!track) return { packets }
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet)
  return { config: await track.getDecoderConfig(), packets }
}

/** An MP4 of an H.264 and an AAC track, either optional, with its index first and no tags. */
export async function writeMp4 ({ video, audio }) {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
  const [videoSource, audioSource] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')]
  if (video) output.addVideoTrack(videoSource, { frameRate: video.frameRate })
  if (audio) output.addAudioTrack(audioSource)
  await output.start()
  for (const [track, source] of [[video, videoSource], [audio, audioSource]]) {
    for (const packet of track?.packets ?? []) await source.add(packet, { decoderConfig: track.config })
  }
  await output.finalize()
  return Buffer.from(output.target.buffer)
}
