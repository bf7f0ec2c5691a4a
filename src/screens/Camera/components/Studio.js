import { useEffect, useEffectEvent, useRef } from 'react'
import { View } from 'react-native'
import IconButton from '../../../components/ui/IconButton'
import { RADIUS, themedStyles } from '../../../theme'
import { goBack } from '../../../utils/goBack'
import { useCamera } from '../hooks/useCamera'
import { useCapture } from '../hooks/useCapture'
import ClipStrip from './ClipStrip'
import LivePicture from './LivePicture'
import Meter from './Meter'
import ModeSwitch from './ModeSwitch'
import ShutterRow from './ShutterRow'
import SideTools from './SideTools'

/** Changing lens ends a recording, so that clip is kept and another begins once the new lens is ready. */
function useLensChange ({ camera: { device, error, mode, setLens }, recording, capture }) {
  const shouldResume = useRef(false)
  const onOpened = useEffectEvent(() => {
    if (shouldResume.current && device && mode === 'video') capture.record(device)
    shouldResume.current = false
  })
  useEffect(() => { if (device || error) onOpened() }, [device, error])

  return async function changeLens (lens) {
    const wasRecording = Boolean(recording.startedAt)
    await recording.stop()
    shouldResume.current = wasRecording
    setLens(lens)
  }
}

export default function Studio ({ reel, recording, duetClip }) {
  const styles = useStyles()
  const camera = useCamera({ isDuet: Boolean(duetClip) })
  const capture = useCapture({ reel, recording, duetClip })
  const parts = { reel, recording, duetClip, camera, capture }
  const changeLens = useLensChange(parts)
  return (
    <View style={styles.studio}>
      <View style={styles.frame}>
        <LivePicture {...parts} />
        <View style={styles.top}>
          <IconButton isOnMedia icon='close' label='Close' onPress={() => recording.stop().then(goBack)} style={styles.close} />
          {!duetClip && <Meter clips={reel.project.clips} startedAt={recording.startedAt} />}
          <SideTools {...parts} onLens={changeLens} />
        </View>
        <View style={styles.bottom}>
          {!duetClip && !recording.startedAt && <ClipStrip reel={reel} />}
          <ShutterRow {...parts} />
        </View>
      </View>
      <ModeSwitch {...parts} />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  studio: { flex: 1, justifyContent: 'center' },
  frame: {
    flexShrink: 1,
    width: '100%',
    minWidth: '100%',
    aspectRatio: 9 / 16,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: theme.surface
  },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', padding: 12, pointerEvents: 'box-none' },
  close: { marginRight: 8 },
  bottom: { gap: 12, paddingBottom: 20, pointerEvents: 'box-none' }
}))
