import AsyncStorage from '@react-native-async-storage/async-storage'

/** An entry's storage key, and the folder of its files. */
export const entryPath = (userId, name, id) => `${userId}/outbox/${name}/${id}`

export const readEntry = async (path) => JSON.parse(await AsyncStorage.getItem(path))

export const writeEntry = (path, entry) => AsyncStorage.setItem(path, JSON.stringify(entry))

export const eraseEntry = (path) => AsyncStorage.removeItem(path)

/** A member's saved entries, oldest first: those of one outbox, or else of all. */
export async function readEntries (userId, name = '') {
  const paths = (await AsyncStorage.getAllKeys()).filter((path) => path.startsWith(`${userId}/outbox/${name}`))
  return (await Promise.all(paths.map(readEntry))).filter(Boolean).sort((one, other) => one.queuedAt - other.queuedAt)
}
