import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { shareAsync } from 'expo-sharing'
import Chat from '..'
import { audioDevice } from '../../../../test/phone/standIns/expoAudio'
import { createRealtimeStandIn } from '../../../../test/phone/standIns/realtime'
import { api } from '../../../api/client'
import { queryClient } from '../../../api/queryClient'
import { downloadFile, fileUri } from '../../../device/files'
import { useRealtime } from '../../../hooks/useRealtime'
import { servicesAtom, sessionAtom, store } from '../../../state'

jest.mock('expo-audio', () => {
  const player = { addListener: () => ({ remove () {} }) }
  return { ...require('../../../../test/phone/standIns/expoAudio'), useAudioPlayer: () => player, useAudioPlayerStatus: () => ({}) }
})
jest.mock('expo-router', () => ({ useIsFocused: () => true }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-video', () => ({}))
jest.mock('react-native-compressor', () => ({}))
jest.mock('../../../api/media', () => ({ ...jest.requireActual('../../../api/media'), uploadFile: async () => 'uploaded' }))
jest.mock('../../../device/files')
jest.mock('../../../hooks/useDiscardQuestion', () => ({ useDiscardQuestion () {} }))

const BEN = { id: 'ben', handle: 'ben', displayName: 'Ben' }
const CHAT = { id: 'chat', type: 'direct', members: [BEN], canSend: true, canReceive: true }
const DOCUMENT = { type: 'file', key: 'stored', name: '../../"plan"\n図.pdf', sizeBytes: 1000 }
const MESSAGE = { id: 'first', position: 0, senderId: 'ben', sender: BEN, createdAt: '2027-01-01', readBy: [], attachment: DOCUMENT }

let server

function LiveChat () {
  useRealtime()
  return <QueryClientProvider client={queryClient}><Chat id='chat' /></QueryClientProvider>
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
const onMicrophone = (event, pageX = 300) => fireEvent(screen.getByLabelText('Record a voice message'), event, { nativeEvent: { pageX } })
const sentLengths = () => server.messages.map(({ attachment }) => Math.round(attachment.durationSec))

async function hold (ms) {
  onMicrophone('pressIn')
  onMicrophone('longPress')
  await pass(500)
  await pass(ms - 500)
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.spyOn(api, 'get').mockImplementation(async (url) => url.endsWith('messages') ? { items: [MESSAGE], next: null } : CHAT)
  audioDevice.isGranted = true
  server = createRealtimeStandIn()
  store.set(servicesAtom, { apiUrl: 'https://sotto.test', connectRealtime: server.connectRealtime })
  store.set(sessionAtom, { userId: 'ana', token: 'ana' })
  render(<LiveChat />)
  await pass(100)
})

afterEach(() => queryClient.clear())

test('letting go of the microphone sends, unless the finger slid away first', async () => {
  await hold(2000)
  onMicrophone('pressMove', 150)
  onMicrophone('pressOut')
  await pass(100)
  await hold(20_000)
  onMicrophone('pressOut')
  await waitFor(() => expect(sentLengths()).toEqual([20]))
})

test.each([
  ['a call', 3, () => audioDevice.recorders.at(-1).pause()],
  ['the five-minute limit', 300, () => pass(297_400)]
])('a hands-free recording ended by %s waits for the member to send it', async (_, seconds, end) => {
  onMicrophone('press')
  await pass(500)
  await pass(2500)
  await end()
  await pass(10_000)
  expect([screen.getAllByText('Ready to send').length, sentLengths()]).toEqual([1, []])
  fireEvent.press(screen.getByLabelText('Send voice message'))
  await waitFor(() => expect(sentLengths()).toEqual([seconds]))
})

test('a denied microphone is explained', async () => {
  audioDevice.isGranted = false
  await hold(1000)
  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen()
})

test('a document is downloaded as the member, into their own folder, and handed to the system', async () => {
  downloadFile.mockResolvedValue()
  fileUri.mockImplementation(async (path) => `file:///${path}`)
  fireEvent.press(screen.getByLabelText(/^Download/))
  const path = 'ana/document/.._..__plan__図.pdf'
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(`file:///${path}`, expect.anything()))
  expect(downloadFile).toHaveBeenCalledWith(path, { uri: 'https://sotto.test/media/stored', headers: { Authorization: 'Bearer ana' } })
})
