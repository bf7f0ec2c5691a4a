import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio'
import { enterPlaybackMode, enterRecordingMode } from './audioSession'

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, sampleRate: 48_000, numberOfChannels: 1, isMeteringEnabled: true }

function captureOf (recorder) {
  function read () {
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus()
    return { isLive: isRecording, durationMs: durationMillis, db: metering }
  }
  async function finish () {
    try {
      const { uri } = recorder
      await recorder.stop()
      return { uri, fileName: 'Voice.m4a', mimeType: 'audio/mp4' }
    } finally {
      await enterPlaybackMode()
    }
  }
  return { read, finish }
}

/** Gives a function that starts recording. That resolves to `{ read, finish }`, or to null if the microphone is denied. */
export function useMicrophone () {
  const recorder = useAudioRecorder(OPTIONS)
  return async function capture () {
    if (!(await requestRecordingPermissionsAsync()).granted) return null
    try {
      await enterRecordingMode()
      // Given no options, iOS records over the last file.
      await recorder.prepareToRecordAsync(OPTIONS)
      recorder.record()
    } catch (error) {
      await enterPlaybackMode()
      throw error
    }
    return captureOf(recorder)
  }
}
