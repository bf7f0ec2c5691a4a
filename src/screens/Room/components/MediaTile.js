import { router } from 'expo-router'
import { View } from 'react-native'
import { deleteRoomMedia } from '../../../api/rooms'
import PostTile from '../../../components/PostTile'
import Icon from '../../../components/ui/Icon'
import Touchable from '../../../components/ui/Touchable'
import { useConfirmedChange } from '../../../hooks/useConfirmedChange'
import { RADIUS, themedStyles } from '../../../theme'
import { openMenu } from '../../../utils/dialogs'

const QUESTION = { title: 'Delete this from the room?', message: 'It will be gone for everyone.', verb: 'Delete media' }

export default function MediaTile ({ item, onPress }) {
  const styles = useStyles()
  const isVideo = item.kind === 'video'
  const title = `${isVideo ? 'Video' : 'Photo'} by @${item.author.handle}`
  const remove = useConfirmedChange(QUESTION, () => deleteRoomMedia(item))
  const showMenu = () => openMenu({
    title,
    choices: [
      { label: 'View profile', icon: 'person-outline', onPress: () => router.push(`/user/${item.author.handle}`) },
      item.canDelete && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: remove }
    ]
  })
  const asPost = { ...item, kind: isVideo ? 'vibe' : 'photo', status: 'published' }
  return (
    <View>
      <PostTile post={asPost} label={title} onPress={onPress} onLongPress={showMenu} />
      <Touchable label={`Options for the ${title}`} onPress={showMenu} style={styles.menu}>
        <View style={styles.disc}><Icon name='ellipsis-horizontal' size={16} tone='onMedia' /></View>
      </Touchable>
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  menu: { position: 'absolute', top: 0, right: 0, padding: 8 },
  disc: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: theme.mediaScrim }
}))
