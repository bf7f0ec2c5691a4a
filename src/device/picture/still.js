import { Skia } from '@shopify/react-native-skia'
import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { stillSize } from './stillSize'

/** The system decodes the photo, since Skia reads no HEIC and would keep every pixel of a large one. */
export async function openStill (uri, asset, longSide) {
  const context = ImageManipulator.manipulate(uri).resize(stillSize(asset, longSide))
  const scaled = await context.renderAsync().finally(() => context.release())
  const copy = await scaled.saveAsync({ format: SaveFormat.PNG }).finally(() => scaled.release())
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(copy.uri))
  new File(copy.uri).delete()
  return { picture: { image, isStill: true }, release: () => image.dispose() }
}
