import { cacheFile } from './fileSystem'

/* expo-video-thumbnails and expo-image-manipulator. Like the real ones, each leaves a file in the cache. */

let count = 0

const cachedPicture = () => ({ uri: cacheFile(`still-${count++}.jpg`, 'picture') })

export const getThumbnailAsync = jest.fn(async (uri, { time }) => {
  if (!Number.isInteger(time)) throw new Error('The time has to be whole milliseconds')
  return cachedPicture()
})

const image = { saveAsync: async () => ({ ...cachedPicture(), base64: 'c3RpbGw=' }), release () {} }
const context = { resize: () => context, renderAsync: async () => image, release () {} }

export const ImageManipulator = { manipulate: () => context }
