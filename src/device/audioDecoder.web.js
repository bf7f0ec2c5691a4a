export const decodeAudio = (bytes, sampleRate) => new OfflineAudioContext({ length: 1, sampleRate }).decodeAudioData(bytes)
