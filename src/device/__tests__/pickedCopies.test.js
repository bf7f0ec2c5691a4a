import { cacheFile, Directory, disk, Paths } from '../../../test/phone/standIns/fileSystem'
import { erasePickedCopies } from '../pickedCopies'

jest.mock('expo-file-system', () => require('../../../test/phone/standIns/fileSystem'))

test('picked files and recordings leave the cache, and the app’s own fonts stay', async () => {
  for (const folder of ['ImagePicker', 'DocumentPicker', 'ExpoAudio']) {
    new Directory(Paths.cache, folder).create()
    cacheFile(`${folder}/private`, 'footage')
  }
  const font = cacheFile('ExponentAsset-1.ttf', 'font')
  await erasePickedCopies()
  expect([...disk.files.keys()]).toEqual([font])
})
