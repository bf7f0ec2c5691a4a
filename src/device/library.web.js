import { getDocumentAsync } from 'expo-document-picker'

const ACCEPTED = { videos: ['video/*', '.3gp', '.mkv', '.mov'], images: ['image/*', '.heic', '.heif'] }

const asPicked = ({ uri, file, name, mimeType, size }) =>
  ({ uri, file, mimeType, fileName: name, fileSize: size, type: mimeType.startsWith('video/') ? 'video' : 'image' })

/**
 * Opens the browser's picker. Gives nothing if the member backs out. Not through expo-image-picker, which opens
 * a decoder for every video and drops the whole choice over one file whose type the system doesn't know.
 */
export async function pickFromLibrary ({ types = ['videos', 'images'], several = false } = {}) {
  const { assets } = await getDocumentAsync({ type: types.flatMap((type) => ACCEPTED[type]), multiple: several, base64: false })
  return assets?.map(asPicked) ?? []
}
