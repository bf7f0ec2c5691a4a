import { useEffect } from 'react'
import { scrubBy } from './scrub'
import { zoomBy } from './view'

// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps than a mouse's.
const LARGEST_STEP = 24
const STEPS_TO_DOUBLE = 72

function onWheel (event) {
  const { deltaX, deltaY, ctrlKey, target } = event
  const lanes = target.closest('[aria-label=Lanes]')
  const isSideways = Math.abs(deltaX) > Math.abs(deltaY)
  if (!isSideways && !ctrlKey && lanes?.scrollHeight > lanes?.clientHeight) return
  event.preventDefault()
  if (isSideways) scrubBy(deltaX)
  else zoomBy(2 ** (-Math.sign(deltaY) * Math.min(Math.abs(deltaY), LARGEST_STEP) / STEPS_TO_DOUBLE))
}

/** The wheel zooms, or scrubs when turned sideways. Over lanes that overflow, it scrolls them. */
export function useWheel (ref) {
  useEffect(() => {
    const element = ref.current
    element.addEventListener('wheel', onWheel, { passive: false })
    return () => element.removeEventListener('wheel', onWheel)
  }, [ref])
}
