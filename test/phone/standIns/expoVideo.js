import { useEffect, useState } from 'react'
import { View } from 'react-native'

const players = new Set()

/** The players that have been made and not yet released. */
export const livePlayers = () => [...players]

function createVideoPlayer (source) {
  const player = {
    source,
    playing: false,
    play () { player.playing = true },
    pause () { player.playing = false },
    addListener: () => ({ remove () {} }),
    release () { players.delete(player) }
  }
  players.add(player)
  return player
}

export function useVideoPlayer (source, setUp) {
  const [player] = useState(() => {
    const made = createVideoPlayer(source)
    setUp?.(made)
    return made
  })
  useEffect(() => player.release, [player])
  return player
}

export const VideoView = View
