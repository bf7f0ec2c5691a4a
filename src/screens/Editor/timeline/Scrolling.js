import { useAtomValue } from 'jotai'
import { Platform, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useColumnWidth } from '../hooks/useColumnWidth'
import { durationAtom } from '../state'
import { scaleAtom, scrollPx } from './view'

/** A layer that moves under the playhead. Its children are placed in pixels from the Vibe's start. */
export function Scrolling ({ children }) {
  const width = useAtomValue(durationAtom) * useAtomValue(scaleAtom)
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollPx.get() }] }))
  return <Animated.View pointerEvents='box-none' style={[styles.layer, { width }, scrolled]}>{children}</Animated.View>
}

const LABEL_ROOM = 96

/** A label that stays on screen while the start of its item, the `box`, scrolls off. */
export function Sticky ({ box: { left, width }, style, children }) {
  const screenWidth = useColumnWidth()
  const stuck = useAnimatedStyle(() => {
    const hiddenPx = scrollPx.get() - screenWidth / 2 - left
    return { transform: [{ translateX: Math.max(0, Math.min(hiddenPx, width - LABEL_ROOM)) }] }
  })
  return <Animated.View style={[style, stuck]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  // Told that the layer will move, a browser slides its pixels and doesn't paint them again on every frame.
  layer: { position: 'absolute', top: 0, bottom: 0, left: '50%', ...Platform.select({ web: { willChange: 'transform' } }) }
})
