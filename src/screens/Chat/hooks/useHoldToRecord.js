import { useRef, useState } from 'react'
import { feelTap } from '../../../device/haptics'

const HOLD_MS = 300
const SLIDE_PX = 80

// A thumb wanders while its owner talks, and that must not count as letting go.
const ANYWHERE_PX = 2000

/**
 * Press handlers for the microphone. Holding records until the finger lifts, and sliding left first discards.
 * A tap, a key or a screen reader records hands-free, and a second one sends. `grip` is 'holding', 'slid' or null.
 */
export function useHoldToRecord (voice) {
  const [grip, setGrip] = useState(null)
  const press = useRef({})

  const handlers = {
    delayLongPress: HOLD_MS,
    pressRetentionOffset: ANYWHERE_PX,
    onPressIn ({ nativeEvent }) {
      press.current = { startX: nativeEvent.pageX, begins: !voice.isOpen }
      if (voice.isOpen) return
      setGrip('holding')
      feelTap()
      voice.begin()
    },
    onLongPress () {
      press.current = { startX: press.current.startX, isHold: true }
    },
    onPressMove ({ nativeEvent }) {
      const isSlid = press.current.startX - nativeEvent.pageX > SLIDE_PX
      setGrip((current) => current && (isSlid ? 'slid' : 'holding'))
    },
    onPressOut () {
      setGrip(null)
      if (grip === 'slid') voice.discard()
      else if (press.current.isHold) voice.send()
    },
    onPress () {
      if (press.current.begins) press.current = {}
      else if (voice.isOpen) voice.send()
      else voice.begin()
    }
  }
  return { grip, handlers }
}
