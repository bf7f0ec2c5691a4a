import { FRAME } from '@sotto/core/edit/format'
import { CustomSource, EncodedPacketSink, Input, MP4 } from 'mediabunny'
import { collect } from './mp4.js'

const PICTURE = { ...FRAME, turn: {}, color: { range: 'tv', matrix: 'bt709' } }
const INDEX_ONLY = { metadataOnly: true }

async function keyframeSecsOf (sink) {
  const secs = []
  for (let key = await sink.getFirstPacket(INDEX_ONLY); key; key = await sink.getNextKeyPacket(key, INDEX_ONLY)) secs.push(key.timestamp)
  return secs
}

async function pictureOf (track) {
  const sink = new EncodedPacketSink(track)
  async function read (sec) {
    const keyframe = await sink.getKeyPacket(sec)
    return collect(sink.packets(keyframe, await sink.getNextKeyPacket(keyframe, INDEX_ONLY) ?? undefined))
  }
  return { ...PICTURE, keyframeSecs: await keyframeSecsOf(sink), gops: { config: await track.getDecoderConfig(), read } }
}

/** A Vibe or a track of the library: this server made it, so its format is known and its picture is safe to copy. */
export const isOwnFile = (file) => ['post', 'track'].includes(file.attachedType)

/**
 * What `probe` would say of such a file, from its index alone. A `video` also has `gops`: the decoder's `config`,
 * and `read(sec)` for the packets of the GOP that holds a time.
 */
export async function openOwnFile (file, gateway) {
  const read = (start, end) => gateway.bytesOf(file, start, end)
  // A failure in reading ahead would otherwise end the process. The gateway reports it when the work is over.
  const source = new CustomSource({ getSize: () => file.size, read, prefetchProfile: 'network', handleUnhandledError () {} })
  const input = new Input({ source, formats: [MP4] })
  const [picture, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()]
  const shared = { url: gateway.urlOfFile(file), opensByHeader: true, startSec: 0 }
  const describe = async (track) => ({ ...shared, index: track.id - 1, lengthSec: await track.computeDuration() })
  return {
    video: picture && { ...await describe(picture), ...await pictureOf(picture) },
    audio: { ...await describe(sound), channels: 2 }
  }
}
