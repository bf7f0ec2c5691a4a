import { Platform } from 'react-native'
import { TOUCH_TARGET } from '../../../consts'

export const RULER_HEIGHT = 26
export const STRIP_HEIGHT = 52
export const ROW_HEIGHT = TOUCH_TARGET
export const BAR_HEIGHT = 38
export const CORNER = 6

// A browser scrolls a box with hidden overflow to show what has focus, which would put the rows out of step with the playhead.
export const CLIPPED = { overflow: Platform.select({ web: 'clip', default: 'hidden' }) }

export const boxOf = ({ startMs, endMs }, scale) => ({ left: startMs * scale, width: (endMs - startMs) * scale })

export const rangeOf = (first, last) => Array.from({ length: Math.max(0, last - first + 1) }, (_, step) => first + step)
