import { useState } from 'react'
import { pickFromLibrary } from '../../../device/library'
import { useChange } from '../../../hooks/useChange'
import { notifyFailure } from '../../../utils/notify'
import { sendToRoom } from '../sendToRoom'

/** Adds picked photos and videos to a room, one after another. `progress` runs from 0 to 1. */
export function useMediaUpload (roomId) {
  const [progress, setProgress] = useState(0)
  const { mutate, isPending } = useChange(async (files) => {
    for (const [index, picked] of files.entries()) {
      const report = (share) => setProgress((index + share) / files.length)
      report(0)
      await sendToRoom(roomId, picked, report).catch(notifyFailure)
    }
  })
  const pick = () => pickFromLibrary({ several: true }).then((files) => files.length && mutate(files), notifyFailure)

  return { pick, isPending, progress }
}
