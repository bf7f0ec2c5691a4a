import { AppState } from 'react-native'
import { sessionAtom, store } from '../../state'
import { createOutbox, unsentCount } from '../createOutbox'

jest.mock('expo-file-system', () => require('../../../test/phone/standIns/fileSystem'))
jest.useFakeTimers()

const aMinute = () => jest.advanceTimersByTimeAsync(60_000)

test('errors in a suspended app are no failures, while three in use are', async () => {
  store.set(sessionAtom, { userId: 'cy' })
  const send = jest.fn().mockRejectedValue(new Error('The encoder was taken away'))
  const outbox = createOutbox({ name: 'suspended', send })
  AppState.currentState = 'background'
  await outbox.add({ id: 'one' })
  await aMinute()
  expect(store.get(outbox.entriesAtom)).toMatchObject([{ status: 'waiting', failures: 0 }])

  AppState.currentState = 'active'
  send.mockClear()
  await aMinute()
  expect(store.get(outbox.entriesAtom)).toMatchObject([{ status: 'failed' }])
  expect(send).toHaveBeenCalledTimes(3)
})

test('entries wait out an ended session, are never sent as someone else, and keep their order', async () => {
  store.set(sessionAtom, { userId: 'ana' })
  const send = jest.fn().mockRejectedValue({ isOffline: true })
  const outbox = createOutbox({ name: 'shared', send })
  await Promise.all(['z', 'a', 'm'].map((id) => outbox.add({ id })))
  await aMinute()

  store.set(sessionAtom, { userId: 'ben' })
  send.mockReset()
  await aMinute()
  expect([send.mock.calls, store.get(outbox.entriesAtom), await unsentCount('ana')]).toEqual([[], [], 3])

  store.set(sessionAtom, { userId: 'ana' })
  await aMinute()
  expect(send.mock.calls.map(([{ id }, { session }]) => `${session.userId} ${id}`)).toEqual(['ana z', 'ana a', 'ana m'])
  expect(await unsentCount('ana')).toBe(0)
})
