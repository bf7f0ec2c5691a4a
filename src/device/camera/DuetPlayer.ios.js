import { Canvas, fitbox, Image, rect, useVideo } from '@shopify/react-native-skia'
import { useEffect, useImperativeHandle, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'

/** On iOS expo-video resets the audio session and so silences a recording. Skia's player leaves the session alone. */
export default function DuetPlayer ({ ref, uri, fromMs, isPlaying }) {
  const [box, setBox] = useState(null)
  const paused = useSharedValue(true)
  const seek = useSharedValue(null)
  const { currentFrame, currentTime, duration, rotation, size } = useVideo(uri, { paused, seek, looping: false, volume: 1 })
  useImperativeHandle(ref, () => ({ timeMs: () => currentTime.get() }))

  // A seek before the video has loaded is dropped, so this runs again once it has a duration.
  useEffect(() => {
    paused.set(!isPlaying)
    if (!isPlaying && duration) seek.set(fromMs)
  }, [paused, seek, isPlaying, fromMs, duration])

  const picture = rect(0, 0, size.width, size.height)
  return (
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => setBox(rect(0, 0, layout.width, layout.height))}>
      {box && duration > 0 && (
        <Canvas style={styles.fill}>
          <Image image={currentFrame} rect={picture} fit='none' transform={fitbox('cover', picture, box, rotation)} />
        </Canvas>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
