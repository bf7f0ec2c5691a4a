import { Skia } from '@shopify/react-native-skia'
import { Refusal } from '@sotto/core/limits'
import { Asset } from 'expo-asset'
import { TEXT_FONTS } from '../../../theme/looks'
import { fallbackFontsFor } from './fallbackFonts'

const provider = Skia.TypefaceFontProvider.Make()
const registrations = new Map()

async function register ({ family, file }) {
  const { localUri } = await Asset.fromModule(file).downloadAsync()
  provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(localUri)), family)
}

function registerOnce (font) {
  if (!registrations.has(font.family)) {
    registrations.set(font.family, register(font).catch((cause) => {
      registrations.delete(font.family)
      throw new Refusal('A font for this text couldn’t be loaded. Check your connection.', { cause })
    }))
  }
  return registrations.get(font.family)
}

/** Loads what it takes to draw `text` in one of TEXT_FONTS. `families` is in order of preference. */
export async function fontsFor (text, name) {
  const fonts = [TEXT_FONTS[name], ...await fallbackFontsFor(text)]
  await Promise.all(fonts.map(registerOnce))
  return { provider, families: fonts.map((font) => font.family) }
}
