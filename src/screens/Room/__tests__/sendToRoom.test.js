import { UPLOAD_LIMITS } from '@sotto/core/limits'
import { Video } from 'react-native-compressor'
import { cacheFile, disk } from '../../../../test/phone/standIns/fileSystem'
import { http } from '../../../api/client'
import { sessionAtom, store } from '../../../state'
import { sendToRoom } from '../sendToRoom'

jest.mock('expo-file-system', () => require('../../../../test/phone/standIns/fileSystem'))
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }))
jest.mock('../../../device/mediaInput', () => ({ openMedia: async () => ({ computeDuration: async () => 60, dispose () {} }) }))

test('a video over the limit is compressed in the member’s folder, sent, and leaves no copy', async () => {
  store.set(sessionAtom, { userId: 'ana', token: 'ana' })
  jest.spyOn(http, 'post').mockResolvedValue({ data: { key: 'stored' } })
  jest.spyOn(http, 'patch').mockImplementation(async (url, bytes) => ({ headers: { 'upload-offset': bytes.length } }))
  Video.compress.mockImplementation(async (uri, options, onProgress) => {
    onProgress(0.5)
    return cacheFile('encoded.mp4', 'smaller')
  })
  const uri = cacheFile('picked', Buffer.alloc(UPLOAD_LIMITS.video.max + 1))
  const report = jest.fn()
  await sendToRoom('room', { type: 'video', uri, fileName: 'Trip.mov' }, report)

  expect(Video.compress.mock.calls[0][0]).toMatch(/^file:\/\/\/documents\/ana\/.+\.mov$/)
  expect(Buffer.from(http.patch.mock.calls[0][1]).toString()).toBe('smaller')
  expect(http.post).toHaveBeenLastCalledWith('/rooms/room/media', { kind: 'video', mediaKey: 'stored' }, expect.anything())
  expect(report.mock.calls.flat()).toEqual([0.25, 0.5, 1])
  expect([...disk.files.keys()]).toEqual([uri])
})
