import { openFrameReader } from './picture/frameReader.web'
import { withSpareDecoder } from './spareDecoder'

const SHORT_SIDE = 160

/** `draw(context, ...box)` paints a picture of this size into a small one. */
function shrink (width, height, draw) {
  const scale = Math.min(1, SHORT_SIDE / Math.min(width, height))
  const canvas = Object.assign(document.createElement('canvas'), { width: width * scale, height: height * scale })
  const context = Object.assign(canvas.getContext('2d', { willReadFrequently: true }), { imageSmoothingQuality: 'medium' })
  draw(context, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/jpeg', 0.75)
}

/** A small still of a video at a time. Its decoder is borrowed from the preview, and let go at once. */
export const frameUri = (uri, ms) => withSpareDecoder(async () => {
  const reader = await openFrameReader(uri)
  try {
    const sample = await reader.sampleAt(ms)
    return shrink(sample.displayWidth, sample.displayHeight, (...place) => sample.draw(...place))
  } finally {
    await reader.close()
  }
})

export async function photoStillUri (uri) {
  const photo = await createImageBitmap(await (await fetch(uri)).blob())
  const still = shrink(photo.width, photo.height, (context, ...box) => context.drawImage(photo, ...box))
  photo.close()
  return still
}
