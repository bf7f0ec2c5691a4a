import { LinearGradient } from 'expo-linear-gradient'
import { router } from 'expo-router'
import { View } from 'react-native'
import Byline from '../../../components/post/Byline'
import Credits from '../../../components/post/Credits'
import PostMedia from '../../../components/post/PostMedia'
import PostPlaceholder from '../../../components/post/PostPlaceholder'
import { savePost, sharePost } from '../../../components/post/sharePost'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { TOUCH_TARGET } from '../../../consts'
import { RADIUS, themedStyles, useTheme } from '../../../theme'
import { notifyFailure } from '../../../utils/notify'
import ActionRail from './ActionRail'

// A picture fills the page if that keeps at least this much of it.
const LEAST_SHOWN = 0.82

const fitOf = ({ width, height }, shape) => Math.min(width / height / shape, shape * height / width) < LEAST_SHOWN ? 'contain' : 'cover'

function Published ({ post, isActive, shape, menu }) {
  const styles = useStyles()
  const theme = useTheme()
  const open = () => router.push(`/post/${post.id}`)
  const showMenu = () => menu.showMenu(post, [
    { label: 'Open post', icon: 'expand-outline', onPress: open },
    post.canShare && { label: 'Share', icon: 'share-outline', onPress: () => sharePost(post).catch(notifyFailure) },
    post.canShare && { label: 'Save', icon: 'download-outline', onPress: () => savePost(post).catch(notifyFailure) }
  ])
  return (
    <>
      <PostMedia post={post} isActive={isActive} contentFit={fitOf(post, shape)} onPressPhoto={open} onLongPress={showMenu} />
      <View style={styles.words}>
        <LinearGradient colors={[theme.clear, theme.mediaScrim]} locations={[0, 0.6]} style={styles.shade} />
        <Byline isOnMedia post={post} />
        {post.caption !== '' && (
          <Touchable role='link' onPress={open} style={styles.caption}>
            <Text variant='detail' tone='onMedia' numberOfLines={2}>{post.caption}</Text>
          </Touchable>
        )}
        <Credits isOnMedia sources={post.sources.slice(0, 1)} />
      </View>
      <ActionRail post={post} onComment={open} onMore={showMenu} />
    </>
  )
}

/** `shape` is the page's width over its height. */
export default function FeedPost (props) {
  const styles = useStyles()
  const { post, menu } = props
  return (
    <View role='article' aria-label={`${post.kind === 'vibe' ? 'Vibe' : 'Photo'} by @${post.author.handle}`} style={styles.post}>
      {post.mediaKey ? <Published {...props} /> : <PostPlaceholder key={post.id} post={post} onDelete={() => menu.askToDelete(post)} />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  post: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: RADIUS.tile, backgroundColor: theme.surface },
  words: { paddingLeft: 16, paddingRight: 72, paddingBottom: 20, pointerEvents: 'box-none' },
  shade: { position: 'absolute', top: -96, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  caption: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingTop: 8 }
}))
