import { ADTS, CustomSource, FLAC, Input, MATROSKA, MP3, MP4, OGG, QTFF, WAVE, WEBM } from 'mediabunny'
import { fileSize, readPart } from './files'

const formats = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS]

/** A mediabunny `Input` that reads a kept file in parts. Dispose of it when done. */
export async function openMedia (path) {
  const read = (start, end) => readPart(path, start, end)
  return new Input({ formats, source: new CustomSource({ getSize: () => fileSize(path), read, prefetchProfile: 'fileSystem' }) })
}
