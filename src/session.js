import AsyncStorage from '@react-native-async-storage/async-storage'
import { clearCachedLists } from './api/queryClient'
import { removeFolder } from './device/files'
import { erasePickedCopies } from './device/pickedCopies'
import { readSecret, removeSecret, writeSecret } from './device/secrets'
import { sessionAtom, store } from './state'

const INSTALL_MARK = 'installed'

const forgetIdentity = () => Promise.all([removeSecret('session'), removeSecret('phrase'), clearCachedLists()])

async function saveSession (session) {
  await writeSecret('session', JSON.stringify(session))
  store.set(sessionAtom, session)
}

export async function loadSession () {
  // The iOS keychain outlives an uninstall, and a fresh install must not open someone's old identity.
  if (!await AsyncStorage.getItem(INSTALL_MARK)) {
    await forgetIdentity()
    await AsyncStorage.setItem(INSTALL_MARK, 'yes')
  }
  store.set(sessionAtom, JSON.parse(await readSecret('session')))
  store.sub(sessionAtom, () => store.get(sessionAtom) ?? forgetIdentity())
}

export async function beginSession ({ userId, token, phrase, isConfirmed }) {
  await Promise.all([clearCachedLists(), writeSecret('phrase', phrase)])
  await saveSession({ userId, token, isConfirmed })
}

export const confirmSession = () => saveSession({ ...store.get(sessionAtom), isConfirmed: true })

export const readPhrase = () => readSecret('phrase')

/** Ends the session by `tellServer`, then erases all that this device holds for the member. */
export async function leaveDevice (tellServer) {
  const { userId } = store.get(sessionAtom)
  // If an earlier try's answer was lost, the session has already ended.
  await tellServer().catch((error) => { if (error.status !== 401) throw error })
  store.set(sessionAtom, null)
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${userId}/`))
  await Promise.all([removeFolder(userId), erasePickedCopies(), ...keys.map((key) => AsyncStorage.removeItem(key))])
}
