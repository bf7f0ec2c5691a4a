import { Refusal } from '@sotto/core/limits'
import { AudioModule, getRecordingPermissionsAsync, RecordingPresets, requestRecordingPermissionsAsync } from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'
import { enterPlaybackMode, enterRecordingMode } from './audioSession'

// A screen that locks itself would end the recording.
const AWAKE_TAG = 'microphone'

// On Android even a request that is already granted can pause the app, and with it a held button.
const mayRecord = async () => (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted

// Not `useAudioRecorder`, which releases the recorder on unmount, before Android has finished the file.
function createRecorder () {
  const { ios, android, web, ...common } = RecordingPresets.HIGH_QUALITY
  return new AudioModule.AudioRecorder({ ...common, ...Platform.select({ ios, android }), numberOfChannels: 1, isMeteringEnabled: true })
}

/** Starts recording. Gives `{ read, finish }`, or null if the microphone is denied. */
export async function captureMicrophone () {
  if (!await mayRecord()) return null
  const recorder = createRecorder()

  function read () {
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus()
    return { isLive: isRecording, durationMs: durationMillis, db: metering }
  }

  async function finish () {
    try {
      await recorder.stop()
      return { uri: recorder.uri, fileName: 'Voice.m4a', mimeType: 'audio/mp4' }
    } finally {
      recorder.release()
      // Android refuses once the activity is gone, which is no reason to lose the recording.
      deactivateKeepAwake(AWAKE_TAG).catch(() => {})
      await enterPlaybackMode()
    }
  }

  try {
    await Promise.all([enterRecordingMode(), activateKeepAwakeAsync(AWAKE_TAG)])
    await recorder.prepareToRecordAsync()
    recorder.record()
  } catch (cause) {
    await finish()
    throw new Refusal('The microphone is busy. End the call, or close the app that is using it.', { cause })
  }
  return { read, finish }
}
