import AsyncStorage from '@react-native-async-storage/async-storage'
import { atom, useAtom } from 'jotai'
import { sessionAtom, store } from '../state'
import { notifyFailure } from '../utils/notify'
import { useMyId } from './useMyId'

const unsent = new Map()
store.sub(sessionAtom, () => unsent.clear())

function savedAtom (key) {
  const textAtom = atom('')
  const save = (text) => text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key)
  AsyncStorage.getItem(key).then((saved) => saved && store.set(textAtom, (typed) => typed || saved))
  store.sub(textAtom, () => save(store.get(textAtom)).catch(notifyFailure))
  return textAtom
}

/** What the member has typed in a chat or a thread, which waits for them if they leave it or the app. */
export function useUnsentText (placeId) {
  const key = `${useMyId()}/typed/${placeId}`
  if (!unsent.has(key)) unsent.set(key, savedAtom(key))
  return useAtom(unsent.get(key))
}
