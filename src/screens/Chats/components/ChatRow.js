import { isToday } from 'date-fns/isToday'
import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import ChatAvatar from '../../../components/ChatAvatar'
import Badge from '../../../components/ui/Badge'
import Text from '../../../components/ui/Text'
import Touchable from '../../../components/ui/Touchable'
import { useMyId } from '../../../hooks/useMyId'
import { useTypingNote } from '../../../hooks/useTypingNote'
import { messageOutbox } from '../../../outbox/messages'
import { ATTACHMENT_NOUNS, formatClock, formatDay, titleOf } from '../../../utils/chatWords'

const gistOf = ({ text, attachment }) => text?.replace(/\s+/g, ' ') ?? ATTACHMENT_NOUNS[attachment.type]

function lastWordsOf ({ type, lastMessage: message }, myId) {
  if (!message) return 'No messages yet'
  if (message.senderId === myId) return `You: ${gistOf(message)}`
  return type === 'group' ? `${message.sender.displayName}: ${gistOf(message)}` : gistOf(message)
}

function usePreview (chat, myId) {
  const typingNote = useTypingNote(chat)
  const unsent = useAtomValue(messageOutbox.entriesAtom).filter((entry) => entry.conversationId === chat.id)
  const failed = unsent.find((entry) => entry.status === 'failed')
  if (typingNote) return { words: typingNote, tone: 'accentText' }
  if (failed) return { words: `Not sent: ${gistOf(failed)}`, tone: 'danger' }
  if (unsent.length) return { words: `Sending: ${gistOf(unsent.at(-1))}`, tone: 'muted' }
  return { words: lastWordsOf(chat, myId), tone: chat.unreadCount ? 'text' : 'muted' }
}

export default function ChatRow ({ chat }) {
  const { id, activeAt, unreadCount } = chat
  const myId = useMyId()
  const title = titleOf(chat, myId)
  const { words, tone } = usePreview(chat, myId)
  const time = isToday(activeAt) ? formatClock(activeAt) : formatDay(activeAt)
  const label = [title, unreadCount && `${unreadCount} unread`, words, time].filter(Boolean).join(', ')
  return (
    <Touchable label={label} onPress={() => router.push(`/chat/${id}`)} style={styles.row}>
      <ChatAvatar chat={chat} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant='strong' numberOfLines={1} style={styles.words}>{title}</Text>
          <Text variant='caption' tone={unreadCount ? 'accentText' : 'muted'} style={styles.time}>{time}</Text>
        </View>
        <View style={styles.line}>
          <Text variant='detail' tone={tone} numberOfLines={1} style={styles.words}>{words}</Text>
          <Badge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  words: { flexShrink: 1 },
  time: { flexShrink: 0 }
})
