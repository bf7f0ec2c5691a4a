import { audioDevice, requestRecordingPermissionsAsync } from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { captureMicrophone } from '../audioInput'

jest.mock('expo-audio', () => require('../../../test/phone/standIns/expoAudio'))
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(async () => {}), deactivateKeepAwake: jest.fn(async () => {}) }))

test('the screen stays on for the length of a recording, which survives a failure to let it sleep', async () => {
  const { finish } = await captureMicrophone()
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is gone'))
  expect(await finish()).toMatchObject({ mimeType: 'audio/mp4' })
  expect(deactivateKeepAwake).toHaveBeenCalledWith(...activateKeepAwakeAsync.mock.lastCall)
})

test('the microphone is asked for only when it isn’t allowed yet', async () => {
  await (await captureMicrophone()).finish()
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled()
  audioDevice.isGranted = false
  expect(await captureMicrophone()).toBeNull()
  expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1)
})
