import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { notifyFailure } from '../../../utils/notify'
import { leaveFor } from '../commands'
import ChoiceTiles from '../components/ChoiceTiles'
import { draftIdAtom } from '../state'
import { addFromLibrary, addVibe } from './adding'
import VibePicker from './VibePicker'

/** The places that footage comes from: for the timeline, or for the other half of the clip `duetId`. */
export default function SourceTiles ({ duetId, extraChoice }) {
  const cameraAddress = `/record/${useAtomValue(draftIdAtom)}${duetId ? `?duet=${duetId}` : ''}`
  const [isPicking, setPicking] = useState(false)

  function pick (post) {
    setPicking(false)
    addVibe(post, duetId)
  }

  const choices = [
    { label: 'Library', icon: 'images', onPress: () => addFromLibrary(duetId).catch(notifyFailure) },
    { label: 'Vibes', icon: 'shuffle', onPress: () => setPicking(true) },
    { label: 'Camera', icon: 'videocam', onPress: () => leaveFor(cameraAddress) },
    extraChoice
  ]
  return (
    <>
      <ChoiceTiles choices={choices} />
      {isPicking && <VibePicker onPick={pick} onClose={() => setPicking(false)} />}
    </>
  )
}
