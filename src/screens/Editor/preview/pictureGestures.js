import { Gesture } from 'react-native-gesture-handler'
import { store } from '../../../state'
import { editText } from '../looks/tools'
import { select } from '../state'
import { gripFraming, gripOverlay, letGo, NO_MOVE, overlayAt } from './grips'
import { selectedOverlayAtom } from './state'

const TAP_SLOP = 4

function tapAt (place) {
  const [overlay, selected] = [overlayAt(place), store.get(selectedOverlayAtom)]
  if (overlay !== selected) select(overlay ? { list: 'overlays', id: overlay.id } : null)
  else if (overlay?.type === 'text') editText(overlay.id)
}

/** Tap to select. Drag, pinch and turn work together as one edit, and may stray outside the frame, which is small on a phone. */
export function pictureGestures ({ left, top, width, height }) {
  const placeOf = ({ x, y }) => ({ x: (x - left) / width, y: (y - top) / height })
  const active = new Set()
  const firstTouch = {}
  let grip, move

  function gripUnder (fingers) {
    const overlay = fingers > 1 ? overlayAt(firstTouch) ?? store.get(selectedOverlayAtom) : overlayAt(firstTouch)
    return overlay ? gripOverlay(overlay) : gripFraming(firstTouch)
  }

  const moving = (gesture, changeOf) => gesture.runOnJS(true)
    .onStart(({ numberOfPointers }) => {
      if (active.add(gesture).size > 1) return
      grip = gripUnder(numberOfPointers)
      move = NO_MOVE
    })
    .onChange((event) => {
      move = { ...move, ...changeOf(event) }
      grip?.(move)
    })
    .onEnd(() => active.delete(gesture) && !active.size && letGo())

  const drag = Gesture.Pan().minDistance(TAP_SLOP).averageTouches(true).onBegin((event) => Object.assign(firstTouch, placeOf(event)))
  return Gesture.Race(
    Gesture.Simultaneous(
      moving(drag, ({ translationX, translationY }) => ({ x: translationX / width, y: translationY / height })),
      moving(Gesture.Pinch(), ({ scaleChange }) => ({ scale: move.scale * scaleChange })),
      moving(Gesture.Rotation(), ({ rotationChange }) => ({ rotation: move.rotation + rotationChange * 180 / Math.PI }))
    ),
    Gesture.Tap().runOnJS(true).onStart((event) => tapAt(placeOf(event)))
  )
}
