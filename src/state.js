import AsyncStorage from '@react-native-async-storage/async-storage'
import { atom, getDefaultStore } from 'jotai'
import { atomWithStorage, createJSONStorage, unwrap } from 'jotai/utils'

export const store = getDefaultStore()

export const servicesAtom = atom(null)

/** `{ userId, token, isConfirmed }`, or null when signed out. A new identity is confirmed by its check words. */
export const sessionAtom = atom(null)

export const isReachableAtom = atom(true)

export const themeChoiceAtom =
  unwrap(atomWithStorage('preference/theme', 'system', createJSONStorage(() => AsyncStorage)), (last) => last ?? 'system')

export const isMutedAtom = atom(true)

export const dialogAtom = atom(null)
