import { clamp } from '@sotto/core/numbers'
import { Dimensions } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import { COLUMN_WIDTH } from '../../../consts'
import { feelTap } from '../../../device/haptics'
import { clock } from '../state'
import { offsetOf } from './view'

const HOLD_MS = 300
const EDGE = { widthPx: 28, pxPerMs: 0.3 }

// Callbacks chained straight onto `Gesture.Pan()` are compiled into worklets, which get copies of the variables that they share.
export const fingerPan = () => Gesture.Pan().runOnJS(true).maxPointers(1)

let hasJustDragged = false

/** A browser ends a mouse drag with a click on whatever is under it, which is no tap. */
export function swallowPress () {
  hasJustDragged = true
  setTimeout(() => { hasJustDragged = false })
}

export const onTap = (action) => (event) => hasJustDragged || action(event)

/** From -1 to 1: how deep a finger has pushed into the screen's left or right edge. */
function edgePush (fromX, x) {
  const offset = offsetOf(x)
  const innerPx = Math.min(Dimensions.get('window').width, COLUMN_WIDTH) / 2 - EDGE.widthPx
  const isOutwards = Math.sign(x - fromX) === Math.sign(offset)
  return isOutwards ? Math.sign(offset) * clamp((Math.abs(offset) - innerPx) / EDGE.widthPx, 0, 1) : 0
}

function startDrag (fromX, { move, end }) {
  let [x, scrolledPx, canGoOn, lastAt] = [fromX, 0, true, performance.now()]
  const report = () => { canGoOn = move({ fingerPx: x - fromX, scrolledPx }) }
  let frame = requestAnimationFrame(function scrollAtEdge () {
    const stepPx = canGoOn ? edgePush(fromX, x) * EDGE.pxPerMs * Math.min(50, performance.now() - lastAt) : 0
    lastAt = performance.now()
    scrolledPx += stepPx
    if (stepPx) report()
    frame = requestAnimationFrame(scrollAtEdge)
  })
  return {
    moveTo (toX) {
      x = toX
      report()
    },
    end () {
      cancelAnimationFrame(frame)
      end()
    }
  }
}

let drag = null

export function endDrag () {
  drag?.end()
  drag = null
}

/**
 * A drag along the timeline, which scrolls while the finger is at an edge. `begin(windowX)` gives `{ move, end }`,
 * where `move({ fingerPx, scrolledPx })` answers whether there is further to go.
 */
export function dragGesture (begin) {
  let downX
  return fingerPan()
    .onBegin(({ absoluteX }) => { downX = absoluteX })
    .onStart(() => {
      endDrag()
      clock.pause()
      feelTap()
      drag = startDrag(downX, begin(downX))
    })
    .onUpdate(({ absoluteX }) => drag?.moveTo(absoluteX))
    .onEnd(() => {
      swallowPress()
      endDrag()
    })
}

/** The same, after a hold. Without the distance, a swipe that has gone exactly the touch slop would begin it too. */
export const holdAndDragGesture = (begin) => dragGesture(begin).activateAfterLongPress(HOLD_MS).minDistance(COLUMN_WIDTH)
