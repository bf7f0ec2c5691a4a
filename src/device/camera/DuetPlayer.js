import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { startPlaying } from '../playback'

const BARE_PANE = { playsInline: true, nativeControls: false, surfaceType: 'textureView', contentFit: 'cover' }

/** Plays a duet's source beside the camera, and waits at `fromMs`. `ref` gets `timeMs()`. */
export default function DuetPlayer ({ ref, uri, fromMs, isPlaying }) {
  const view = useRef()
  const player = useVideoPlayer(uri)
  useImperativeHandle(ref, () => ({ timeMs: () => player.currentTime * 1000 }))
  useEffect(() => {
    if (isPlaying) {
      startPlaying(player, view.current)
    } else {
      player.pause()
      player.currentTime = fromMs / 1000
    }
  }, [player, isPlaying, fromMs])
  return <VideoView ref={view} player={player} {...BARE_PANE} style={styles.fill} />
}

const styles = StyleSheet.create({ fill: { position: 'absolute', width: '100%', height: '100%' } })
