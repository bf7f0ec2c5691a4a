import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { sessionAtom, store } from '../state'
import { downloadFile, fileUri, removeFolder } from './files'

/* Each call takes a file on the server as `{ uri, headers, name, mimeType }`. */

const copiesFolder = () => `${store.get(sessionAtom).userId}/shared`

// The app that receives a share may read it long after the sheet closes, so a copy stays until the next one.
async function localCopyOf (remote) {
  const path = `${copiesFolder()}/${remote.name}`
  await removeFolder(copiesFolder())
  await downloadFile(path, remote)
  return fileUri(path)
}

export const shareFile = async (remote) => shareAsync(await localCopyOf(remote), { mimeType: remote.mimeType })

/** Adds a file to the photo library, asking only for the right to add. Gives false if that is denied. */
export async function saveToLibrary (remote) {
  const isWriteOnly = true
  if (!(await requestPermissionsAsync(isWriteOnly, [])).granted) return false
  await Asset.create(await localCopyOf(remote))
  await removeFolder(copiesFolder())
  return true
}
