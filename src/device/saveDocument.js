import { Refusal } from '@sotto/core/limits'
import { shareAsync } from 'expo-sharing'
import { mediaSource } from '../api/media'
import { sessionAtom, store } from '../state'
import { downloadFile, fileUri, removeFolder } from './files'

// A file name holds 255 bytes, and a character takes up to four.
const LONGEST_NAME = 62
const KEPT_ENDING = 12

// The sender chose the name, so it must not be able to name a folder or break the file's address.
function safeName (name) {
  const characters = [...name.replace(/[\p{Cc}\p{Cf}/\\:*?"<>|[\]^]/gu, '_').replace(/^\.*$/, 'Document')]
  characters.splice(LONGEST_NAME - KEPT_ENDING, characters.length - LONGEST_NAME)
  return characters.join('')
}

/** Downloads a stored document and offers it to the system, to save or open. Only the latest download stays on the device. */
export async function saveDocument ({ key, name }) {
  const folder = `${store.get(sessionAtom).userId}/document`
  const path = `${folder}/${safeName(name)}`
  await removeFolder(folder)
  await downloadFile(path, mediaSource(key)).catch((cause) => {
    throw new Refusal('That document couldn’t be downloaded. Try again.', { cause })
  })
  await shareAsync(await fileUri(path), { dialogTitle: name })
}
