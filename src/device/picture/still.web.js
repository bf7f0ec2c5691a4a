import { Skia } from '@shopify/react-native-skia'
import { stillSize } from './stillSize'

/** The browser decodes and scales the photo off the main thread. Skia gets plain pixels, which any surface can draw. */
export async function openStill (uri, asset, longSide) {
  const { width, height } = stillSize(asset, longSide)
  const file = await (await fetch(uri)).blob()
  const bitmap = await createImageBitmap(file, { resizeWidth: width, resizeHeight: height, resizeQuality: 'medium' })
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap)
  const image = Skia.Image.MakeImageFromNativeBuffer(canvas)
  return { picture: { image, isStill: true }, release: () => image.dispose() }
}
