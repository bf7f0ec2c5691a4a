import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { themedStyles } from '../../theme'

const REDRAW_MS = 100

/** How far a Vibe has played, along its bottom edge. */
export default function PlayedLine ({ player, durationSec }) {
  const styles = useStyles()
  const [played, setPlayed] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setPlayed(player.currentTime / durationSec), REDRAW_MS)
    return () => clearInterval(timer)
  }, [player, durationSec])
  return <View style={[styles.line, { transform: [{ scaleX: played }] }]} />
}

const useStyles = themedStyles((theme) => ({
  line: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left', backgroundColor: theme.accent }
}))
