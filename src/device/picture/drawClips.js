import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia'
import { colorMatrixOf, NEUTRAL } from '@sotto/core/edit/grade'
import { DARK } from '../../theme/palettes'
import { paintOf } from './drawing'

function gradedPaint (own, grade, opacity = 1) {
  const paint = own(Skia.Paint())
  paint.setAntiAlias(false)
  paint.setAlphaf(opacity)
  if (grade !== NEUTRAL) paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(colorMatrixOf(grade))))
  return paint
}

/** `rotation` is how far the image must be turned to stand upright. */
function drawPane (canvas, { box, crop }, { image, rotation = 0, isStill }, paint) {
  const [width, height] = [box.width / crop.width, box.height / crop.height]
  canvas.save()
  canvas.clipRect(box, ClipOp.Intersect, false)
  canvas.translate(box.x + (0.5 - crop.x) * width, box.y + (0.5 - crop.y) * height)
  canvas.scale(width, height)
  canvas.rotate(rotation, 0, 0)
  canvas.scale(1 / image.width(), 1 / image.height())
  const mipmaps = isStill ? MipmapMode.Linear : MipmapMode.None
  canvas.drawImageOptions(image, -image.width() / 2, -image.height() / 2, FilterMode.Linear, mipmaps, paint)
  canvas.restore()
}

function drawLayer (canvas, own, { shot, pictureOf }, { x, y, reveal, opacity, panes }) {
  const { frame: { width, height }, backdrop } = shot
  canvas.save()
  canvas.translate(x * width, y * height)
  canvas.clipRect({ x: (1 - reveal) * width, y: 0, width: reveal * width, height }, ClipOp.Intersect, false)
  if (opacity < 1 || shot.grade !== NEUTRAL) canvas.saveLayer(gradedPaint(own, shot.grade, opacity))
  else canvas.save()
  canvas.drawColor(Skia.Color(shot.color))
  if (backdrop && pictureOf(backdrop)) drawPane(canvas, backdrop, pictureOf(backdrop), gradedPaint(own, NEUTRAL))
  for (const pane of panes) {
    if (pictureOf(pane)) drawPane(canvas, pane, pictureOf(pane), gradedPaint(own, shot.filter))
    else canvas.drawRect(pane.box, own(paintOf(DARK.surface)))
  }
  canvas.restore()
  canvas.restore()
}

/** Draws everything of a shot that lies under its overlays, in frame pixels. */
export function drawClips (canvas, own, shot, pictureOf) {
  const { frame: { width, height }, camera } = shot
  canvas.save()
  canvas.translate((0.5 + camera.x) * width, (0.5 + camera.y) * height)
  canvas.scale(camera.zoom, camera.zoom)
  canvas.translate(-width / 2, -height / 2)
  shot.layers.forEach((layer) => drawLayer(canvas, own, { shot, pictureOf }, layer))
  canvas.restore()
}
