import { ImageFormat } from '@shopify/react-native-skia'
import { overlayImageSize } from '@sotto/core/edit/overlays'
import { rasterize } from '../drawing'
import { drawArt, openArt } from './art'

export async function overlayPng (overlay, frame) {
  const { picture: art, release } = await openArt(overlay)
  const size = overlayImageSize(overlay, art.size, frame)
  const bytes = rasterize(size, (canvas) => {
    canvas.translate(size.width / 2, size.height / 2)
    drawArt(canvas, art, overlay, frame)
  }, (image) => image.encodeToBytes(ImageFormat.PNG))
  release()
  return bytes
}
