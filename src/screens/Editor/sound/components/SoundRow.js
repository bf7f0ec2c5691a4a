import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import MediaImage from '../../../../components/MediaImage'
import Button from '../../../../components/ui/Button'
import Icon from '../../../../components/ui/Icon'
import Text from '../../../../components/ui/Text'
import Touchable from '../../../../components/ui/Touchable'
import { assetPath } from '../../../../drafts/assets'
import { store } from '../../../../state'
import { RADIUS, themedStyles } from '../../../../theme'
import { notifyFailure } from '../../../../utils/notify'
import { clock, draftIdAtom, projectAtom } from '../../state'
import { useIsPlaying } from '../hooks/useIsPlaying'
import { playFrom } from '../playSpan'
import { auditionAtom } from '../state'

/** Plays the Vibe with this sound as its music, once it is on the device, so that its first beat is heard. */
async function audition (asset) {
  clock.pause()
  store.set(auditionAtom, asset)
  await assetPath(store.get(draftIdAtom), asset)
  if (store.get(auditionAtom) === asset) playFrom(store.get(projectAtom).music?.startMs ?? 0)
}

export default function SoundRow ({ asset, detail, thumbKey, onUse }) {
  const styles = useStyles()
  const isTried = useAtomValue(auditionAtom)?.id === asset.id
  const isHeard = useIsPlaying() && isTried
  const toggle = () => isHeard ? clock.pause() : audition(asset).catch(notifyFailure)
  return (
    <View style={[styles.row, isTried && styles.tried]}>
      <Touchable label={`${isHeard ? 'Stop' : 'Listen to'} ${asset.name}`} style={styles.body} onPress={toggle}>
        <View style={styles.cover}>
          {thumbKey && <MediaImage mediaKey={thumbKey} style={styles.picture} />}
          <Icon name={isHeard ? 'pause' : 'play'} size={18} tone={thumbKey ? 'onMedia' : 'accent'} />
        </View>
        <View style={styles.words}>
          <Text variant='label' numberOfLines={1}>{asset.name}</Text>
          <Text variant='caption' tone='muted' numberOfLines={1}>{detail}</Text>
        </View>
      </Touchable>
      <Button isCompact kind={isTried ? 'primary' : 'plain'} title='Use' label={`Use ${asset.name}`} onPress={() => onUse(asset)} />
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 16, paddingRight: 8 },
  tried: { backgroundColor: theme.surface },
  body: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  cover: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: theme.accentTint
  },
  picture: { position: 'absolute', inset: 0, opacity: 0.6 },
  words: { flex: 1 }
}))
