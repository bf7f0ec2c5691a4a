import { convertMedia } from './convertMedia'
import { openMedia } from './mediaInput'

/** Re-encodes a kept video through WebCodecs. Gives false if this browser can't decode or encode it. */
export async function encodeVideo (fromPath, toPath, { longSide, bitrate, ...job }) {
  const { Mp4OutputFormat } = await import('mediabunny')
  const input = await openMedia(fromPath)
  try {
    const track = await input.getPrimaryVideoTrack()
    const sides = [await track.getDisplayWidth(), await track.getDisplayHeight()]
    const [width, height] = sides.map((side) => 2 * Math.round(side * Math.min(1, longSide / Math.max(...sides)) / 2))
    const video = { width, height, fit: 'fill', bitrate }
    return await convertMedia(input, toPath, { format: new Mp4OutputFormat({ fastStart: false }), video, ...job })
  } finally {
    input.dispose()
  }
}
