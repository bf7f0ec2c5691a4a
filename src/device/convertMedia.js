import { openForWriting } from './files'

const CHUNK = { chunked: true, chunkSize: 4 * 2 ** 20 }

/**
 * Writes an input's picture and its sound to a kept file, without its tags. `video` and the rest are mediabunny's
 * conversion options. Gives false, having written nothing, if either track can't be carried over.
 */
export async function convertMedia (input, toPath, { format, video, signal, onProgress, ...options }) {
  const { Conversion, Output, StreamTarget } = await import('mediabunny')
  // A recent iPhone adds a spatial track that nothing else can read.
  const sounds = await input.getAudioTracks()
  const sound = sounds[(await Promise.all(sounds.map((track) => track.getCodec()))).findIndex(Boolean)] ?? sounds[0]
  const file = openForWriting(toPath)
  const output = new Output({ format, target: new StreamTarget(file, CHUNK) })
  const audio = (track) => ({ discard: track !== sound })
  const conversion = await Conversion.init({ input, output, video, audio, tags: {}, showWarnings: false, ...options })
  if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user')) {
    await file.abort()
    return false
  }
  conversion.onProgress = (done) => signal?.aborted ? conversion.cancel() : onProgress?.(done)
  await conversion.execute()
  return true
}
