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
    function mount (source) {
      setSources((all) => [...all, source])
      return () => setSources((all) => all.filter((other) => other !== source))
    }
    return {
      openStill: (uri, role) => ({ picture: uri, release: mount({ ...role, uri }) }),
      openVideo: (uri, pane, events) => openExoPlayer(uri, pane.asset, { ...events, mount: (player) => mount({ ...pane, player }) }),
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
