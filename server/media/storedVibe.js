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

/**
 * What `probe` says of an upload, from the index of a published Vibe, whose format is known. Its `video` also has
 * `gops`: the decoder's `config`, and `read(sec)` for the packets of the GOP that holds a time.
 */
export async function openVibe (file, gateway) {
  const read = (start, end) => gateway.bytesOf(file, start, end)
  const source = new CustomSource({ getSize: () => file.size, read, prefetchProfile: 'network' })
  const [picture, sound] = await new Input({ source, formats: [MP4] }).getTracks()
  const sink = new EncodedPacketSink(picture)
  const url = gateway.urlOfFile(file)
  const describe = async (track, index) => ({ url, index, opensByHeader: true, startSec: 0, lengthSec: await track.computeDuration() })

  async function readGop (sec) {
    const keyframe = await sink.getKeyPacket(sec)
    return collect(sink.packets(keyframe, await sink.getNextKeyPacket(keyframe, INDEX_ONLY) ?? undefined))
  }
  const gops = { config: await picture.getDecoderConfig(), read: readGop }
  return {
    video: { ...PICTURE, ...await describe(picture, 0), keyframeSecs: await keyframeSecsOf(sink), gops },
    audio: { ...await describe(sound, 1), channels: 2 }
  }
}
