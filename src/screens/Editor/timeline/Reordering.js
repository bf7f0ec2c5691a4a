import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import AssetStill from '../../../components/AssetStill'
import Text from '../../../components/ui/Text'
import { COLUMN_WIDTH } from '../../../consts'
import { themedStyles } from '../../../theme'
import { draftIdAtom, projectAtom } from '../state'
import { CARD_PITCH, cardsAt, heldClipAtom } from './dragClip'
import { CORNER, RULER_HEIGHT, STRIP_HEIGHT } from './sizes'

const SLIDE = { duration: 140 }
const CARDS_IN_VIEW = Math.ceil(COLUMN_WIDTH / CARD_PITCH)

function Card ({ clip, style }) {
  const styles = useStyles()
  const asset = useAtomValue(projectAtom).assets[clip.assetId]
  return (
    <Animated.View style={[styles.card, style]}>
      <AssetStill draftId={useAtomValue(draftIdAtom)} asset={asset} ms={clip.inMs} style={styles.still} />
    </Animated.View>
  )
}

function WaitingCard ({ clip, place }) {
  const placed = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(place * CARD_PITCH, SLIDE) }] }))
  return <Card clip={clip} style={placed} />
}

function Cards ({ held: { id, toIndex } }) {
  const styles = useStyles()
  const { clips } = useAtomValue(projectAtom)
  const scrolled = useAnimatedStyle(() => ({ transform: [{ translateX: cardsAt.get().rowPx }] }))
  const lifted = useAnimatedStyle(() => ({ transform: [{ translateX: cardsAt.get().heldPx }, { scale: 1.15 }] }))
  return (
    <View style={styles.cover}>
      <Animated.View style={scrolled}>
        {clips.filter((clip) => clip.id !== id).map((clip, index) => Math.abs(index - toIndex) <= CARDS_IN_VIEW && (
          <WaitingCard key={clip.id} clip={clip} place={index < toIndex ? index : index + 1} />
        ))}
      </Animated.View>
      {clips.map((clip) => clip.id === id && <Card key={id} clip={clip} style={[styles.held, lifted]} />)}
      <Text role='status' variant='label' tone='muted' style={styles.place}>Place {toIndex + 1} of {clips.length}</Text>
    </View>
  )
}

/** Covers the timeline while a clip is being moved. */
export default function Reordering () {
  const held = useAtomValue(heldClipAtom)
  return held && <Cards held={held} />
}

const useStyles = themedStyles((theme) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: theme.background, pointerEvents: 'none' },
  card: {
    position: 'absolute',
    top: RULER_HEIGHT,
    left: '50%',
    width: STRIP_HEIGHT,
    height: STRIP_HEIGHT,
    marginLeft: -STRIP_HEIGHT / 2,
    overflow: 'hidden',
    borderRadius: CORNER,
    backgroundColor: theme.border
  },
  held: { borderWidth: 2, borderColor: theme.onMedia, boxShadow: theme.shadow },
  still: { flex: 1 },
  place: { marginTop: RULER_HEIGHT + STRIP_HEIGHT + 24, textAlign: 'center' }
}))
