import { useState } from 'react'
import { Animated, Platform, Pressable } from 'react-native'
import { feelTap } from '../../device/haptics'

const SpringingPressable = Animated.createAnimatedComponent(Pressable)

/** A large target that springs under the thumb. */
export default function Tile ({ label, role = 'button', onPress, style, ...props }) {
  const [scale] = useState(() => new Animated.Value(1))
  const springTo = (toValue) => () => Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start()
  function press () {
    feelTap()
    onPress()
  }
  return (
    <SpringingPressable
      role={role}
      aria-label={label}
      onPress={press}
      onPressIn={springTo(0.95)}
      onPressOut={springTo(1)}
      style={[style, { transform: [{ scale }] }]}
      {...props}
    />
  )
}
