import { removeClip } from '@sotto/core/edit/operations/clips'
import { clipLengthMs } from '@sotto/core/edit/timeline'
import { Image } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { stillUri } from '../../../drafts/assets'
import { RADIUS, themedStyles } from '../../../theme'
import { askToConfirm } from '../../../utils/dialogs'
import { formatDuration } from '../../../utils/format'
import { notifyFailure } from '../../../utils/notify'

function ClipTile ({ reel, clip, number }) {
  const styles = useStyles()
  const [asset] = useState(reel.project.assets[clip.assetId])
  const [still, setStill] = useState(null)
  useEffect(() => { stillUri(reel.id, asset, clip.inMs).then(setStill, () => setStill(null)) }, [reel.id, asset, clip.inMs])

  async function remove () {
    const question = { title: `Delete clip ${number}?`, message: 'It will be taken out of this Vibe.', verb: 'Delete clip' }
    if (await askToConfirm(question)) await reel.change((project) => removeClip(project, clip.id)).catch(notifyFailure)
  }

  return (
    <Touchable label={`Delete clip ${number}`} onPress={remove} style={styles.tile}>
      {still && <Image source={still} cachePolicy='none' accessibilityLabel='' style={styles.still} />}
      <View style={styles.cross}><Icon name='close' size={14} tone='onMedia' /></View>
      <Text variant='tag' tone='onMedia' maxFontSizeMultiplier={1.2} style={styles.length}>{formatDuration(clipLengthMs(clip))}</Text>
    </Touchable>
  )
}

export default function ClipStrip ({ reel }) {
  const styles = useStyles()
  const strip = useRef()
  const showNewest = () => strip.current.scrollToEnd()
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={showNewest}
      contentContainerStyle={styles.tiles}
    >
      {reel.project.clips.map((clip, index) => <ClipTile key={clip.id} reel={reel} clip={clip} number={index + 1} />)}
    </ScrollView>
  )
}

const useStyles = themedStyles((theme) => ({
  tiles: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 12 },
  tile: {
    width: 52,
    height: 76,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: theme.onMedia,
    backgroundColor: theme.surface
  },
  still: { position: 'absolute', inset: 0 },
  cross: { alignSelf: 'flex-end', margin: 2, padding: 2, borderRadius: RADIUS.round, backgroundColor: theme.mediaScrim },
  length: { textAlign: 'center', backgroundColor: theme.mediaScrim }
}))
