import { Skia } from '@shopify/react-native-skia'

/** Runs `work`, then disposes of all that it passed through `own`. In a browser, nothing else frees Skia's objects. */
export function disposing (work) {
  const owned = []
  try {
    return work((object) => owned[owned.push(object) - 1])
  } finally {
    owned.reverse().forEach((object) => object.dispose())
  }
}

/** Records `draw(canvas, own)`, which stays inside `bounds`, as a picture. */
export const record = (bounds, draw) => disposing((own) => {
  const recorder = own(Skia.PictureRecorder())
  draw(recorder.beginRecording({ x: 0, y: 0, ...bounds }), own)
  return recorder.finishRecordingAsPicture()
})

/** Runs `draw(canvas, own)` on pixels, and gives what `encode` makes of the image. */
export const rasterize = ({ width, height }, draw, encode) => disposing((own) => {
  const surface = own(Skia.Surface.Make(width, height))
  surface.getCanvas().clear(Skia.Color('transparent'))
  draw(surface.getCanvas(), own)
  return encode(own(surface.makeImageSnapshot()))
})

export function paintOf (color) {
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(color))
  return paint
}
