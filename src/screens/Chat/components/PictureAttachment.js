import { clamp } from '@sotto/core/numbers'
import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import MediaImage from '../../../components/MediaImage'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { fileUri } from '../../../device/files'
import { RADIUS, themedStyles } from '../../../theme'
import { formatDuration } from '../../../utils/format'
import UploadControl from './UploadControl'

const WIDTH = 232

const shapeOf = ({ width, height }) => ({ height: Math.round(WIDTH * clamp(height / width || 1, 0.5, 1.25)) })

function UnsentPhoto ({ path }) {
  const { data: uri } = useQuery({ queryKey: ['fileUri', path], queryFn: () => fileUri(path), gcTime: 0 })
  return <Image source={uri} cachePolicy='none' accessibilityLabel='Photo' style={StyleSheet.absoluteFill} />
}

export default function PictureAttachment ({ attachment, entry, onView }) {
  const styles = useStyles()
  const frame = [styles.frame, shapeOf(attachment)]
  const isVideo = attachment.type === 'video'
  if (entry) {
    return (
      <View style={frame}>
        {isVideo ? <Text variant='tag' tone='onMedia' style={styles.tag}>Video</Text> : <UnsentPhoto path={entry.path} />}
        <UploadControl entry={entry} />
      </View>
    )
  }

  const length = isVideo && formatDuration(attachment.durationSec * 1000)
  return (
    <Touchable label={isVideo ? `Play video, ${length}` : 'Open photo'} onPress={() => onView(attachment)} style={frame}>
      <MediaImage mediaKey={attachment.thumbKey} style={StyleSheet.absoluteFill} />
      {isVideo && <View style={styles.play}><Icon name='play' size={24} tone='onMedia' /></View>}
      {isVideo && <Text variant='tag' tone='onMedia' style={styles.tag}>{length}</Text>}
    </Touchable>
  )
}

const useStyles = themedStyles((theme) => {
  const scrim = { borderRadius: RADIUS.round, backgroundColor: theme.mediaScrim }
  return {
    frame: { minWidth: WIDTH, alignItems: 'center', justifyContent: 'center', backgroundColor: theme.border },
    play: { ...scrim, width: 52, height: 52, alignItems: 'center', justifyContent: 'center', paddingLeft: 4 },
    tag: { ...scrim, position: 'absolute', left: 12, bottom: 12, paddingHorizontal: 8, paddingVertical: 2 }
  }
})
