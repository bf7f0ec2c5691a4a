import { fileSize, readPart } from './files'

/** A mediabunny `Input` that reads a kept file in parts. Dispose of it when done. */
export async function openMedia (path) {
  const { ADTS, CustomSource, FLAC, Input, MATROSKA, MP3, MP4, OGG, QTFF, WAVE, WEBM } = await import('mediabunny')
  const read = (start, end) => readPart(path, start, end)
  return new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS],
    source: new CustomSource({ getSize: () => fileSize(path), read, prefetchProfile: 'network' })
  })
}
