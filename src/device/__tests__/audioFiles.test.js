import { AudioManager, decodeAudioData } from 'react-native-audio-api'
import { generate, lavfi } from '../../../test/helpers/footage'
import { measureSound } from '../audioFiles'

let mockFile

jest.mock('../files', () => ({
  fileSize: async () => mockFile.length,
  readPart: async (path, start, end) => Uint8Array.from(mockFile.subarray(start, end))
}))
jest.mock('react-native-audio-api', () => require('../../../test/phone/standIns/audioApi'))

test('a long sound is measured in small pieces, by a decoder that is told to leave the session alone', async () => {
  mockFile = await generate('mp3', lavfi('aevalsrc=0.1*sin(2*PI*1000*t)*gte(t\\,45):d=60'))
  const { lufs, peaks } = await measureSound('song.mp3')
  expect(lufs).toBeCloseTo(-20.3, 0)
  expect(Math.abs(peaks.findIndex((peak) => peak > 0.5) - 45 * 20)).toBeLessThanOrEqual(1)
  expect(Math.max(...decodeAudioData.mock.calls.map(([bytes]) => bytes.byteLength))).toBeLessThan(0.4 * mockFile.length)
  expect(AudioManager.disableSessionManagement).toHaveBeenCalled()
})
