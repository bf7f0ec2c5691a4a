import { removeFromLane } from '@sotto/core/edit/operations/lanes'
import { overlayScale, turned } from '@sotto/core/edit/overlays'
import { clamp } from '@sotto/core/numbers'
import { useAtomValue } from 'jotai'
import { useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Icon from '../../../components/ui/Icon'
import Touchable from '../../../components/ui/Touchable'
import { TOUCH_TARGET } from '../../../consts'
import { store } from '../../../state'
import { RADIUS, themedStyles } from '../../../theme'
import { arrange, editText } from '../looks/tools'
import { applyEdit, closeSheet, commitEdit, select } from '../state'
import { gripOverlay, letGo, NO_MOVE } from './grips'
import { selectedOverlayAtom } from './state'

const GAP = 4

// The handles stand off the corners, so that even the smallest sticker has room between them for a finger.
const LEAST_REACH = 20
const STAND_OFF = 8

const degreesOf = ({ x, y }) => Math.atan2(y, x) * 180 / Math.PI

/** From the overlay's centre to a corner of its outline, in points, before it is turned. */
function reachOf (overlay, place) {
  const half = (side) => Math.max(LEAST_REACH, side * overlayScale(overlay, place) / 2 + GAP)
  return { x: half(overlay.size.width), y: half(overlay.size.height) }
}

function handleArm (overlay, place, [across, down]) {
  const reach = reachOf(overlay, place)
  return turned({ x: across * (reach.x + STAND_OFF), y: down * (reach.y + STAND_OFF) }, overlay.rotation)
}

/** One finger or a mouse does what a pinch does, by pulling a corner around the centre. */
function cornerDrag (place) {
  // An object, because the build turns these callbacks into worklets, which keep copies of plain variables.
  const hold = {}
  return Gesture.Pan().runOnJS(true).minDistance(2)
    .onStart(() => {
      const overlay = store.get(selectedOverlayAtom)
      Object.assign(hold, { from: handleArm(overlay, place, [1, 1]), grip: gripOverlay(overlay) })
    })
    .onUpdate(({ translationX, translationY }) => {
      const { from, grip } = hold
      const to = { x: from.x + translationX, y: from.y + translationY }
      grip({ ...NO_MOVE, scale: Math.hypot(to.x, to.y) / Math.hypot(from.x, from.y), rotation: degreesOf(to) - degreesOf(from) })
    })
    .onEnd(letGo)
}

const arrangeSelected = () => arrange(store.get(selectedOverlayAtom).id)

function remove (id) {
  commitEdit()
  closeSheet()
  select(null)
  applyEdit((project) => removeFromLane(project, 'overlays', id))
}

function Knob ({ icon }) {
  return <View style={useStyles().knob}><Icon name={icon} size={14} tone='media' /></View>
}

/** The outline and handles of the selected text or sticker, while it is in the picture. */
export default function Selection ({ place, space }) {
  const styles = useStyles()
  const overlay = useAtomValue(selectedOverlayAtom)
  const gesture = useMemo(() => Gesture.Race(cornerDrag(place), Gesture.Tap().runOnJS(true).onStart(arrangeSelected)), [place])
  if (!overlay) return null

  const { id, type, rotation } = overlay
  const center = { x: place.left + overlay.x * place.width, y: place.top + overlay.y * place.height }
  const reach = reachOf(overlay, place)
  const outline = { left: center.x - reach.x, top: center.y - reach.y, width: 2 * reach.x, height: 2 * reach.y }
  function handleAt (...corner) {
    const arm = handleArm(overlay, place, corner)
    const within = (at, room) => clamp(at - TOUCH_TARGET / 2, 0, room - TOUCH_TARGET)
    return [styles.handle, { left: within(center.x + arm.x, space.width), top: within(center.y + arm.y, space.height) }]
  }

  return (
    <>
      <View style={[styles.outline, outline, { transform: [{ rotate: `${rotation}deg` }] }]} />
      <Touchable label={`Remove ${type}`} onPress={() => remove(id)} style={handleAt(-1, -1)}><Knob icon='close' /></Touchable>
      {type === 'text' && <Touchable label='Edit text' onPress={() => editText(id)} style={handleAt(1, -1)}><Knob icon='pencil' /></Touchable>}
      <GestureDetector gesture={gesture}>
        <View accessible role='button' tabIndex={-1} aria-label='Resize and turn' onAccessibilityTap={arrangeSelected} style={handleAt(1, 1)}>
          <Knob icon='sync' />
        </View>
      </GestureDetector>
    </>
  )
}

const useStyles = themedStyles((theme) => ({
  outline: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: theme.onMedia,
    boxShadow: `0 0 2px ${theme.mediaScrim}`,
    pointerEvents: 'none'
  },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.onMedia,
    boxShadow: `0 1px 4px ${theme.mediaScrim}`
  }
}))
