import { roundToFrame } from '@sotto/core/edit/format'
import { clamp } from '@sotto/core/numbers'
import { Gesture } from 'react-native-gesture-handler'
import { store } from '../../../state'
import { clock, durationAtom } from '../state'
import { fingerPan, swallowPress } from './drag'
import { scaleAtom, zoomBy } from './view'

const COAST = { halfLifeMs: 200, slowestPxPerMs: 0.03, flickPxPerMs: 0.3 }

let exactMs = 0
let coasting

/** Moves the playhead by a distance on screen. It rests on whole frames, while the remainders add up. */
export function scrubBy (px) {
  clock.pause()
  if (roundToFrame(exactMs) !== clock.now()) exactMs = clock.now()
  exactMs = clamp(exactMs + px / store.get(scaleAtom), 0, store.get(durationAtom))
  if (roundToFrame(exactMs) !== clock.now()) clock.seek(roundToFrame(exactMs))
}

export const stopCoasting = () => cancelAnimationFrame(coasting)

function coast (pxPerMs, since = performance.now()) {
  coasting = requestAnimationFrame(() => {
    const isOvertaken = clock.isPlaying() || roundToFrame(exactMs) !== clock.now()
    if (isOvertaken || Math.abs(pxPerMs) < COAST.slowestPxPerMs) return
    const now = performance.now()
    const slower = pxPerMs / 2 ** ((now - since) / COAST.halfLifeMs)
    scrubBy((pxPerMs - slower) * COAST.halfLifeMs / Math.LN2)
    coast(slower, now)
  })
}

/** One finger scrubs, and coasts after a flick. Two fingers zoom about the playhead. */
export function scrubAndZoom () {
  let lastX
  const scrub = fingerPan().withTestId('scrub').activeOffsetX([-8, 8])
    .onBegin(({ absoluteX }) => {
      stopCoasting()
      lastX = absoluteX
    })
    .onUpdate(({ absoluteX }) => {
      scrubBy(lastX - absoluteX)
      lastX = absoluteX
    })
    .onEnd(({ velocityX }, isFinished) => {
      swallowPress()
      if (isFinished && Math.abs(velocityX) / 1000 > COAST.flickPxPerMs) coast(-velocityX / 1000)
    })
  const zoom = Gesture.Pinch().runOnJS(true).onChange(({ scaleChange }) => zoomBy(scaleChange))
  return Gesture.Simultaneous(scrub, zoom)
}
