import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import MediaViewer from '../../../components/MediaViewer'
import MuteButton from '../../../components/post/MuteButton'
import PostMedia from '../../../components/post/PostMedia'
import IconButton from '../../../components/ui/IconButton'
import { COLUMN_WIDTH } from '../../../consts'
import { RADIUS } from '../../../theme'

const LEAST_HEIGHT = 200

// The author and the Remix button stay in view under even the tallest picture.
const MOST_OF_WINDOW = 0.58

/** The whole picture, uncropped. */
export default function Stage ({ post, onMenu }) {
  const window = useWindowDimensions()
  const [isFullScreen, setFullScreen] = useState(false)
  const isVibe = post.kind === 'vibe'
  const fullHeight = Math.min(window.width, COLUMN_WIDTH) * post.height / post.width
  const enlarge = () => setFullScreen(true)
  return (
    <View style={[styles.stage, { height: Math.min(fullHeight, window.height * MOST_OF_WINDOW) }]}>
      <PostMedia post={post} isActive={!isFullScreen} contentFit='contain' onPressPhoto={enlarge} onLongPress={onMenu} />
      {isVibe && (
        <View style={styles.controls}>
          <IconButton isOnMedia icon='expand' size={20} label='Full screen' onPress={enlarge} />
          <MuteButton />
        </View>
      )}
      {isFullScreen && <MediaViewer mediaKey={post.mediaKey} kind={isVibe ? 'video' : 'photo'} onClose={() => setFullScreen(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { minHeight: LEAST_HEIGHT, margin: 4, overflow: 'hidden', borderRadius: RADIUS.tile },
  controls: { position: 'absolute', right: 8, bottom: 12, gap: 8 }
})
