import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { deletePost } from '../../api/posts'
import { useChange } from '../../hooks/useChange'
import { useMyId } from '../../hooks/useMyId'
import { postOutbox } from '../../outbox/posts'
import { messageOf, notify, notifyFailure } from '../../utils/notify'
import Button from '../ui/Button'
import Section from '../ui/Section'
import Sheet from '../ui/Sheet'
import Text from '../ui/Text'
import ToggleRow from '../ui/ToggleRow'

const takeDownLater = (id) => ({
  label: 'Take down remixes',
  onPress: () => deletePost(id, { withRemixes: true }).then(() => notify('Remixes taken down'), notifyFailure)
})

export default function DeletePostSheet ({ post, onClose, onDeleted }) {
  const mayHaveRemixes = useMyId() === post.authorId && post.status === 'published' && post.kind === 'vibe'
  const [withRemixes, setWithRemixes] = useState(false)
  const removal = useChange(() => deletePost(post.id, { withRemixes }).then(() => postOutbox.remove(post.clientId)), {
    onError: null,
    onSuccess () {
      notify('Post deleted', mayHaveRemixes && post.allowRemix && !withRemixes && takeDownLater(post.id))
      onClose()
      onDeleted?.()
    }
  })
  const fate = withRemixes ? 'Every post made from this one is deleted too.' : 'If off, they stay and say “Original removed”.'
  return (
    <Sheet title='Delete this post?' onClose={onClose}>
      <View style={styles.question}>
        <Text tone='muted'>It will be gone for everyone, with its likes and comments.</Text>
        {mayHaveRemixes && (
          <Section><ToggleRow title='Also take down remixes' detail={fate} isOn={withRemixes} onChange={setWithRemixes} /></Section>
        )}
        {removal.error && <Text role='alert' variant='detail' tone='danger'>{messageOf(removal.error)}</Text>}
        <Button kind='danger' title='Delete post' isBusy={removal.isPending} onPress={() => removal.mutate()} />
        <Button kind='neutral' title='Cancel' onPress={onClose} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ question: { gap: 12, paddingHorizontal: 16, paddingBottom: 8 } })
