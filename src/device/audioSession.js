import { setAudioModeAsync } from 'expo-audio'
import { atom } from 'jotai'
import { Platform } from 'react-native'
import { store } from '../state'

// expo-video resets the session once more when a player is released, on a queue of its own that reports nothing back.
const VIDEO_RELEASE_MS = 300

/** While this is false nobody may hold an expo-video player: on iOS, any of them ends a recording by resetting the session. */
export const mayPlayVideoAtom = atom(true)

const setMode = (allowsRecording) => setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' })

export async function enterRecordingMode () {
  if (Platform.OS === 'ios') {
    store.set(mayPlayVideoAtom, false)
    await new Promise((resolve) => setTimeout(resolve, VIDEO_RELEASE_MS))
  }
  await setMode(true)
}

/** Lets sound play with the ring switch off. It follows every recording, or sound stays quiet and Bluetooth at call quality. */
export const enterPlaybackMode = () => setMode(false).finally(() => store.set(mayPlayVideoAtom, true))
