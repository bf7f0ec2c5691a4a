import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { View } from 'react-native'
import Button from '../../../components/ui/Button'
import Icon from '../../../components/ui/Icon'
import IconButton from '../../../components/ui/IconButton'
import IconDisc from '../../../components/ui/IconDisc'
import ProgressBar from '../../../components/ui/ProgressBar'
import Text from '../../../components/ui/Text'
import { discardPost, postOutbox, postProgressAtom, reopenPost } from '../../../outbox/posts'
import { isReachableAtom } from '../../../state'
import { RADIUS, themedStyles } from '../../../theme'
import { askToConfirm } from '../../../utils/dialogs'
import { notifyFailure } from '../../../utils/notify'

const STAGES = {
  preparing: { title: 'Preparing', icon: 'cut-outline' },
  uploading: { title: 'Uploading', icon: 'cloud-upload-outline' },
  processing: { title: 'Processing', icon: 'color-wand-outline' }
}

const DISCARD_QUESTION = { title: 'Discard this post?', message: 'It won’t be posted. Its draft stays.', verb: 'Discard post' }

const discard = async (id) => await askToConfirm(DISCARD_QUESTION) && discardPost(id).catch(notifyFailure)

const edit = (entry) => reopenPost(entry).then(() => router.push(`/editor/${entry.draftId}`), notifyFailure)

const nameOf = ({ details, project }) => details.caption || (project.kind === 'vibe' ? 'Your Vibe' : 'Your photo')

function stageOf (entry) {
  if (entry.postId) return 'processing'
  return entry.edit ? 'uploading' : 'preparing'
}

function Sending ({ entry }) {
  const styles = useStyles()
  const isReachable = useAtomValue(isReachableAtom)
  const progress = useAtomValue(postProgressAtom)[entry.id]
  const done = progress?.stage === stageOf(entry) ? progress.done : 0
  const { title, icon } = STAGES[stageOf(entry)]
  return (
    <View style={styles.row}>
      <IconDisc icon={icon} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text aria-live='polite' variant='label'>{title}</Text>
          <Text variant='tag' tone='muted'>{Math.round(done * 100)}%</Text>
        </View>
        <ProgressBar label={title} value={done} />
        <Text variant='caption' tone='muted' numberOfLines={1}>{isReachable ? nameOf(entry) : 'Carries on when you’re back online'}</Text>
      </View>
      {!entry.isUploaded && <IconButton icon='close' size={20} tone='muted' label='Discard' onPress={() => discard(entry.id)} />}
    </View>
  )
}

function Failed ({ entry }) {
  const styles = useStyles()
  return (
    <>
      <View role='alert' style={styles.row}>
        <Icon name='alert-circle' size={28} tone='danger' />
        <View style={styles.wide}>
          <Text variant='label' numberOfLines={1}>Not posted: {nameOf(entry)}</Text>
          <Text variant='detail' tone='muted'>{entry.failure}</Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button isCompact title='Retry' onPress={() => postOutbox.retry(entry.id).catch(notifyFailure)} style={styles.wide} />
        <Button isCompact kind='neutral' title='Edit' onPress={() => edit(entry)} style={styles.wide} />
        <Button isCompact kind='danger' title='Discard' onPress={() => discard(entry.id)} style={styles.wide} />
      </View>
    </>
  )
}

export default function OutboxCard ({ entry }) {
  const styles = useStyles()
  return (
    <View role='group' aria-label='Post on its way' style={styles.card}>
      {entry.status === 'failed' ? <Failed entry={entry} /> : <Sending entry={entry} />}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  card: {
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.raised,
    boxShadow: theme.shadow
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', gap: 8 },
  wide: { flexGrow: 1, flexShrink: 1 }
}))
