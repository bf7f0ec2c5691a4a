import { useQuery } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { useId, useRef } from 'react'
import { ScrollView, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { feelTick } from '../../../device/haptics'
import { loadPictureKit } from '../../../device/picture/load'
import { stillUri } from '../../../drafts/assets'
import { store } from '../../../state'
import { RADIUS, themedStyles } from '../../../theme'
import { draftIdAtom, projectAtom } from '../state'

const TILE = { width: 76, height: 116, gap: 4 }

async function drawTiles (names, variantOf) {
  const variants = names.map((name) => variantOf(store.get(projectAtom), name))
  const { drawThumbnails } = await loadPictureKit()
  return drawThumbnails(variants, ({ asset, ms }) => stillUri(store.get(draftIdAtom), asset, ms))
}

function LookTile ({ label, picture, isNone, isSelected, onPress }) {
  const styles = useStyles()
  return (
    <Touchable role='radio' label={label} aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.ring, isSelected && styles.selected]}>
        <View style={styles.well}>
          {picture && <Image source={picture} accessibilityLabel='' cachePolicy='none' style={styles.picture} />}
          {isNone && <View style={styles.none}><Icon name='ban-outline' size={18} tone='onMedia' /></View>}
        </View>
      </View>
      <Text variant={isSelected ? 'tag' : 'caption'} tone={isSelected ? 'accentText' : 'text'} numberOfLines={1}>{label}</Text>
    </Touchable>
  )
}

/**
 * None and every look of a catalogue, each shown on the member's own footage. `variantOf(project, name)` gives the
 * `{ project, frameNumber }` that a tile shows.
 */
export default function LookTiles ({ label, catalogue, value, variantOf, onChoose }) {
  const styles = useStyles()
  const strip = useRef(null)
  const names = [null, ...Object.keys(catalogue)]
  const pictures = useQuery({ queryKey: ['lookTiles', useId()], queryFn: () => drawTiles(names, variantOf), staleTime: 'static', gcTime: 0 })
  const showChosen = () => strip.current?.scrollTo({ x: (names.indexOf(value) - 2) * (TILE.width + TILE.gap), animated: false })
  function choose (name) {
    feelTick()
    onChoose(name)
  }
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} onContentSizeChange={showChosen} style={styles.strip}>
      <View role='radiogroup' aria-label={label} aria-busy={pictures.isPending} style={styles.tiles}>
        {names.map((name, index) => (
          <LookTile
            key={name}
            label={catalogue[name]?.label ?? 'None'}
            picture={pictures.data?.[index]}
            isNone={!name}
            isSelected={name === value}
            onPress={() => choose(name)}
          />
        ))}
      </View>
    </ScrollView>
  )
}

const useStyles = themedStyles((theme) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { flexDirection: 'row', gap: TILE.gap, paddingHorizontal: 12 },
  tile: { width: TILE.width, alignItems: 'center', gap: 4 },
  ring: { width: TILE.width, height: TILE.height, padding: 2, borderWidth: 2, borderRadius: RADIUS.card, borderColor: theme.clear },
  selected: { borderColor: theme.accent },
  well: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: theme.border },
  picture: { position: 'absolute', inset: 0 },
  none: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: theme.mediaScrim }
}))
