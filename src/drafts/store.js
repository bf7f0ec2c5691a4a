import AsyncStorage from '@react-native-async-storage/async-storage'
import { Refusal } from '@sotto/core/limits'
import pLimit from 'p-limit'
import { removeFolder } from '../device/files'
import { sessionAtom, store } from '../state'

const FORMAT_VERSION = 1

// Reads wait their turn too, so they see every save that was asked for before them.
const inTurn = pLimit(1)

const shelfOf = () => `${store.get(sessionAtom).userId}/drafts`

/** A draft's storage key, and the folder of its files. Each member has their own. */
export const draftPath = (id) => `${shelfOf()}/${id}`

async function readAt (path) {
  const draft = JSON.parse(await AsyncStorage.getItem(path))
  if (draft?.version > FORMAT_VERSION) throw new Refusal('A newer version of Sotto made this draft. Update the app to open it.')
  return draft
}

async function writeAt (path, changes) {
  const draft = { ...await readAt(path), ...changes, version: FORMAT_VERSION, updatedAt: Date.now() }
  await AsyncStorage.setItem(path, JSON.stringify(draft))
  return draft
}

async function listAt (shelf) {
  const paths = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${shelf}/`))
  const drafts = await Promise.all(paths.map(async (path) => JSON.parse(await AsyncStorage.getItem(path))))
  return drafts.filter((draft) => draft.version <= FORMAT_VERSION).sort((one, other) => other.updatedAt - one.updatedAt)
}

// Files go first: a draft that is still listed can be deleted again, while files without one would stay for good.
async function deleteAt (path) {
  await removeFolder(path)
  await AsyncStorage.removeItem(path)
}

/** `{ version, id, project, details, updatedAt, postedAt }`, or null. `details` is the composer's form. */
export const readDraft = async (id) => inTurn(readAt, draftPath(id))

/** Creates the draft, or replaces the given fields of it. */
export const saveDraft = async (id, changes) => inTurn(writeAt, draftPath(id), { ...changes, id })

/** The member's drafts, the last changed first. */
export const listDrafts = async () => inTurn(listAt, shelfOf())

export const deleteDraft = async (id) => inTurn(deleteAt, draftPath(id))
