import { StatusBar } from 'expo-status-bar'
import { Modal, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { themedStyles } from '../theme'
import MediaImage from './MediaImage'
import IconButton from './ui/IconButton'
import VideoPlayer from './VideoPlayer'

/** One stored photo or video over everything else; mount it to open it. */
export default function MediaViewer ({ mediaKey, kind, onClose }) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const label = kind === 'video' ? 'Video' : 'Photo'
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType='fade' aria-label={label} onRequestClose={onClose}>
      <StatusBar style='light' />
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <IconButton isOnMedia icon='close' label='Close' onPress={onClose} style={styles.close} />
        <View style={styles.stage}>
          {kind === 'video'
            ? <VideoPlayer isActive hasControls mediaKey={mediaKey} />
            : <MediaImage mediaKey={mediaKey} label={label} contentFit='contain' style={styles.stage} />}
        </View>
      </View>
    </Modal>
  )
}

const useStyles = themedStyles((theme) => ({
  viewer: { flex: 1, backgroundColor: theme.media },
  close: { margin: 4 },
  stage: { flex: 1 }
}))
