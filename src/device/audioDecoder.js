import { AudioManager, decodeAudioData } from 'react-native-audio-api'

// Decoding leaves the iOS session alone, but the library would claim it after a media services reset.
AudioManager.disableSessionManagement()

// The decoder reads the bytes on its own thread through a bare pointer, so they must not be collected meanwhile.
const inUse = new Set()

/** A whole small file as an AudioBuffer. */
export function decodeAudio (bytes, sampleRate) {
  inUse.add(bytes)
  return decodeAudioData(bytes, sampleRate).finally(() => inUse.delete(bytes))
}
