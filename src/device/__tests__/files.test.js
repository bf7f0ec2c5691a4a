import { MB } from '@sotto/core/limits'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { Video } from 'react-native-compressor'
import { cacheFile, disk, eraseDisk, File } from '../../../test/phone/standIns/fileSystem'
import { http } from '../../api/client'
import { uploadFile } from '../../api/media'
import { sessionAtom, store } from '../../state'
import { compressVideo } from '../compressVideo'
import {
  copyFile, downloadFile, fileSize, folderSize, keepFile, listFolder, openForWriting, readPart, removeFolder, writeFile
} from '../files'
import { saveToLibrary, shareFile } from '../sharing'

jest.mock('expo-file-system', () => require('../../../test/phone/standIns/fileSystem'))
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }))
jest.mock('../mediaInput', () => ({ openMedia: async () => ({ computeDuration: async () => 400, dispose () {} }) }))

const REMOTE = { uri: 'https://sotto.test/media/key', headers: { Authorization: 'Bearer token' }, name: 'vibe.mp4', mimeType: 'video/mp4' }

const textOf = async (path) => Buffer.from(await readPart(path, 0, await fileSize(path))).toString()

beforeEach(() => {
  eraseDisk()
  store.set(sessionAtom, { userId: 'me' })
})

test('a kept file outlives the cache, and a copy outlives its folder', async () => {
  const uri = cacheFile('picked.mov', 'footage')
  await keepFile('me/draft/clip.mov', { uri })
  new File(uri).delete()
  await copyFile('me/draft/clip.mov', 'me/outbox/clip.mov')
  expect([await listFolder('me/draft'), await listFolder('me'), await folderSize('me')]).toEqual([['me/draft/clip.mov'], [], 14])
  await removeFolder('me/draft')
  expect([await listFolder('me/draft'), await textOf('me/outbox/clip.mov')]).toEqual([[], 'footage'])
})

test('a file is written in pieces, in any order', async () => {
  const writer = openForWriting('me/cut.mp4').getWriter()
  for (const [position, text] of [[0, '....body'], [8, 'tail'], [0, 'head']]) await writer.write({ position, data: Buffer.from(text) })
  await writer.close()
  expect([await textOf('me/cut.mp4'), disk.openHandles]).toEqual(['headbodytail', 0])
})

test('a download that breaks off leaves no file', async () => {
  await expect(downloadFile('me/source.mp4', REMOTE)).rejects.toThrow('broke off')
  expect(await listFolder('me')).toEqual([])
})

test('an upload resumes from the server’s offset, reading one part at a time', async () => {
  const bytes = Buffer.alloc(7 * MB, 'abcdefg')
  const received = [bytes.subarray(0, MB + 1)]
  const offsetAnswer = () => ({ headers: { 'upload-offset': String(Buffer.concat(received).length) } })
  jest.spyOn(http, 'head').mockImplementation(offsetAnswer)
  jest.spyOn(http, 'patch').mockImplementation((url, part) => received.push(part) && offsetAnswer())
  await writeFile('me/clip.mov', bytes)
  await uploadFile({ path: 'me/clip.mov', kind: 'video', key: 'begun' })
  expect(Buffer.concat(received).equals(bytes)).toBe(true)
  expect(disk).toMatchObject({ largestRead: 2 * MB, openHandles: 0 })
})

test('a video over 200 MB is compressed to fit, or refused if the phone can’t', async () => {
  await writeFile('me/lean.mov', 'lean')
  await compressVideo('me/lean.mov', 'me/out.mp4')
  expect(await textOf('me/out.mp4')).toBe('lean')

  disk.files.set('file:///documents/me/huge.mov', { length: 900 * MB })
  Video.compress.mockImplementationOnce(async () => cacheFile('smaller.mp4', 'smaller'))
  await compressVideo('me/huge.mov', 'me/out.mp4')
  expect(Video.compress.mock.lastCall[1].bitrate * 400 / 8).toBeLessThan(200 * MB)
  expect([await textOf('me/out.mp4'), disk.files.has('file:///cache/smaller.mp4')]).toEqual(['smaller', false])

  Video.compress.mockImplementationOnce(async (source) => source)
  await expect(compressVideo('me/huge.mov', 'me/out.mp4')).rejects.toThrow('Videos must be 200 MB or smaller')
  expect(await fileSize('me/huge.mov')).toBe(900 * MB)
})

test('Save downloads nothing if the library is denied, while Share needs no permission', async () => {
  disk.downloads.set(REMOTE.uri, 'the Vibe')
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValueOnce({ granted: true })
  expect([await saveToLibrary(REMOTE), disk.files.size]).toEqual([false, 0])
  expect([await saveToLibrary(REMOTE), disk.files.size]).toEqual([true, 0])
  expect(Asset.create.mock.calls).toEqual([['file:///documents/me/shared/vibe.mp4']])

  await shareFile(REMOTE)
  expect(String(disk.files.get(shareAsync.mock.lastCall[0]))).toBe('the Vibe')
  expect(File.downloadFileAsync.mock.lastCall[2].headers).toEqual(REMOTE.headers)
})
