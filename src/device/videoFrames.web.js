import { openFrameReader } from './picture/frameReader.web'
import { scaleSample } from './picture/scaler.web'
import { withSpareDecoder } from './spareDecoder'

const SHORT_SIDE = 160

const shrinkageOf = (width, height) => Math.min(1, SHORT_SIDE / Math.min(width, height))

function stillOf (bitmap) {
  const scale = shrinkageOf(bitmap.width, bitmap.height)
  const canvas = Object.assign(document.createElement('canvas'), { width: bitmap.width * scale, height: bitmap.height * scale })
  const context = Object.assign(canvas.getContext('2d', { willReadFrequently: true }), { imageSmoothingQuality: 'medium' })
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  bitmap.close()
  return canvas.toDataURL('image/jpeg', 0.75)
}

/** A small still of a video at a time. Its decoder is borrowed from the preview, and let go at once. */
export const frameUri = (uri, ms) => withSpareDecoder(async () => {
  const reader = await openFrameReader(uri)
  try {
    const sample = await reader.sampleAt(ms)
    const width = Math.ceil(sample.displayWidth * shrinkageOf(sample.displayWidth, sample.displayHeight))
    return stillOf(await scaleSample(sample, width, true))
  } finally {
    await reader.close()
  }
})

export const photoStillUri = async (uri) => stillOf(await createImageBitmap(await (await fetch(uri)).blob()))
