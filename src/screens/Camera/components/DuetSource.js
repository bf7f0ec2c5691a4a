import { Image } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import Text from '../../../components/ui/Text'
import DuetPlayer from '../../../device/camera/DuetPlayer'
import { assetUri } from '../../../drafts/assets'
import { RADIUS, themedStyles } from '../../../theme'
import { notifyFailure } from '../../../utils/notify'
import { useElapsed } from '../hooks/useElapsed'
import { DUET_COUNTDOWN_MS } from '../recordedClips'

// A player's clock rests a little short of its video's length.
const END_MS = 40

/** The clip that a duet answers. It plays after the countdown, and its own clock tells `onStartKnown` when it really began. */
export default function DuetSource ({ reel, clip: { assetId, inMs, outMs }, recording, onStartKnown }) {
  const styles = useStyles()
  const player = useRef()
  const [asset] = useState(reel.project.assets[assetId])
  const [uri, setUri] = useState(null)
  const waitMs = DUET_COUNTDOWN_MS - useElapsed(recording.startedAt)

  useEffect(() => { assetUri(reel.id, asset).then(setUri, notifyFailure) }, [reel.id, asset])
  useEffect(() => {
    if (waitMs > 0 || !player.current) return
    const timeMs = player.current.timeMs()
    if (timeMs >= outMs - END_MS) recording.stop()
    else if (timeMs > inMs) onStartKnown(performance.now() - (timeMs - inMs))
  })

  return (
    <>
      {uri && (asset.type === 'image'
        ? <Image source={uri} cachePolicy='none' accessibilityLabel='' style={styles.layer} />
        : <DuetPlayer ref={player} uri={uri} fromMs={inMs} isPlaying={waitMs <= 0} />)}
      {Boolean(recording.startedAt) && waitMs > 0 && (
        <View style={styles.layer}>
          <View style={styles.count}><Text aria-live='assertive' variant='title' tone='onMedia'>{Math.ceil(waitMs / 1000)}</Text></View>
        </View>
      )}
    </>
  )
}

const useStyles = themedStyles((theme) => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  count: { minWidth: 70, padding: 20, alignItems: 'center', borderRadius: RADIUS.round, backgroundColor: theme.mediaScrim }
}))
