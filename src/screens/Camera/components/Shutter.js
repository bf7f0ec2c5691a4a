import { useRef } from 'react'
import { Pressable, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { RADIUS, themedStyles, useTheme } from '../../../theme'
import { useElapsed } from '../hooks/useElapsed'

const SIZE = 80
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 3, strokeWidth: 5, fill: 'none' }
const AROUND = 2 * Math.PI * RING.r
const HOLD_MS = 250

// A thumb drifts while it holds, and that must not end the recording.
const DRIFT = 400

function Ring ({ startedAt, limitMs }) {
  const styles = useStyles()
  const theme = useTheme()
  const arc = AROUND * useElapsed(startedAt) / limitMs
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={theme.onMedia} opacity={startedAt ? 0.4 : 1} />
        {arc > 0 && <Circle {...RING} stroke={theme.accent} strokeLinecap='round' strokeDasharray={[arc, AROUND]} />}
      </Svg>
    </View>
  )
}

/** Hold to record, or tap to start and tap to stop. */
export default function Shutter ({ mode, recording, disabled, onShoot }) {
  const styles = useStyles()
  const isHeld = useRef(false)
  const isRecording = Boolean(recording.startedAt)
  const [label, core] = mode === 'photo' ? ['Take photo', styles.photo] : ['Record', styles.video]
  const toggle = () => isRecording ? recording.stop() : onShoot()

  function hold () {
    isHeld.current = true
    toggle()
  }

  function release () {
    if (isHeld.current) recording.stop()
    isHeld.current = false
  }

  return (
    <Pressable
      role='button'
      aria-label={isRecording ? 'Stop recording' : label}
      disabled={disabled}
      delayLongPress={HOLD_MS}
      pressRetentionOffset={DRIFT}
      onPress={toggle}
      onLongPress={hold}
      onPressOut={release}
      style={({ pressed }) => [styles.shutter, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <Ring {...recording} />
      <View style={[styles.core, core, isRecording && styles.stop]} />
    </Pressable>
  )
}

const useStyles = themedStyles((theme) => ({
  shutter: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.mediaScrim
  },
  pressed: { transform: [{ scale: 1.08 }] },
  disabled: { opacity: 0.4 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
  core: { width: 62, height: 62, borderRadius: RADIUS.round },
  photo: { backgroundColor: theme.onMedia },
  video: { backgroundColor: theme.accent },
  stop: { width: 32, height: 32, borderRadius: 8 }
}))
