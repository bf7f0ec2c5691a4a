import AsyncStorage from '@react-native-async-storage/async-storage'
import { File } from 'expo-file-system'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { execFileSync } from 'node:child_process'
import { cacheFile, disk, eraseDisk } from '../../../test/phone/standIns/fileSystem'
import { servicesAtom, sessionAtom, store } from '../../state'
import { assetUri, importAsset, stillUri, sweepFiles } from '../assets'
import { deleteDraft, draftPath, listDrafts, readDraft, saveDraft } from '../store'

jest.mock('expo-file-system', () => require('../../../test/phone/standIns/fileSystem'))
jest.mock('expo-image-manipulator', () => require('../../../test/phone/standIns/stills'))
jest.mock('expo-video-thumbnails', () => require('../../../test/phone/standIns/stills'))

const film = (options) => execFileSync('ffmpeg', `-v error -f lavfi -i color=red:s=64x48:r=10:d=1.5 ${options} -`.split(' '))
const MOVIE = film('-vf setsar=2 -movflags empty_moov -f mov')

const pick = (name, bytes) => importAsset('one', { uri: cacheFile(name, bytes), fileName: name })
const kept = () => [...disk.files.keys()].filter((uri) => uri.includes('/drafts/'))

beforeEach(async () => {
  eraseDisk()
  await AsyncStorage.clear()
  store.set(servicesAtom, { apiUrl: 'https://sotto.test' })
  store.set(sessionAtom, { userId: 'ana', token: 'secret' })
})

test('a picked file is kept under a relative path with its extension, and its stills leave nothing in the cache', async () => {
  const asset = await pick('IMG_1.MOV', MOVIE)
  expect(asset).toMatchObject({ type: 'video', durationMs: 1500, width: 128, height: 48, hasAudio: false, canPreview: true })
  expect(asset.file).toBe(`ana/drafts/one/media/${asset.id}.mov`)
  expect(await stillUri('one', asset, 33.3)).toMatch(/^data:image\/jpeg/)
  expect([...disk.files.keys()]).toEqual(['file:///cache/IMG_1.MOV', await assetUri('one', asset)])
  expect(disk.openHandles).toBe(0)
})

test('a file is judged by its bytes, and a refused one is not kept', async () => {
  await expect(pick('notes.mp4', 'Not a video')).rejects.toThrow('isn’t a video, photo or sound')
  await expect(pick('empty.mp4', '')).rejects.toThrow('isn’t a video, photo or sound')
  expect(kept()).toEqual([])
  expect(await pick('photo.mp4', film('-frames:v 1 -f mjpeg'))).toMatchObject({ type: 'image', width: 64, height: 48 })
  getThumbnailAsync.mockRejectedValueOnce(new Error('No decoder'))
  expect(await pick('odd.mov', MOVIE)).toMatchObject({ durationMs: 1500, canPreview: false })
})

test('a source is downloaded once, and a sweep spares a new file until an edit has used it', async () => {
  const source = { id: 'post', origin: 'post', mediaKey: 'key' }
  disk.downloads.set('https://sotto.test/media/key', MOVIE)
  const [uri] = await Promise.all([assetUri('one', source), assetUri('one', source)])
  await assetUri('one', source)
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(1)
  for (const [needed, left] of [[[], [uri]], [[source], [uri]], [[], []]]) {
    await sweepFiles('one', () => needed)
    expect(kept()).toEqual(left)
  }
})

test('saves land in order and keep each other’s fields, for their own member alone', async () => {
  const saves = [saveDraft('one', { project: 1 }), saveDraft('one', { details: 'Hi' }), saveDraft('one', { project: 2 })]
  expect(await readDraft('one')).toMatchObject({ version: 1, id: 'one', project: 2, details: 'Hi' })
  await Promise.all([...saves, saveDraft('two', {}), deleteDraft('two')])
  expect(await listDrafts()).toMatchObject([{ id: 'one' }])
  store.set(sessionAtom, { userId: 'ben' })
  expect(await listDrafts()).toEqual([])
})

test('a draft in a newer format is neither opened nor overwritten', async () => {
  await AsyncStorage.setItem(draftPath('one'), '{"version":2}')
  await expect(readDraft('one')).rejects.toThrow('Update the app')
  await expect(saveDraft('one', { project: 1 })).rejects.toThrow('Update the app')
})
