import { Refusal } from '@sotto/core/limits'
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import { useIsFocused } from 'expo-router'
import { createContext, use, useEffect, useState } from 'react'
import { mediaSource } from '../../../api/media'
import { enterPlaybackMode } from '../../../device/audioSession'
import { notifyFailure } from '../../../utils/notify'

const PlaybackContext = createContext(null)

/** `{ key, isPlaying, positionSec, toggle(key), isHushed, setHushed }`, where `key` names the voice message in the player. */
export const useVoicePlayback = () => use(PlaybackContext)

/** One player for a conversation, so voice messages never talk over each other and play on when scrolled out of view. */
export function VoicePlayback ({ children }) {
  const player = useAudioPlayer(null, { updateInterval: 100 })
  const { playing, currentTime } = useAudioPlayerStatus(player)
  const [key, setKey] = useState(null)
  const [isHushed, setHushed] = useState(false)
  const mustPause = !useIsFocused() || isHushed

  useEffect(() => { if (mustPause && playing) player.pause() }, [mustPause, playing, player])
  useEffect(() => {
    const watch = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (didJustFinish || error) setKey(null)
      if (error) notifyFailure(new Refusal('That voice message couldn’t be played. Try again.'))
    })
    return () => watch.remove()
  }, [player])

  function toggle (wanted) {
    player.pause()
    if (wanted === key && playing) return
    if (wanted !== key) player.replace(mediaSource(wanted))
    setKey(wanted)
    enterPlaybackMode().then(() => player.play()).catch(notifyFailure)
  }

  return (
    <PlaybackContext value={{ key, isPlaying: playing, positionSec: currentTime, toggle, isHushed, setHushed }}>{children}</PlaybackContext>
  )
}
