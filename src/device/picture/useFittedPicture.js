import { useCallback, useEffect, useImperativeHandle, useRef } from 'react'
import { record } from './drawing'

/** Gives `ref` a `draw(frame, paint)` that works in frame pixels. `onPicture` gets the result at the view's size, again when that changes. */
export function useFittedPicture (ref, { width, height }, onPicture) {
  const latest = useRef(null)

  const fit = useCallback(() => {
    const { frame, picture } = latest.current
    onPicture(record({ width, height }, (canvas) => {
      canvas.scale(width / frame.width, height / frame.height)
      canvas.drawPicture(picture)
    }))
  }, [width, height, onPicture])

  useEffect(() => { if (latest.current) fit() }, [fit])

  useEffect(() => () => {
    latest.current?.picture.dispose()
    latest.current = null
  }, [])

  useImperativeHandle(ref, () => ({
    draw (frame, paint) {
      latest.current?.picture.dispose()
      latest.current = { frame, picture: record(frame, paint) }
      fit()
    }
  }), [fit])
}
