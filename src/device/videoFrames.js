import { File } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import pLimit from 'p-limit'

const STILL_WIDTH = 192

const oneAtATime = pLimit(1)

// Both libraries write into the cache folder, where pictures of private footage would pile up and outlast a sign-out.
async function shrink (uri) {
  const context = ImageManipulator.manipulate(uri).resize({ width: STILL_WIDTH })
  const image = await context.renderAsync().finally(() => context.release())
  const saved = await image.saveAsync({ base64: true, compress: 0.7 }).finally(() => image.release())
  new File(saved.uri).delete()
  return `data:image/jpeg;base64,${saved.base64}`
}

/** A small still of a video at a time. */
export const frameUri = (uri, ms) => oneAtATime(async () => {
  const frame = await getThumbnailAsync(uri, { time: Math.round(ms), quality: 0.8 })
  return shrink(frame.uri).finally(() => new File(frame.uri).delete())
})

export const photoStillUri = (uri) => oneAtATime(shrink, uri)
