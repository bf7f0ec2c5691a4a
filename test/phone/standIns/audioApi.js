import { execFileSync } from 'node:child_process'

export const AudioManager = { disableSessionManagement: jest.fn() }

export const decodeAudioData = jest.fn(async (bytes, sampleRate) => {
  const args = ['-v', 'fatal', '-i', '-', '-ac', '1', '-ar', String(sampleRate), '-f', 'f32le', '-']
  const samples = new Float32Array(new Uint8Array(execFileSync('ffmpeg', args, { input: Buffer.from(bytes), maxBuffer: Infinity })).buffer)
  return { sampleRate, length: samples.length, numberOfChannels: 1, getChannelData: () => samples }
})
