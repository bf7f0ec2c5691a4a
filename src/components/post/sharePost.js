import { Refusal } from '@sotto/core/limits'
import { Linking } from 'react-native'
import { mediaSource } from '../../api/media'
import { postQuery } from '../../api/posts'
import { queryClient } from '../../api/queryClient'
import { saveToLibrary, shareFile } from '../../device/sharing'
import { notify } from '../../utils/notify'

const FORMATS = { vibe: { extension: 'mp4', mimeType: 'video/mp4' }, photo: { extension: 'jpg', mimeType: 'image/jpeg' } }

// A list may be days old, so the server is asked again whether this post may leave the app.
async function fileOf (id) {
  const { kind, mediaKey, author, canShare } = await queryClient.fetchQuery(postQuery(id))
  if (!canShare) throw new Refusal('This post can’t be shared outside Sotto')
  const { extension, mimeType } = FORMATS[kind]
  return { ...mediaSource(mediaKey), mimeType, name: `sotto-${author.handle}-${id.slice(0, 8)}.${extension}` }
}

export const sharePost = async ({ id }) => shareFile(await fileOf(id))

export async function savePost ({ id }) {
  if (await saveToLibrary(await fileOf(id))) notify('Saved to this device')
  else notify('To save posts, let Sotto add to your photo library.', { label: 'Open settings', onPress: () => Linking.openSettings() })
}
