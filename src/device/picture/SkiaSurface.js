import { SkiaPictureView } from '@shopify/react-native-skia'
import { useEffect, useRef, useState } from 'react'
import { useFittedPicture } from './useFittedPicture'

export default function SkiaSurface ({ ref, size }) {
  const [picture, setPicture] = useState()
  const shown = useRef(picture)
  useFittedPicture(ref, size, setPicture)

  // A picture holds its video frames, which are too large to leave to the garbage collector.
  useEffect(() => {
    if (shown.current !== picture) shown.current?.dispose()
    shown.current = picture
  }, [picture])

  return <SkiaPictureView picture={picture} style={size} />
}
