import { uploadPicked } from '../../api/media'
import { addRoomMedia } from '../../api/rooms'
import { compressVideo } from '../../device/compressVideo'
import { fileSize } from '../../device/files'

const uploadPhoto = (picked, report) => uploadPicked(picked, { kind: 'image', onProgress: (sent) => report(sent / picked.fileSize || 0) })

// Compressing fills the first half of the bar, and sending the second.
function uploadVideo (picked, report) {
  let size
  async function prepare (path, folder) {
    const smaller = `${folder}/compressed.mp4`
    await compressVideo(path, smaller, { onProgress: (share) => report(share / 2) })
    size = await fileSize(smaller)
    return smaller
  }
  return uploadPicked(picked, { kind: 'video', prepare, onProgress: (sent) => report((1 + sent / (size || 1)) / 2) })
}

/** Adds a picked photo or video to a room. `report` gets the progress, from 0 to 1. */
export async function sendToRoom (roomId, picked, report) {
  const [kind, upload] = picked.type === 'video' ? ['video', uploadVideo] : ['photo', uploadPhoto]
  await addRoomMedia(roomId, { kind, mediaKey: await upload(picked, report) })
}
