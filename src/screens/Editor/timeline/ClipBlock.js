import { partsOf } from '@sotto/core/edit/sources'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import { themedStyles } from '../../../theme'
import { select } from '../state'
import { formatSeconds } from '../times'
import { onTap } from './drag'
import Filmstrip from './Filmstrip'
import { Sticky } from './Scrolling'
import { boxOf, CLIPPED, CORNER } from './sizes'

const NARROWEST_TAGGED_PX = 48

const creditsOf = (sources) => sources.filter((asset) => asset.origin === 'post').map((asset) => ({ icon: 'shuffle', text: asset.name }))

const traitsOf = (clip, sources) => [
  clip.speed !== 1 && { text: `${clip.speed}×` },
  clip.muted && { icon: 'volume-mute', spoken: 'muted' },
  clip.partner && { icon: 'people', spoken: 'duet' },
  sources.some((asset) => !asset.canPreview) && { icon: 'eye-off', text: 'No preview here' }
].filter(Boolean)

function Tags ({ tags }) {
  const styles = useStyles()
  return (
    <View style={styles.tags}>
      {tags.map(({ icon, text }, index) => (
        <View key={index} style={styles.tag}>
          {icon && <Icon name={icon} size={12} tone='onMedia' />}
          {text && <Text variant='tag' tone='onMedia' numberOfLines={1} maxFontSizeMultiplier={1} style={styles.words}>{text}</Text>}
        </View>
      ))}
    </View>
  )
}

export default memo(function ClipBlock ({ clip, index, startMs, endMs, assets, view, isSelected }) {
  const styles = useStyles()
  const box = boxOf({ startMs, endMs }, view.scale)
  const sources = partsOf(clip).map((part) => assets[part.assetId])
  const [length, traits, credits] = [{ text: formatSeconds(endMs - startMs) }, traitsOf(clip, sources), creditsOf(sources)]
  const facts = [...sources.map((asset) => asset.name), ...[length, ...traits].map((tag) => tag.spoken ?? tag.text)]
  const stretch = {
    msPerPx: clip.speed / view.scale,
    fromPx: Math.max(0, view.fromPx - box.left),
    toPx: Math.min(box.width, view.toPx - box.left)
  }
  return (
    <Pressable
      role='button'
      aria-label={`Clip ${index + 1}: ${facts.join(', ')}`}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onTap(() => select(isSelected ? null : { list: 'clips', id: clip.id }))}
      style={[styles.clip, box]}
    >
      <View style={styles.film}>
        {partsOf(clip).map((part, half) => <Filmstrip key={half + part.assetId} asset={sources[half]} inMs={part.inMs} {...stretch} />)}
        {box.width >= NARROWEST_TAGGED_PX && (isSelected || traits.length + credits.length > 0) && (
          <Sticky box={box} style={styles.labels}>
            <Tags tags={isSelected ? [length, ...traits] : traits} />
            <Tags tags={credits} />
          </Sticky>
        )}
      </View>
    </Pressable>
  )
})

const useStyles = themedStyles((theme) => ({
  clip: { position: 'absolute', top: 0, bottom: 0 },
  film: {
    flex: 1,
    minWidth: 1,
    marginHorizontal: 1,
    ...CLIPPED,
    borderRadius: CORNER,
    backgroundColor: theme.border,
    pointerEvents: 'none'
  },
  labels: { position: 'absolute', inset: 3, justifyContent: 'space-between' },
  tags: { flexDirection: 'row', gap: 2 },
  tag: {
    flexShrink: 1,
    minWidth: 20,
    height: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: theme.mediaScrim
  },
  words: { flexShrink: 1 }
}))
