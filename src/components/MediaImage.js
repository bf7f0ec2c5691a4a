import { Image } from 'expo-image'
import { mediaSource } from '../api/media'

/** A stored picture. It is never cached on disk, so it leaves the device when access ends. */
export default function MediaImage ({ mediaKey, label = '', ...props }) {
  return <Image source={mediaSource(mediaKey)} recyclingKey={mediaKey} cachePolicy='memory' accessibilityLabel={label} {...props} />
}
