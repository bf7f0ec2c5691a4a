import { Refusal } from '@sotto/core/limits'
import { launchImageLibraryAsync } from 'expo-image-picker'

/** Opens the system's picker. Gives nothing if the member backs out. */
export async function pickFromLibrary ({ types = ['videos', 'images'], several = false } = {}) {
  const options = { mediaTypes: types, allowsMultipleSelection: several, orderedSelection: true }
  const { assets } = await launchImageLibraryAsync(options).catch((cause) => {
    throw new Refusal('That file couldn’t be opened as a photo or video', { cause })
  })
  return assets ?? []
}
