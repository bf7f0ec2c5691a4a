import { router } from 'expo-router'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Rail, RailButton } from '../../../components/Rail'
import Button from '../../../components/ui/Button'
import { useTheme } from '../../../theme'
import { goBack } from '../../../utils/goBack'
import Shutter from './Shutter'

function Onward ({ reel, duetClip }) {
  if (duetClip ? !duetClip.partner : !reel.project.clips.length) return null
  return reel.isTab
    ? <Button isCompact title='Next' onPress={() => router.push(`/editor/${reel.id}`)} />
    : <Button isCompact title='Done' onPress={goBack} />
}

export default function ShutterRow ({ camera: { device, mode }, recording, capture, reel, duetClip }) {
  const theme = useTheme()
  const isIdle = !recording.isBusy && !capture.isBusy
  const isSaving = !isIdle && !recording.startedAt
  const shoot = mode === 'photo' ? capture.photograph : capture.record
  const library = (
    <Rail style={styles.library}><RailButton icon='images-outline' title='Library' onPress={() => capture.pick(mode)} /></Rail>
  )
  return (
    <View style={styles.row}>
      <View style={styles.side}>{isIdle && !duetClip && library}</View>
      <Shutter mode={mode} recording={recording} disabled={isIdle ? !device : isSaving} onShoot={() => shoot(device)} />
      <View style={styles.side}>
        {isIdle && <Onward reel={reel} duetClip={duetClip} />}
        {isSaving && <ActivityIndicator aria-label='Saving' color={theme.onMedia} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  library: { width: 64 }
})
