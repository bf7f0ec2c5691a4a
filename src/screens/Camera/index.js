import { useIsFocused } from 'expo-router'
import Screen from '../../components/Screen'
import { AlwaysDark } from '../../theme'
import Studio from './components/Studio'
import { useKeepOnLeaving } from './hooks/useKeepOnLeaving'
import { useRecording } from './hooks/useRecording'
import { useReel } from './hooks/useReel'

/** As a tab it begins a draft. Given a `draftId` it adds to that one, and given a `duetClipId` it records beside that clip. */
export default function Camera ({ draftId, duetClipId }) {
  const reel = useReel(draftId)
  const recording = useRecording()
  useKeepOnLeaving(recording)

  // The camera is on only in view, or while a recording ends: iOS throws one away if its view goes first.
  const isOn = useIsFocused() || recording.isBusy
  const duetClip = reel.project?.clips.find(({ id }) => id === duetClipId)
  return (
    <AlwaysDark>
      <Screen>{isOn && reel.project && <Studio reel={reel} recording={recording} duetClip={duetClip} />}</Screen>
    </AlwaysDark>
  )
}
