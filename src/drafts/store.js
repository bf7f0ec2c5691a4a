import AsyncStorage from '@react-native-async-storage/async-storage'
import { sessionAtom, store } from '../state'

const FORMAT_VERSION = 1

const shelfOf = () => `${store.get(sessionAtom).userId}/drafts`

/** A draft's storage key, and the folder of its files. Each member has their own. */
export const draftPath = (id) => `${shelfOf()}/${id}`

/** `{ version, id, project, details, updatedAt, postedAt }`, or null. `details` is the composer's form. */
export const readDraft = async (id) => JSON.parse(await AsyncStorage.getItem(draftPath(id)))

/** Creates the draft, or replaces the given fields of it. */
export async function saveDraft (id, changes) {
  const draft = { ...await readDraft(id), ...changes, version: FORMAT_VERSION, id, updatedAt: Date.now() }
  await AsyncStorage.setItem(draftPath(id), JSON.stringify(draft))
  return draft
}
