import { useState } from 'react'
import { uploadPicked } from '../../../api/media'
import { addRoomMedia } from '../../../api/rooms'
import { pickFromLibrary } from '../../../device/library'
import { useChange } from '../../../hooks/useChange'
import { notifyFailure } from '../../../utils/notify'

/** Adds picked photos and videos to a room, one after another. `progress` runs from 0 to 1. */
export function useMediaUpload (roomId) {
  const [progress, setProgress] = useState(0)

  async function send (picked, onProgress) {
    const isVideo = picked.type === 'video'
    const mediaKey = await uploadPicked(picked, { kind: isVideo ? 'video' : 'image', onProgress })
    await addRoomMedia(roomId, { mediaKey, kind: isVideo ? 'video' : 'photo' })
  }

  const { mutate, isPending } = useChange(async (files) => {
    for (const [index, picked] of files.entries()) {
      const report = (bytes) => setProgress((index + (bytes / picked.fileSize || 0)) / files.length)
      report(0)
      await send(picked, report).catch(notifyFailure)
    }
  })
  const pick = () => pickFromLibrary({ several: true }).then((files) => files.length && mutate(files), notifyFailure)

  return { pick, isPending, progress }
}
