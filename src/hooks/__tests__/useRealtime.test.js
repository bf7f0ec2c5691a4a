import AsyncStorage from '@react-native-async-storage/async-storage'
import { MB } from '@sotto/core/limits'
import { act, renderHook, waitFor } from '@testing-library/react-native'
import { messagesQuery } from '../../api/chats'
import { api } from '../../api/client'
import { uploadFile } from '../../api/media'
import { queryClient } from '../../api/queryClient'
import { compressVideo } from '../../device/compressVideo'
import { keepFile } from '../../device/files'
import { messageOutbox, sendAttachment, sendText } from '../../outbox/messages'
import { servicesAtom, sessionAtom, store } from '../../state'
import { notifyFailure } from '../../utils/notify'
import { createRealtimeStandIn } from '../../../test/phone/standIns/realtime'
import { useRealtime } from '../useRealtime'

jest.mock('../../api/media', () => ({ ...jest.requireActual('../../api/media'), uploadFile: jest.fn() }))
jest.mock('../../device/compressVideo', () => ({ compressVideo: jest.fn() }))
jest.mock('../../device/files')
jest.mock('../../utils/notify', () => ({ ...jest.requireActual('../../utils/notify'), notifyFailure: jest.fn() }))

let server

const until = (check) => waitFor(check, { timeout: 30_000 })
const signIn = (userId) => act(async () => store.set(sessionAtom, userId && { userId, token: userId }))
const setUp = (isUp) => act(async () => server.setUp(isUp))
const unsent = () => store.get(messageOutbox.entriesAtom)
const emptied = () => until(() => expect(unsent()).toEqual([]))
const storedTexts = () => server.messages.map((message) => message.text)
const sendVideo = () => sendAttachment('chat', { uri: 'file:///picked.mov' }, { type: 'video', name: 'picked.mov', sizeBytes: 300 * MB })

beforeEach(async () => {
  jest.clearAllMocks()
  uploadFile.mockImplementation(async ({ onKey }) => {
    const key = `key ${uploadFile.mock.calls.length}`
    await onKey(key)
    return key
  })
  server = createRealtimeStandIn()
  store.set(servicesAtom, { apiUrl: 'https://sotto.test', connectRealtime: server.connectRealtime })
  renderHook(useRealtime)
  await signIn('ana')
})

afterEach(async () => {
  await signIn(null)
  await AsyncStorage.clear()
  queryClient.clear()
})

test('unsent messages wait on the device for their own sender, then go in order', async () => {
  await setUp(false)
  for (const text of ['one', 'two', 'three']) await sendText('chat', text)
  await signIn('ben')
  await setUp(true)
  await sendText('chat', 'from Ben')
  await emptied()
  expect(storedTexts()).toEqual(['from Ben'])

  await signIn('ana')
  await until(() => expect(storedTexts()).toEqual(['from Ben', 'one', 'two', 'three']))
  expect(server.messages.map((message) => message.senderId)).toEqual(['ben', 'ana', 'ana', 'ana'])
})

test('a lost acknowledgement costs no second message, compression or upload', async () => {
  server.dropsNextAck = true
  await sendVideo()
  await until(() => expect(server.isUp).toBe(false))
  await setUp(true)
  await emptied()
  expect([server.asked, server.messages, compressVideo.mock.calls].map((list) => list.length)).toEqual([2, 1, 1])
  expect(uploadFile.mock.calls).toEqual([[expect.objectContaining({ kind: 'video', path: compressVideo.mock.calls[0][1] })]])
})

test('an upload that the server swept while its message waited is made again', async () => {
  await setUp(false)
  await sendVideo()
  await until(() => expect(unsent()[0].isUploaded).toBe(true))
  server.refusal = ({ attachment }) => attachment.key === 'key 1' && { code: 'not_found', message: 'An upload is missing' }
  await setUp(true)
  await emptied()
  expect(server.messages.map((message) => message.attachment.key)).toEqual(['key 2'])
})

test('a refused message keeps its reason, holds up no other, and can be retried', async () => {
  server.refusal = ({ text }) => text === 'one' && { code: 'refused', message: 'You can’t message this person' }
  await sendText('chat', 'one')
  await sendText('chat', 'two')
  await until(() => expect(unsent()).toMatchObject([{ text: 'one', status: 'failed', failure: 'You can’t message this person' }]))
  server.refusal = null
  await messageOutbox.retry(unsent()[0].id)
  await until(() => expect(storedTexts()).toEqual(['two', 'one']))
})

test('the member is told when a waiting message’s chat has gone', async () => {
  server.refusal = () => ({ code: 'not_found', message: 'This chat isn’t available' })
  await sendText('chat', 'too late')
  await emptied()
  expect(notifyFailure.mock.calls[0][0].message).toMatch('wasn’t sent')
})

test('a photo or a file over its limit is refused before it is even copied', async () => {
  await expect(sendAttachment('chat', {}, { type: 'image', sizeBytes: 20 * MB + 1 })).rejects.toThrow('Photos must be 20 MB or smaller')
  await expect(sendAttachment('chat', {}, { type: 'file', sizeBytes: 50 * MB + 1 })).rejects.toThrow('Files must be 50 MB or smaller')
  expect(keepFile).not.toHaveBeenCalled()
})

test('live events outlast an older answer that was already on its way', async () => {
  const messageAt = (position, readBy = []) => ({ id: position, position, conversationId: 'chat', senderId: 'ana', readBy })
  let answer
  jest.spyOn(api, 'get').mockReturnValue(new Promise((resolve) => { answer = resolve }))
  const query = messagesQuery('chat')
  queryClient.prefetchInfiniteQuery(query)

  for (const position of [2, 3]) server.emit('message:new', messageAt(position))
  server.emit('read', { conversationId: 'chat', userId: 'ben', fromPosition: 2, position: 2 })
  answer({ items: [messageAt(2), messageAt(1)], next: null })
  await until(() => expect(queryClient.getQueryData(query.queryKey).pages[0].items).toEqual([messageAt(3), messageAt(2, ['ben']), messageAt(1)]))
})
