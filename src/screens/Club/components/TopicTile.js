import { LinearGradient } from 'expo-linear-gradient'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import MediaImage from '../../../components/MediaImage'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import Tile from '../../../components/ui/Tile'
import { RADIUS, themedStyles } from '../../../theme'
import { topicLook } from '../../../theme/topics'

export default function TopicTile ({ topic }) {
  const styles = useStyles()
  const { icon, colors } = topicLook(topic.slug)
  return (
    <Tile label={topic.name} onPress={() => router.push(`/topic/${topic.slug}`)} style={styles.tile}>
      <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      {topic.thumbKey && <MediaImage mediaKey={topic.thumbKey} style={styles.newest} />}
      <Icon name={icon} size={28} tone='onMedia' />
      <View>
        <Text variant='heading' tone='onMedia'>{topic.name}</Text>
        {topic.isFollowed && <Text variant='caption' tone='onMedia'>Following</Text>}
      </View>
    </Tile>
  )
}

const useStyles = themedStyles((theme) => ({
  tile: { minHeight: 120, margin: 4, padding: 16, justifyContent: 'space-between', overflow: 'hidden', borderRadius: RADIUS.tile },
  newest: {
    position: 'absolute',
    right: 4,
    bottom: -8,
    width: 64,
    height: 108,
    borderRadius: RADIUS.control,
    boxShadow: theme.shadow,
    transform: [{ rotate: '10deg' }]
  }
}))
