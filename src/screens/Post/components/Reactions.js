import { useMutation } from '@tanstack/react-query'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { savePost, sharePost } from '../../../components/post/sharePost'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Tile from '../../../components/ui/Tile'
import { TOUCH_TARGET } from '../../../consts'
import { useLike } from '../../../hooks/useLike'
import { themedStyles, useTheme } from '../../../theme'
import { formatCount } from '../../../utils/format'
import { notifyFailure } from '../../../utils/notify'

function Reaction ({ icon, title, label = title, tone, isBusy, onPress }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <Tile label={label} disabled={isBusy} onPress={onPress} style={styles.reaction}>
      {isBusy ? <ActivityIndicator aria-hidden color={theme.accent} /> : <Icon name={icon} tone={tone} />}
      <Text variant='label'>{title.toLocaleString()}</Text>
    </Tile>
  )
}

function Export ({ post, run, ...look }) {
  const { mutate, isPending } = useMutation({ mutationFn: () => run(post), onError: notifyFailure })
  return <Reaction {...look} isBusy={isPending} onPress={() => mutate()} />
}

export default function Reactions ({ post, onComments }) {
  const styles = useStyles()
  const { likeCount, commentCount } = post
  return (
    <View style={styles.row}>
      <Reaction title={likeCount} {...useLike(post)} />
      <Reaction icon='chatbubble-outline' title={commentCount} label={formatCount(commentCount, 'comment')} onPress={onComments} />
      <View style={styles.gap} />
      {post.canShare && <Export post={post} run={sharePost} icon='share-outline' title='Share' />}
      {post.canShare && <Export post={post} run={savePost} icon='download-outline' title='Save' />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    paddingBottom: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.border
  },
  reaction: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
  gap: { flex: 1 }
}))
