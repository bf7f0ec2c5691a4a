import { File } from 'expo-file-system'
import { Video } from 'react-native-compressor'
import { fileUri, keepFile } from './files'

/** Re-encodes a kept video on the phone's hardware. Gives false if the library left it as it was. */
export async function encodeVideo (fromPath, toPath, { longSide, bitrate, signal, onProgress }) {
  const source = await fileUri(fromPath)
  const getCancellationId = (id) => signal?.addEventListener('abort', () => Video.cancelCompression(id))
  const uri = await Video.compress(source, { compressionMethod: 'manual', maxSize: longSide, bitrate, getCancellationId }, onProgress)
  const result = new File(uri)
  if (result.name === new File(source).name) return false
  await keepFile(toPath, { uri }).finally(() => result.delete())
  return true
}
