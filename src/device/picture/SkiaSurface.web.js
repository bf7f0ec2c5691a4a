import { SkiaPictureView } from '@shopify/react-native-skia'
import { useCallback, useEffect, useRef } from 'react'
import { useFittedPicture } from './useFittedPicture'

export const canDraw = Boolean(document.createElement('canvas').getContext('webgl2'))

export default function SkiaSurface ({ ref, size }) {
  const view = useRef(null)
  const shown = useRef(null)

  // Through the `picture` prop, the view would draw each one twice.
  useFittedPicture(ref, size, useCallback((picture) => {
    view.current.setPicture(picture)
    shown.current?.dispose()
    shown.current = picture
  }, []))

  useEffect(() => {
    const { setPicture } = view.current
    return () => {
      setPicture(null)
      shown.current?.dispose()
      shown.current = null
    }
  }, [])

  // On each layout the view labels its sRGB pixels as Display P3, which shows stronger colours than the post has.
  function keepColorsTrue () {
    const context = view.current?.canvasRef().getContext('webgl2')
    if (!context) return
    context.drawingBufferColorSpace = 'srgb'
    view.current.redraw()
  }

  return <SkiaPictureView ref={view} onLayout={keepColorsTrue} style={size} />
}
