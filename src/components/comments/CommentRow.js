import { router } from 'expo-router'
import { Pressable, StyleSheet, View } from 'react-native'
import { deleteComment } from '../../api/comments'
import { TOUCH_TARGET } from '../../consts'
import { useChange } from '../../hooks/useChange'
import { useMyId } from '../../hooks/useMyId'
import { askToConfirm, openMenu } from '../../utils/dialogs'
import { formatAge } from '../../utils/format'
import Avatar from '../Avatar'
import { reportChoice } from '../reportChoice'
import IconButton from '../ui/IconButton'
import Text from '../ui/Text'
import Touchable from '../ui/Touchable'

const DELETE_QUESTION = { title: 'Delete this comment?', message: 'It will be gone for everyone.', verb: 'Delete comment' }

export default function CommentRow ({ comment }) {
  const { id, author, text, createdAt, canDelete } = comment
  const isMine = useMyId() === comment.authorId
  const removal = useChange(deleteComment)
  const remove = async () => await askToConfirm(DELETE_QUESTION) && removal.mutate(id)
  const openProfile = () => router.push(`/user/${author.handle}`)
  const showMenu = () => openMenu({
    title: `Comment by @${author.handle}`,
    choices: [
      !isMine && reportChoice('comment', id),
      canDelete && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: remove }
    ]
  })
  return (
    <View style={styles.row}>
      <Touchable role='link' label={`Profile of @${author.handle}`} onPress={openProfile} style={styles.avatar}>
        <Avatar user={author} size={36} />
      </Touchable>
      <Pressable accessible={false} tabIndex={-1} onLongPress={showMenu} style={styles.words}>
        <View style={styles.byline}>
          <Text variant='label' numberOfLines={1} style={styles.name}>{author.displayName}</Text>
          <Text variant='caption' tone='muted' style={styles.age}>{formatAge(createdAt)}</Text>
        </View>
        <Text>{text}</Text>
      </Pressable>
      <IconButton icon='ellipsis-horizontal' size={18} tone='muted' label={`Options for @${author.handle}’s comment`} onPress={showMenu} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 4, paddingVertical: 8, paddingLeft: 16, paddingRight: 4 },
  avatar: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  words: { flex: 1, cursor: 'auto' },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 }
})
