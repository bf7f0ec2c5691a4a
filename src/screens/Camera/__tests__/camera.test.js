import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { router, useIsFocused } from 'expo-router'
import { AppState, Linking } from 'react-native'
import { cameraDevice } from '../../../../test/phone/standIns/expoCamera'
import { disk, eraseDisk } from '../../../../test/phone/standIns/fileSystem'
import { FRONT_LAG_MS, multiCam } from '../../../../test/phone/standIns/visionCamera'
import { queryClient } from '../../../api/queryClient'
import { enterPlaybackMode, enterRecordingMode } from '../../../device/audioSession'
import { listDrafts } from '../../../drafts/store'
import { dialogAtom, sessionAtom, store } from '../../../state'
import Camera from '..'

jest.mock('expo-camera', () => require('../../../../test/phone/standIns/expoCamera'))
jest.mock('expo-file-system', () => require('../../../../test/phone/standIns/fileSystem'))
jest.mock('react-native-vision-camera', () => require('../../../../test/phone/standIns/visionCamera'))
jest.mock('expo-keep-awake', () => ({ useKeepAwake () {} }))
jest.mock('react-native-compressor', () => ({}))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove () {} }))
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useIsFocused: jest.fn(),
  useNavigation () {},
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect])
}))
jest.mock('../../../device/audioSession', () => ({ enterRecordingMode: jest.fn(), enterPlaybackMode: jest.fn() }))
jest.mock('../../../device/camera/DuetPlayer', () => () => null)
jest.mock('../../../device/videoFrames', () => ({ frameUri: async (uri) => uri, photoStillUri: async (uri) => uri }))
jest.mock('../../../drafts/probe', () => ({
  probeFile: async (path) => JSON.parse(require('expo-file-system').disk.files.get(`file:///documents/${path}`))
}))

const app = () => <QueryClientProvider client={queryClient}><Camera /></QueryClientProvider>
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms))
const filesIn = (folder) => [...disk.files.keys()].filter((uri) => uri.startsWith(`file:///${folder}/`))

async function open () {
  render(app())
  await pass()
  await pass()
}

async function tap (label, event = 'press') {
  fireEvent(screen.getByLabelText(label), event)
  await pass()
}

async function setAppState (state) {
  AppState.currentState = state
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
  await pass()
}

async function savedClips () {
  const [{ project }] = await listDrafts()
  return project.clips.map(({ assetId, inMs, outMs }) => `${project.assets[assetId].side} ${outMs - inMs}`)
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.advanceTimersByTime(1)
  eraseDisk()
  await AsyncStorage.clear()
  Object.assign(cameraDevice, { answers: {}, granted: {}, prompts: [] })
  multiCam.combinations = []
  AppState.currentState = 'active'
  useIsFocused.mockReturnValue(true)
  store.set(sessionAtom, { userId: 'me' })
})

test('holding records until release, and deleting a clip deletes its file', async () => {
  await open()
  expect(screen.queryByLabelText('Dual camera')).toBeNull()
  for (const heldMs of [2000, 3000]) {
    await tap('Record', 'longPress')
    await pass(heldMs)
    await tap('Stop recording', 'pressOut')
  }
  expect(await savedClips()).toEqual(['back 2000', 'back 3000'])
  expect(filesIn('cache')).toEqual([])

  await tap('Delete clip 1')
  store.get(dialogAtom).onConfirm()
  await pass()
  expect(await savedClips()).toEqual(['back 3000'])
  expect(filesIn('documents')).toHaveLength(1)
})

test('a clip ends at 60 s, and a Vibe at 180 s', async () => {
  await open()
  await tap('Record')
  await pass(10_000)
  await tap('Stop recording')
  for (let count = 0; count < 4; count++) {
    await tap('Record')
    await act(async () => jest.advanceTimersByTime(70_000))
    await pass()
  }
  expect(await savedClips()).toEqual(['back 10000', 'back 60000', 'back 60000', 'back 50000'])
})

test('flipping, a call, leaving the app and leaving the screen each keep what was recorded', async () => {
  await open()
  await tap('Record')
  await pass(1000)
  await tap('Flip camera')
  await pass()
  await pass(2000)
  cameraDevice.view.stopRecording()
  await pass()

  await tap('Record')
  await pass(3000)
  await setAppState('background')
  await setAppState('active')

  await tap('Record')
  await pass(4000)
  useIsFocused.mockReturnValue(false)
  screen.rerender(app())
  await pass()
  await pass()
  expect(await savedClips()).toEqual(['back 1000', 'front 2000', 'front 3000', 'front 4000'])
  expect(cameraDevice.view).toBeNull()
  expect(enterPlaybackMode.mock.invocationCallOrder.at(-1)).toBeGreaterThan(enterRecordingMode.mock.invocationCallOrder.at(-1))
})

test('a dual recording is one stacked clip whose halves start together, with one sound', async () => {
  multiCam.combinations = [[{ position: 'back' }, { position: 'back' }], [{ position: 'front' }, { position: 'back' }]]
  await open()
  await tap('Dual camera')
  expect(cameraDevice.view).toBeNull()
  await tap('Record')
  await pass(2000)
  await tap('Stop recording')

  const [{ project: { clips, assets } }] = await listDrafts()
  expect(clips).toMatchObject([{ inMs: FRONT_LAG_MS, outMs: 2000, partner: { inMs: 0, layout: 'stack' } }])
  expect([clips[0], clips[0].partner].map(({ assetId }) => assets[assetId])).toMatchObject([
    { side: 'back', hasAudio: true }, { side: 'front', hasAudio: false }
  ])

  await tap('Dual camera')
  expect(multiCam.session).toMatchObject({ isRunning: false, connections: [] })
  expect(cameraDevice.view.props.facing).toBe('back')
})

test.each(['camera', 'microphone'])('a denied %s is explained, and allowing it in the settings brings the picture', async (subject) => {
  cameraDevice.answers[subject] = false
  await open()
  expect(screen.getByText(new RegExp(`Sotto needs the ${subject}`))).toBeVisible()
  expect([cameraDevice.view, cameraDevice.prompts.at(-1)]).toEqual([null, subject])

  Linking.openSettings.mockImplementationOnce(() => { cameraDevice.granted[subject] = true })
  await tap('Open settings')
  await setAppState('background')
  await setAppState('active')
  expect(screen.getByLabelText('Record')).toBeEnabled()
  expect(cameraDevice.prompts).toEqual(['camera', 'microphone'])
})

test('with the microphone and the library denied, the Camera still makes a photo post', async () => {
  cameraDevice.answers.microphone = false
  launchImageLibraryAsync.mockRejectedValue(new Error('Missing photo library permission'))
  await open()
  await tap('Photo')
  await tap('Library')
  await tap('Take photo')
  const [draft] = await listDrafts()
  expect(draft.project.kind).toBe('photo')
  expect(router.push).toHaveBeenCalledWith(`/editor/${draft.id}`)
  expect(filesIn('cache')).toEqual([])
})
