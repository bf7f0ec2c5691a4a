import { useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'
import ClipViews from './android/ClipViews'
import { openExoPlayer } from './android/exoPlayer'
import { drawOverlays } from './overlays/art'
import SkiaSurface from './SkiaSurface'

/** Android's stage. Skia's video there has no clock and seeks only to keyframes, so clips are views, under Skia's overlays. */
export default function Stage ({ ref, size }) {
  const surface = useRef(null)
  const [sources, setSources] = useState([])
  const [shot, setShot] = useState(null)

  useImperativeHandle(ref, () => {
    function mount (role, source) {
      const entry = { ...role, ...source.picture }
      setSources((all) => [...all, entry])
      return {
        ...source,
        release () {
          setSources((all) => all.filter((other) => other !== entry))
          source.release?.()
        }
      }
    }
    return {
      openStill: (uri, role) => mount(role, { picture: { uri } }),
      openVideo: (uri, pane, events) => mount(pane, openExoPlayer(uri, pane.asset, events)),
      show (next, pictureOf) {
        setShot(next)
        surface.current?.draw(next.frame, (canvas) => drawOverlays(canvas, next, pictureOf))
      }
    }
  }, [])

  return (
    <View style={size}>
      <ClipViews shot={shot} sources={sources} size={size} />
      <SkiaSurface ref={surface} size={size} />
    </View>
  )
}
