import { StyleSheet, View } from 'react-native'
import MuteButton from '../../../components/post/MuteButton'
import { Rail, RailButton } from '../../../components/Rail'
import { beginRemix } from '../../../drafts/begin'
import { useLike } from '../../../hooks/useLike'
import { canRemix, useRemix } from '../../../hooks/useRemix'
import { formatCount } from '../../../utils/format'

export default function ActionRail ({ post, onComment, onMore }) {
  const { likeCount, commentCount } = post
  const like = useLike(post)
  const remix = useRemix(post, beginRemix)
  return (
    <View style={styles.side}>
      <Rail>
        <RailButton title={likeCount} {...like} />
        <RailButton icon='chatbubble-outline' title={commentCount} label={formatCount(commentCount, 'comment')} onPress={onComment} />
        {canRemix(post) && <RailButton icon='shuffle' title='Remix' {...remix} />}
        <RailButton icon='ellipsis-horizontal' label='More' onPress={onMore} />
      </Rail>
      {post.kind === 'vibe' && <MuteButton />}
    </View>
  )
}

const styles = StyleSheet.create({ side: { position: 'absolute', right: 8, bottom: 20, alignItems: 'center', gap: 8 } })
