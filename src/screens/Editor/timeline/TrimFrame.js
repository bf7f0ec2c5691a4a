import { memo, useMemo } from 'react'
import { Platform, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { TOUCH_TARGET } from '../../../consts'
import { themedStyles } from '../../../theme'
import { dragGesture } from './drag'
import { dragItem } from './dragItem'
import { CORNER } from './sizes'

const GRIP_PX = 14
const BORDER_PX = 2
const INWARD_REACH_PX = 12

const Handle = memo(function Handle ({ list, id, edge, label, inwardPx }) {
  const styles = useStyles()
  // Not 0: a drag that is active before the scrub has begun doesn't cancel it, and then both run.
  const gesture = useMemo(() => dragGesture(() => dragItem({ list, id }, edge)).withTestId(edge).minDistance(1), [list, id, edge])
  const [outside, inside] = edge === 'startMs' ? ['left', 'right'] : ['right', 'left']
  return (
    <GestureDetector gesture={gesture}>
      <View role='img' aria-label={label} style={[styles.handle, { [outside]: inwardPx }]}>
        <View style={[styles.grip, styles[edge], { [inside]: inwardPx - BORDER_PX }]}><View style={styles.notch} /></View>
      </View>
    </GestureDetector>
  )
})

/** The outline of the selected item, with a handle outside each end. The Trim sheet does the same with buttons. */
export default function TrimFrame ({ list, id, box: { left, top, width, height } }) {
  const styles = useStyles()
  const handle = { list, id, inwardPx: Math.min(INWARD_REACH_PX, Math.floor(width / 4)) }
  return (
    <View style={[styles.frame, { left: left - TOUCH_TARGET, top, width: width + 2 * TOUCH_TARGET, height }]}>
      <View style={styles.outline} />
      <Handle {...handle} edge='startMs' label='Start handle' />
      <Handle {...handle} edge='endMs' label='End handle' />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  frame: { position: 'absolute', pointerEvents: 'box-none' },
  outline: { flex: 1, marginHorizontal: TOUCH_TARGET, borderWidth: BORDER_PX, borderColor: theme.onMedia, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: TOUCH_TARGET,
    pointerEvents: 'auto',
    ...Platform.select({ web: { cursor: 'ew-resize' } })
  },
  grip: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    width: GRIP_PX + BORDER_PX,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.onMedia
  },
  startMs: { borderTopLeftRadius: CORNER, borderBottomLeftRadius: CORNER },
  endMs: { borderTopRightRadius: CORNER, borderBottomRightRadius: CORNER },
  notch: { width: 2, height: 14, borderRadius: 1, backgroundColor: theme.background }
}))
