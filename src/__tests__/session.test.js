import AsyncStorage from '@react-native-async-storage/async-storage'
import { waitFor } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { beginSession, leaveDevice, loadSession, readPhrase } from '../session'
import { sessionAtom, store } from '../state'

jest.mock('expo-file-system', () => require('../../test/phone/standIns/fileSystem'))
jest.mock('expo-secure-store', () => require('../../test/phone/standIns/secureStore'))

const session = { userId: 'me', token: 'secret token', isConfirmed: true }

test('a first launch clears the secrets that an earlier install left in the keychain', async () => {
  await SecureStore.setItemAsync('session', JSON.stringify(session))
  await SecureStore.setItemAsync('phrase', 'old words')
  await loadSession()
  expect([store.get(sessionAtom), await readPhrase()]).toEqual([null, null])
})

test('secrets survive a restart, in the keychain alone and out of backups', async () => {
  await beginSession({ ...session, phrase: 'secret words' })
  await loadSession()
  expect([store.get(sessionAtom), await readPhrase()]).toEqual([session, 'secret words'])
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('phrase', 'secret words', { keychainAccessible: 'this device only' })
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('secret')
})

test('the end of a session removes the phrase', async () => {
  store.set(sessionAtom, null)
  await waitFor(async () => expect(await readPhrase()).toBeNull())
})

test('leaving erases the device once the server has ended the session, and not before', async () => {
  await beginSession({ ...session, phrase: 'secret words' })
  await AsyncStorage.setItem('me/typed/chat', 'unsent')
  const failingWith = (status) => () => Promise.reject(Object.assign(new Error('Refused'), { status }))
  await expect(leaveDevice(failingWith(503))).rejects.toThrow('Refused')
  expect(await AsyncStorage.getItem('me/typed/chat')).toBe('unsent')
  await leaveDevice(failingWith(401))
  expect([store.get(sessionAtom), await AsyncStorage.getItem('me/typed/chat')]).toEqual([null, null])
})
