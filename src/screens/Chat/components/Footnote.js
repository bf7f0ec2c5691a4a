import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import Button from '../../../components/ui/Button'
import Icon from '../../../components/ui/Icon'
import Text from '../../../components/ui/Text'
import { messageOutbox, progressAtom } from '../../../outbox/messages'
import { formatClock } from '../../../utils/chatWords'

function Note ({ icon, tone = 'muted', iconTone = tone, children }) {
  return (
    <View style={styles.note}>
      <Text variant='caption' tone={tone} style={styles.words}>{children}</Text>
      {icon && <Icon name={icon} size={14} tone={iconTone} />}
    </View>
  )
}

function Failed ({ entry: { id, failure } }) {
  return (
    <View role='alert' style={styles.failure}>
      <Note icon='alert-circle' tone='danger'>Not sent. {failure}</Note>
      <View style={styles.actions}>
        <Button isCompact kind='neutral' title='Discard' onPress={() => messageOutbox.remove(id)} />
        <Button isCompact kind='tinted' title='Retry' onPress={() => messageOutbox.retry(id)} />
      </View>
    </View>
  )
}

function Sending ({ entry }) {
  const progress = useAtomValue(progressAtom)[entry.id]
  return <Note icon='time-outline'>{progress ? `${progress.step} ${Math.round(progress.share * 100)}%` : 'Sending'}</Note>
}

/** Under a message: when it was sent and, for the member's own, how far it has got. */
export default function Footnote ({ message: { entry, createdAt, readBy }, isMine, isGroup }) {
  if (entry) return entry.status === 'failed' ? <Failed entry={entry} /> : <Sending entry={entry} />
  const time = formatClock(createdAt)
  if (!isMine) return <Note>{time}</Note>
  if (!readBy.length) return <Note icon='checkmark'>{time} · Sent</Note>
  return <Note icon='checkmark-done' iconTone='accentText'>{time} · {isGroup ? `Read by ${readBy.length}` : 'Read'}</Note>
}

const styles = StyleSheet.create({
  note: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 8 },
  words: { flexShrink: 1, textAlign: 'right' },
  failure: { maxWidth: '82%', alignItems: 'flex-end' },
  actions: { flexDirection: 'row', gap: 8, paddingBottom: 8 }
})
