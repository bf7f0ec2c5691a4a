import { assertWithin, UPLOAD_LIMITS } from '@sotto/core/limits'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { pickFromLibrary } from '../device/library'
import { RADIUS } from '../theme'
import { notifyFailure } from '../utils/notify'
import Avatar from './Avatar'
import IconDisc from './ui/IconDisc'
import Text from './ui/Text'
import Touchable from './ui/Touchable'

const SIZE = 88

/** Shows the `picked` photo, or else the `user`'s present one. */
export default function AvatarPicker ({ user, picked, onPick }) {
  async function pick () {
    const [photo] = await pickFromLibrary({ types: ['images'] })
    if (!photo) return
    assertWithin(UPLOAD_LIMITS.image, photo.fileSize)
    onPick(photo)
  }
  const title = picked || user?.avatarKey ? 'Change photo' : 'Add a photo (optional)'
  return (
    <Touchable label={title} onPress={() => pick().catch(notifyFailure)} style={styles.picker}>
      <View>
        {user && !picked ? <Avatar user={user} size={SIZE} /> : <IconDisc icon={picked ? 'checkmark' : 'camera-outline'} size={SIZE} />}
        {picked && <Image source={picked.uri} cachePolicy='none' accessibilityLabel='' style={styles.photo} />}
      </View>
      <Text variant='label' tone='accentText'>{title}</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', alignItems: 'center', gap: 8 },
  photo: { position: 'absolute', width: SIZE, height: SIZE, borderRadius: RADIUS.round }
})
