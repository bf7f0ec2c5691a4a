import { assertWithin, MEDIA_LIMITS, Refusal, UNREADABLE } from '@sotto/core/limits'
import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import sharp from 'sharp'

export const THUMBNAIL_SIDE = 1280
const JPEG_START_BYTES = 2
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff']

sharp.cache(false)

function refuse (error) {
  throw new Refusal(UNREADABLE, { cause: error })
}

const readHeader = async (bytes) => sharp(bytes, { limitInputPixels: false }).metadata()

function withProfile (jpeg, profile) {
  const segment = Buffer.concat([Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1'), profile])
  segment.writeUInt16BE(segment.length - 2, 2)
  return Buffer.concat([jpeg.subarray(0, JPEG_START_BYTES), segment, jpeg.subarray(JPEG_START_BYTES)])
}

// The decoder blocks for seconds, so it has its own thread. It gives bare pixels, and sharp reads a profile only from a file.
async function openHeic (bytes, profile) {
  const worker = new Worker(new URL('heicWorker.js', import.meta.url), { workerData: bytes, stdout: true })
  const [{ data, width, height }] = await once(worker, 'message').finally(() => worker.terminate())
  const pixels = sharp(data, { raw: { width, height, channels: 4 } })
  if (!profile) return pixels
  return sharp(withProfile(await pixels.jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer(), profile))
}

/**
 * A photo's upright size, from its header. `pixelsAt` a size and `pixelsIn` a region decode its first
 * frame to sRGB with alpha, as `{ input, raw }`, the form that sharp composites.
 */
export async function openImage (bytes) {
  const { autoOrient: { width, height }, format, compression, icc, hasAlpha } = await readHeader(bytes).catch(refuse)
  if (!PHOTO_FORMATS.includes(format)) throw new Refusal(UNREADABLE)
  assertWithin(MEDIA_LIMITS.photoPixels, width * height)

  const open = async () => compression === 'hevc' ? openHeic(bytes, icc) : sharp(bytes, { autoOrient: true, failOn: 'error' })
  const decode = (shape) => open().then((image) => pixelsOf(shape(image).toColourspace('srgb').ensureAlpha())).catch(refuse)
  return {
    width,
    height,
    hasAlpha,
    pixelsAt: (size, fit = 'fill') => decode((image) => image.resize(size.width, size.height, { fit })),
    pixelsIn: (region) => decode((image) => image.extract(region))
  }
}

export const imageOf = ({ input, raw }) => sharp(input, { raw })

export const pixelsOf = async (image) => {
  const { data, info: { width, height, channels } } = await image.raw().toBuffer({ resolveWithObject: true })
  return { input: data, raw: { width, height, channels } }
}

const storableJpeg = async (image, quality) =>
  ({ bytes: await image.jpeg({ quality }).toBuffer(), kind: 'image', contentType: 'image/jpeg' })

export const photoJpeg = (pixels) => storableJpeg(imageOf(pixels), 88)

export const thumbnailJpeg = (pixels) =>
  storableJpeg(imageOf(pixels).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true }), 78)
