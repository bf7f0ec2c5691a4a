import { View } from 'react-native'
import MuteButton from '../../../components/post/MuteButton'
import Icon from '../../../components/ui/Icon'
import IconButton from '../../../components/ui/IconButton'
import Text from '../../../components/ui/Text'
import Tile from '../../../components/ui/Tile'
import { beginRemix } from '../../../drafts/begin'
import { useLike } from '../../../hooks/useLike'
import { canRemix, useRemix } from '../../../hooks/useRemix'
import { AlwaysDark, RADIUS, themedStyles } from '../../../theme'
import { formatCount } from '../../../utils/format'

function Action ({ icon, title, tone = 'onMedia', isBusy, ...props }) {
  const styles = useStyles()
  return (
    <Tile aria-busy={isBusy} style={[styles.action, isBusy && styles.busy]} {...props}>
      <Icon name={icon} size={26} tone={tone} />
      {Boolean(title) && <Text variant='tag' tone='onMedia' maxFontSizeMultiplier={1.1}>{title.toLocaleString()}</Text>}
    </Tile>
  )
}

export default function ActionRail ({ post, onComment, onMore }) {
  const styles = useStyles()
  const like = useLike(post)
  const remix = useRemix(post, beginRemix)
  return (
    <AlwaysDark>
      <View style={styles.rail}>
        <View style={styles.capsule}>
          <Action title={post.likeCount} {...like} />
          <Action icon='chatbubble-outline' title={post.commentCount} label={formatCount(post.commentCount, 'comment')} onPress={onComment} />
          {canRemix(post) && <Action icon='shuffle' title='Remix' label='Remix' {...remix} />}
          <IconButton icon='ellipsis-horizontal' tone='onMedia' label='More' onPress={onMore} />
        </View>
        {post.kind === 'vibe' && <MuteButton />}
      </View>
    </AlwaysDark>
  )
}

const useStyles = themedStyles((theme) => ({
  rail: { position: 'absolute', right: 8, bottom: 20, alignItems: 'center', gap: 8 },
  capsule: { alignItems: 'center', gap: 4, paddingTop: 8, paddingBottom: 4, borderRadius: RADIUS.round, backgroundColor: theme.mediaScrim },
  action: { width: 52, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  busy: { opacity: 0.5 }
}))
