import { useEvent } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useAtomValue } from 'jotai'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { mediaSource } from '../api/media'
import { mayPlayVideoAtom } from '../device/audioSession'
import { startPlaying } from '../device/playback'
import { useIsForeground } from '../hooks/useIsForeground'
import Button from './ui/Button'

// On Android only a texture view takes rounded corners and lets a poster show until the first frame.
const INLINE = { playsInline: true, surfaceType: 'textureView' }

function Playback ({ mediaKey, isPaused = false, isMuted = false, hasControls = false, contentFit, onRetry, renderOverlay }) {
  const view = useRef()
  const player = useVideoPlayer(mediaSource(mediaKey), (created) => Object.assign(created, { loop: !hasControls, muted: isMuted }))
  const hasFailed = useEvent(player, 'statusChange', { status: 'idle' }).status === 'error'
  const shouldPlay = useIsForeground() && !isPaused && !hasFailed

  useEffect(() => { player.muted = isMuted }, [player, isMuted])
  useEffect(() => {
    if (shouldPlay) startPlaying(player, view.current)
    else player.pause()
  }, [player, shouldPlay])

  if (hasFailed) return <Button isCompact kind='neutral' icon='refresh' title='Can’t play. Try again' onPress={onRetry} />
  return (
    <>
      <VideoView ref={view} {...INLINE} player={player} nativeControls={hasControls} contentFit={contentFit} style={styles.fill} />
      {renderOverlay?.(player)}
    </>
  )
}

/**
 * A stored video that fills its parent. It holds a player only while `isActive`.
 * Without the system's controls it loops, and `renderOverlay(player)` may draw others.
 */
export default function VideoPlayer ({ isActive, contentFit = 'contain', ...props }) {
  const mayPlay = useAtomValue(mayPlayVideoAtom)
  const [attempt, setAttempt] = useState(0)
  return (
    <View style={[styles.fill, styles.centred]}>
      {isActive && mayPlay && (
        <Playback key={`${props.mediaKey}/${attempt}`} contentFit={contentFit} onRetry={() => setAttempt(attempt + 1)} {...props} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%' },
  centred: { alignItems: 'center', justifyContent: 'center' }
})
