import { SkiaPictureView } from '@shopify/react-native-skia'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback, useLayoutEffect, useState } from 'react'
import { freeSpentFrames } from './spentFrames'
import { useFittedPicture } from './useFittedPicture'

export const canDraw = true

export default function SkiaSurface ({ ref, size }) {
  const [picture, setPicture] = useState()
  const [drawn] = useState([])
  useFittedPicture(ref, size, useCallback((next) => {
    drawn.push(next)
    setPicture(next)
  }, [drawn]))

  // The system doesn't know that these pictures are a video, and would lock the screen in the middle of it.
  useKeepAwake()

  // A picture holds its video frames, which are too large to leave to the garbage collector. React skips some pictures.
  useLayoutEffect(() => {
    if (picture !== drawn.at(-1)) return
    drawn.splice(0, drawn.length - 1).forEach((replaced) => replaced.dispose())
    freeSpentFrames()
  }, [picture, drawn])

  return <SkiaPictureView picture={picture} style={size} />
}
