import { AudioManager, decodeAudioData } from 'react-native-audio-api'

// Decoding leaves the iOS session alone, but the library would claim it after a media services reset.
AudioManager.disableSessionManagement()

/** A whole small file as an AudioBuffer. */
export const decodeAudio = (bytes, sampleRate) => decodeAudioData(bytes, sampleRate)
