import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { TOUCH_TARGET } from '../../consts'
import Icon from '../ui/Icon'
import Text from '../ui/Text'
import Touchable from '../ui/Touchable'

function Credit ({ source: { removed, postId, handle }, isOnMedia }) {
  const { title, icon, tone } = removed
    ? { title: 'Original removed', icon: 'eye-off-outline', tone: 'muted' }
    : { title: `Remix of @${handle}`, icon: 'shuffle', tone: 'accentText' }
  const words = (
    <>
      <Icon name={icon} size={16} tone={isOnMedia ? 'onMedia' : tone} />
      <Text variant='label' tone={isOnMedia ? 'onMedia' : tone} numberOfLines={1} style={styles.title}>{title}</Text>
    </>
  )
  if (removed) return <View style={styles.credit}>{words}</View>
  return <Touchable role='link' label={title} onPress={() => router.push(`/post/${postId}`)} style={styles.credit}>{words}</Touchable>
}

/** Links to the Vibes that a remix was made from. */
export default function Credits ({ sources, isOnMedia }) {
  if (!sources.length) return null
  return (
    <View style={styles.credits}>
      {sources.map((source, index) => <Credit key={index} source={source} isOnMedia={isOnMedia} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  credits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, pointerEvents: 'box-none' },
  credit: { minHeight: TOUCH_TARGET, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 }
})
