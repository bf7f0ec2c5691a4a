import { addClip } from '@sotto/core/edit/operations/addClip'
import { emptyProject } from '@sotto/core/edit/project'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { audioDevice, setAudioModeAsync } from 'expo-audio'
import { livePlayers } from 'expo-video'
import { AppState, Linking, Platform } from 'react-native'
import Toast from 'react-native-toast-message'
import VideoPlayer from '../../../../components/VideoPlayer'
import { measureSound } from '../../../../device/audioFiles'
import { servicesAtom, store } from '../../../../state'
import { clock, editAtom, historyAtom } from '../../state'
import VoiceoverSheet from '../VoiceoverSheet'

const mockRecorderDelayMs = 188

jest.mock('expo-audio', () => require('../../../../../test/phone/standIns/expoAudio'))
jest.mock('expo-video', () => require('../../../../../test/phone/standIns/expoVideo'))
jest.mock('../../../../device/audioFiles', () => ({ measureSound: jest.fn(async () => ({ lufs: -26, peaks: [1] })) }))
jest.mock('../../../../drafts/assets', () => ({
  importAsset: async (draftId, { uri, durationMs }) => ({ id: uri, origin: 'device', durationMs: durationMs - mockRecorderDelayMs })
}))
jest.mock('../../../../drafts/store', () => ({}))
jest.useFakeTimers()

const takes = () => store.get(editAtom).voiceovers
const press = (name) => fireEvent.press(screen.getByRole('button', { name }))

async function pass (ms) {
  for (let left = ms; left > 0; left -= 50) await act(() => jest.advanceTimersByTimeAsync(50))
}

async function startTake (name = 'Record') {
  press(name)
  while (!screen.queryByText('Recording')) await pass(50)
}

beforeEach(() => {
  const asset = { id: 'video', origin: 'device', type: 'video', durationMs: 6000 }
  store.set(servicesAtom, { apiUrl: 'http://localhost' })
  store.set(historyAtom, { past: [], present: addClip(emptyProject(), { id: 'clip', asset }), future: [] })
  clock.seek(2000)
  render(<><VideoPlayer isActive mediaKey='in the Feed' /><VoiceoverSheet /></>)
})

afterEach(() => {
  expect(audioDevice.mode.allowsRecording).toBe(false)
  expect(audioDevice.recorders.filter(({ state }) => state !== 'released')).toEqual([])
})

test('on iOS no video player lives while recording, and recording mode is left afterwards', async () => {
  const whileRecording = Platform.OS === 'ios' ? 0 : 1
  const setMode = setAudioModeAsync.getMockImplementation()
  let liveAtSwitch
  setAudioModeAsync.mockImplementationOnce((mode) => {
    liveAtSwitch = livePlayers().length
    return setMode(mode)
  })
  await startTake()
  expect([audioDevice.mode.allowsRecording, liveAtSwitch, livePlayers().length]).toEqual([true, whileRecording, whileRecording])
  await pass(500)
  press('Stop recording')
  await pass(50)
  expect(livePlayers()).toHaveLength(1)
})

test('a take starts at the playhead, without the countdown or the recorder’s delay, and ends at the next take', async () => {
  press('Record')
  for (const count of ['3', '2', '1']) {
    await pass(count === '3' ? 700 : 1000)
    expect([screen.getByText(count), clock.isPlaying()]).toEqual([expect.anything(), false])
  }
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 12, max: 24 })
  await pass(2000)
  press('Stop recording')
  const spokenMs = clock.now() - 2000
  const fileMs = Date.now() - audioDevice.recorders.at(-1).startedAt - mockRecorderDelayMs
  await pass(50)
  expect(takes()).toMatchObject([{ atMs: 2000, inMs: fileMs - spokenMs, outMs: fileMs, volume: expect.closeTo(4, 1) }])

  act(() => clock.seek(1200))
  await startTake()
  await pass(1000)
  expect(takes()[1]).toMatchObject({ atMs: 1200, outMs: takes()[1].inMs + 800 })
})

test('re-recording replaces a take, and cancelling the countdown keeps the old one', async () => {
  await startTake()
  await pass(4100)
  const [old] = takes()
  press('Re-record')
  await pass(1000)
  press('Cancel recording')
  await pass(50)
  expect(takes()).toEqual([old])
  await startTake('Re-record')
  await pass(4100)
  expect(takes()).toMatchObject([{ atMs: 2000, mediaKey: audioDevice.recorders.at(-1).uri }])
})

test.each([
  ['a call', () => audioDevice.recorders.at(-1).pause()],
  ['leaving the app', () => act(() => { AppState.addEventListener.mock.lastCall[1]('background') })],
  ['closing the sheet', () => screen.unmount()]
])('%s keeps what was recorded', async (_, interrupt) => {
  await startTake()
  await pass(1000)
  const spokenMs = clock.now() - 2000
  interrupt()
  await pass(200)
  expect(takes()).toMatchObject([{ atMs: 2000, outMs: takes()[0].inMs + spokenMs }])
  expect(clock.isPlaying()).toBe(false)
})

test('a silent take is pointed out and not raised', async () => {
  const toast = jest.spyOn(Toast, 'show')
  measureSound.mockResolvedValueOnce({ lufs: -70, peaks: [0] })
  await startTake()
  await pass(4100)
  expect([takes()[0].volume, toast.mock.lastCall[0].text1]).toEqual([1, 'That take is silent. Check your microphone.'])
})

test('a denied microphone is explained, and leads to the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings')
  audioDevice.isGranted = false
  press('Record')
  await pass(50)
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen()
  press('Open settings')
  expect(openSettings).toHaveBeenCalled()

  audioDevice.isGranted = true
  await startTake('Try again')
  await pass(4100)
  expect(takes()).toHaveLength(1)
})
