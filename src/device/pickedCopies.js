import { Directory, Paths } from 'expo-file-system'

// The last two are expo-audio's, on Android and on iOS.
const FOLDERS = ['ImagePicker', 'DocumentPicker', 'Camera', 'Audio', 'ExpoAudio']

/** Pickers and recorders leave a copy of each file in the cache, where it stays until the system runs short of space. */
export async function erasePickedCopies () {
  FOLDERS.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists).forEach((folder) => folder.delete())
}
