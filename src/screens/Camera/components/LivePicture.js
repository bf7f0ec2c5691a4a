import { FRAME } from '@sotto/core/edit/format'
import { LAYOUTS } from '@sotto/core/edit/layout'
import { StyleSheet, View } from 'react-native'
import PermissionHelp from '../../../components/PermissionHelp'
import BlankState from '../../../components/ui/BlankState'
import Viewfinder from '../../../device/camera/Viewfinder'
import { messageOf } from '../../../utils/notify'
import { duetLayoutOf } from '../recordedClips'
import DuetSource from './DuetSource'

const share = (part, whole) => `${100 * part / whole}%`

const placeOf = ({ x, y, width, height }) => (
  { left: share(x, FRAME.width), top: share(y, FRAME.height), width: share(width, FRAME.width), height: share(height, FRAME.height) }
)

const WHOLE = placeOf({ x: 0, y: 0, ...FRAME })

function Trouble ({ camera: { denied, error, retry } }) {
  const actions = [{ title: 'Try again', onPress: retry }]
  return (
    <View style={styles.trouble}>
      {denied
        ? <PermissionHelp key={denied} subject={denied} onRetry={retry} />
        : <BlankState icon='videocam-off-outline' title='No picture' message={messageOf(error)} actions={actions} />}
    </View>
  )
}

/** The viewfinder, laid out beside a duet's source as the Vibe will be; or why there is no picture. */
export default function LivePicture ({ camera, duetClip, reel, recording, capture: { noteSourceStart } }) {
  if (camera.denied || (camera.error && !recording.isBusy)) return <Trouble camera={camera} />
  const [sourcePlace, ownPlace] = duetClip ? LAYOUTS[duetLayoutOf(duetClip)].areas(FRAME).map(placeOf) : [null, WHOLE]
  return (
    <>
      {duetClip && (
        <View style={[styles.pane, sourcePlace]}>
          <DuetSource reel={reel} clip={duetClip} recording={recording} onStartKnown={noteSourceStart} />
        </View>
      )}
      <View style={[styles.pane, ownPlace]}>{camera.lens && <Viewfinder key={camera.key} {...camera.viewfinder} />}</View>
    </>
  )
}

const styles = StyleSheet.create({
  trouble: { position: 'absolute', inset: 0 },
  pane: { position: 'absolute', overflow: 'hidden' }
})
