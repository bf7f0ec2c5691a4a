import { clamp } from '@sotto/core/numbers'
import { atom } from 'jotai'
import { Dimensions } from 'react-native'
import { makeMutable, withTiming } from 'react-native-reanimated'
import { COLUMN_WIDTH } from '../../../consts'
import { store } from '../../../state'
import { clock, durationAtom } from '../state'

/* A scale is in pixels per millisecond, and a position in pixels from the Vibe's start. */

export const SCALE = { min: 0.06 / 32, first: 0.06, max: 0.06 * 16 }
export const ZOOM_STEP = 2

const PAGE_PX = 64
const GLIDE = { duration: 160 }

export const scaleAtom = atom(SCALE.first)

const pageAtom = atom(0)

/** The stretch worth drawing. It moves on a page at a time, so the clock's ticks cause no render. */
export const viewAtom = atom((get) => {
  const [centre, reach] = [get(pageAtom) * PAGE_PX, COLUMN_WIDTH / 2 + PAGE_PX]
  return { scale: get(scaleAtom), fromPx: centre - reach, toPx: centre + reach }
})

export const isInView = ({ scale, fromPx, toPx }, { startMs, endMs }) => endMs * scale >= fromPx && startMs * scale <= toPx

/** The position under the playhead. */
export const scrollPx = makeMutable(0)

let heldMs = null

const centrePx = () => (heldMs ?? clock.now()) * store.get(scaleAtom)

function follow () {
  scrollPx.set(centrePx())
  store.set(pageAtom, Math.round(centrePx() / PAGE_PX))
}

/** Scrolls with the clock until the returned function is called. */
export function followClock () {
  heldMs = null
  follow()
  const stops = [clock.subscribe(follow), store.sub(scaleAtom, follow), store.sub(durationAtom, follow)]
  return () => stops.forEach((stop) => stop())
}

/** Keeps a time under the playhead whatever the clock says, so that a drag can show its edge in the preview. */
export function holdView (ms) {
  heldMs = ms
  follow()
}

export function releaseView () {
  const fromPx = centrePx()
  clock.seek(heldMs ?? clock.now())
  holdView(null)
  scrollPx.set(fromPx)
  scrollPx.set(withTiming(centrePx(), GLIDE))
}

export const zoomBy = (factor) => store.set(scaleAtom, (scale) => clamp(scale * factor, SCALE.min, SCALE.max))

/** How far right of the playhead a point of the window is. */
export const offsetOf = (windowX) => windowX - Dimensions.get('window').width / 2

export const timeAt = (windowX) => (centrePx() + offsetOf(windowX)) / store.get(scaleAtom)
