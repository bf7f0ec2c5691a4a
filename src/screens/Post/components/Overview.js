import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { topicsQuery } from '../../../api/topics'
import Byline from '../../../components/post/Byline'
import Credits from '../../../components/post/Credits'
import Button from '../../../components/ui/Button'
import Chip from '../../../components/ui/Chip'
import Text from '../../../components/ui/Text'
import { beginRemix, beginWithSound } from '../../../drafts/begin'
import { canRemix, useRemix } from '../../../hooks/useRemix'
import { topicLook } from '../../../theme/topics'
import Reactions from './Reactions'

function RemixButtons ({ post }) {
  return (
    <View style={styles.buttons}>
      <Button icon='shuffle' title='Remix' {...useRemix(post, beginRemix)} style={styles.wide} />
      <Button kind='tinted' icon='musical-notes' title='Use this sound' {...useRemix(post, beginWithSound)} style={styles.wide} />
    </View>
  )
}

function Places ({ post: { topicIds, roomId, roomName } }) {
  const topics = useQuery({ ...topicsQuery, enabled: topicIds.length > 0 }).data?.filter(({ id }) => topicIds.includes(id)) ?? []
  const places = [
    ...roomName ? [{ title: roomName, icon: 'people-circle', path: `/room/${roomId}` }] : [],
    ...topics.map(({ name, slug }) => ({ title: name, icon: topicLook(slug).icon, path: `/topic/${slug}` }))
  ]
  return (
    <View style={styles.places}>
      {places.map(({ path, ...look }) => (
        <Chip key={path} role='link' aria-checked={undefined} {...look} onPress={() => router.push(path)} />
      ))}
    </View>
  )
}

export default function Overview ({ post, onComments }) {
  return (
    <View style={styles.overview}>
      <Byline post={post} />
      {canRemix(post) && <RemixButtons post={post} />}
      <View>
        {post.caption !== '' && <Text selectable style={styles.caption}>{post.caption}</Text>}
        <Credits sources={post.sources} />
        <Places post={post} />
        <Reactions post={post} onComments={onComments} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: 12, paddingHorizontal: 16, paddingTop: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  wide: { flexGrow: 1 },
  caption: { paddingBottom: 4 },
  places: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 }
})
