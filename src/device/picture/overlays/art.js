import { overlayScale } from '@sotto/core/edit/overlays'
import { drawSticker } from './sticker'
import { drawText } from './text'

/** An overlay's drawing, before it is placed: `{ drawing, size }`, centred on the origin and sharp at any scale. */
export async function openArt (overlay) {
  const picture = overlay.type === 'text' ? await drawText(overlay) : drawSticker(overlay)
  return { picture, release: () => picture.drawing.dispose() }
}

/** Draws art about the origin at the overlay's size and angle, in frame pixels. */
export function drawArt (canvas, { drawing }, overlay, frame) {
  const scale = overlayScale(overlay, frame)
  canvas.rotate(overlay.rotation, 0, 0)
  canvas.scale(scale, scale)
  canvas.drawPicture(drawing)
}

export function drawOverlays (canvas, { overlays, frame }, artOf) {
  for (const overlay of overlays.filter(artOf)) {
    canvas.save()
    canvas.translate(overlay.x * frame.width, overlay.y * frame.height)
    drawArt(canvas, artOf(overlay), overlay, frame)
    canvas.restore()
  }
}
