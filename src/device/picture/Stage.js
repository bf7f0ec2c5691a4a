import { useImperativeHandle, useRef } from 'react'
import { drawClips } from './drawClips'
import { drawOverlays } from './overlays/art'
import { openPlayer } from './player'
import SkiaSurface from './SkiaSurface'
import { openStill } from './still'

/** The stage of iOS and the browser: Skia draws the whole shot. */
export default function Stage ({ ref, size }) {
  const surface = useRef(null)
  useImperativeHandle(ref, () => {
    // The drawing on screen may be repainted at any time, so the frames in it are freed only once it is replaced.
    const spent = []
    return {
      openStill: (uri, { asset }) => openStill(uri, asset),
      openVideo: (uri, pane, events) => openPlayer(uri, { ...events, retire: (free) => spent.push(free) }),
      show (shot, pictureOf) {
        surface.current?.draw(shot.frame, (canvas, own) => {
          drawClips(canvas, own, shot, pictureOf)
          drawOverlays(canvas, shot, pictureOf)
        })
        spent.splice(0).forEach((free) => free())
      }
    }
  }, [])
  return <SkiaSurface ref={surface} size={size} />
}
