import { useIsFocused } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { isMutedAtom } from '../../state'
import { RADIUS, themedStyles } from '../../theme'
import MediaImage from '../MediaImage'
import Icon from '../ui/Icon'
import VideoPlayer from '../VideoPlayer'
import PlayedLine from './PlayedLine'

function PlayingVibe ({ post, contentFit, onLongPress }) {
  const styles = useStyles()
  const isMuted = useAtomValue(isMutedAtom)
  const [isPaused, setPaused] = useState(false)
  const toggle = () => setPaused(!isPaused)
  const renderOverlay = (player) => (
    <Pressable role='button' aria-label={isPaused ? 'Play' : 'Pause'} onPress={toggle} onLongPress={onLongPress} style={styles.layer}>
      {isPaused && <View style={styles.play}><Icon name='play' size={32} tone='onMedia' /></View>}
      <PlayedLine player={player} durationSec={post.durationSec} />
    </Pressable>
  )
  return <VideoPlayer isActive mediaKey={post.mediaKey} {...{ contentFit, isMuted, isPaused, renderOverlay }} />
}

/** A published post's picture, filling its parent. A Vibe plays while `isActive` and in view, and a tap pauses it. */
export default function PostMedia ({ post, isActive, contentFit, onPressPhoto, onLongPress }) {
  const styles = useStyles()
  const isPlaying = useIsFocused() && isActive && post.kind === 'vibe'
  return (
    <View style={[styles.layer, styles.ground]}>
      {contentFit === 'contain' && <MediaImage mediaKey={post.thumbKey} blurRadius={32} style={[styles.layer, styles.glow]} />}
      <MediaImage mediaKey={post.thumbKey} contentFit={contentFit} style={styles.layer} />
      {isPlaying && <PlayingVibe key={post.id} post={post} contentFit={contentFit} onLongPress={onLongPress} />}
      {post.kind === 'photo' && (
        <Pressable role='button' aria-label='Open photo' onPress={onPressPhoto} onLongPress={onLongPress} style={styles.layer}>
          <MediaImage mediaKey={post.mediaKey} contentFit={contentFit} style={styles.layer} />
        </Pressable>
      )}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  ground: { overflow: 'hidden', backgroundColor: theme.media },
  glow: { opacity: 0.5, transform: [{ scale: 1.3 }] },
  play: {
    width: 72,
    height: 72,
    paddingLeft: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.mediaScrim
  }
}))
