import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { RADIUS, themedStyles } from '../theme'
import { formatDuration } from '../utils/format'
import MediaImage from './MediaImage'
import Icon from './ui/Icon'
import Text from './ui/Text'
import Tile from './ui/Tile'

const WITHOUT_PICTURE = {
  processing: { icon: 'hourglass-outline', text: 'Processing' },
  failed: { icon: 'alert-circle-outline', text: 'Failed' },
  published: { icon: 'eye-off-outline', text: 'Unavailable' }
}

const openPost = (post) => router.push(`/post/${post.id}`)

export default function PostTile ({ post, onPress = openPost, ...props }) {
  const styles = useStyles()
  const label = `${post.kind === 'vibe' ? 'Vibe' : 'Photo'} by @${post.author.handle}${post.caption && `: ${post.caption}`}`
  const { icon, text } = WITHOUT_PICTURE[post.status]
  return (
    <Tile label={label} onPress={() => onPress(post)} style={styles.tile} {...props}>
      {post.thumbKey
        ? <MediaImage mediaKey={post.thumbKey} style={StyleSheet.absoluteFill} />
        : <><Icon name={icon} tone='muted' /><Text variant='caption' tone='muted'>{text}</Text></>}
      {post.thumbKey && post.kind === 'vibe' && (
        <View style={styles.length}>
          <Icon name={post.allowRemix ? 'shuffle' : 'play'} size={12} tone='onMedia' />
          <Text variant='tag' tone='onMedia'>{formatDuration(post.durationSec * 1000)}</Text>
        </View>
      )}
    </Tile>
  )
}

const useStyles = themedStyles((theme) => ({
  tile: {
    aspectRatio: 2 / 3,
    margin: 2,
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: theme.surface
  },
  length: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: theme.mediaScrim
  }
}))
