import pLimit from 'p-limit'
import { withSpareDecoder } from './spareDecoder'

const SHORT_SIDE = 160

const oneAtATime = pLimit(1)
const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, preload: 'auto' })

function shrink (picture, width, height) {
  if (!width) throw new Error('This browser can’t decode the picture')
  const scale = Math.min(1, SHORT_SIDE / Math.min(width, height))
  const canvas = Object.assign(document.createElement('canvas'), { width: width * scale, height: height * scale })
  const context = Object.assign(canvas.getContext('2d', { willReadFrequently: true }), { imageSmoothingQuality: 'medium' })
  context.drawImage(picture, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/jpeg', 0.75)
}

const setAndAwait = (changes, handler) => new Promise((resolve, reject) => {
  Object.assign(video, { [handler]: resolve, onerror: () => reject(new Error(video.error.message)) }, changes)
})

function releaseDecoder () {
  video.removeAttribute('src')
  video.load()
}

/** A small still of a video at a time. Its decoder is borrowed from the preview, and let go at once. */
export const frameUri = (uri, ms) => withSpareDecoder(async () => {
  try {
    await setAndAwait({ src: uri }, 'onloadedmetadata')
    if (video.videoWidth) await setAndAwait({ currentTime: (ms + 1) / 1000 }, 'onseeked')
    return shrink(video, video.videoWidth, video.videoHeight)
  } finally {
    releaseDecoder()
  }
})

export const photoStillUri = (uri) => oneAtATime(async () => {
  const photo = await createImageBitmap(await (await fetch(uri)).blob())
  const still = shrink(photo, photo.width, photo.height)
  photo.close()
  return still
})
