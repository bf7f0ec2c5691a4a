import { memo } from 'react'
import { View } from 'react-native'
import Avatar from '../../../components/Avatar'
import Text from '../../../components/ui/Text'
import { RADIUS, themedStyles } from '../../../theme'
import { ATTACHMENT_NOUNS, formatDay } from '../../../utils/chatWords'
import DocumentAttachment from './DocumentAttachment'
import Footnote from './Footnote'
import PictureAttachment from './PictureAttachment'
import VoiceAttachment from './VoiceAttachment'

const AVATAR_SIZE = 28
const JOINED_RADIUS = 6

const ATTACHMENTS = { image: PictureAttachment, video: PictureAttachment, file: DocumentAttachment, voice: VoiceAttachment }

function Attachment ({ message: { attachment, entry }, tone, onView }) {
  const styles = useStyles()
  if (!entry && !attachment.key) return <Text tone='muted' style={styles.text}>{ATTACHMENT_NOUNS[attachment.type]} removed</Text>
  const Shown = ATTACHMENTS[attachment.type]
  return <Shown attachment={attachment} entry={entry} tone={tone} onView={onView} />
}

function Bubble ({ message, isMine, startsRun, endsRun, onView }) {
  const styles = useStyles()
  const [side, tone] = isMine ? ['Right', 'onAccent'] : ['Left', 'text']
  const corners = {
    [`borderTop${side}Radius`]: startsRun ? RADIUS.tile : JOINED_RADIUS,
    [`borderBottom${side}Radius`]: endsRun ? RADIUS.tile : JOINED_RADIUS
  }
  return (
    <View style={[styles.bubble, isMine && styles.myBubble, corners]}>
      {message.attachment && <Attachment message={message} tone={tone} onView={onView} />}
      {message.text && <Text selectable tone={tone} style={styles.text}>{message.text}</Text>}
    </View>
  )
}

function SignedBubble (bubble) {
  const { message: { sender }, startsRun, endsRun } = bubble
  const styles = useStyles()
  return (
    <>
      {startsRun && <Text variant='tag' tone='muted' numberOfLines={1} style={styles.sender}>{sender.displayName}</Text>}
      <View style={styles.line}>
        {endsRun && <View style={styles.avatar}><Avatar user={sender} size={AVATAR_SIZE} /></View>}
        <Bubble {...bubble} />
      </View>
    </>
  )
}

export default memo(function MessageRow ({ startsDay, hasFootnote, isGroup, ...bubble }) {
  const { message, isMine } = bubble
  const styles = useStyles()
  const isSigned = isGroup && !isMine
  const label = `From ${isMine ? 'you' : message.sender.displayName}`
  return (
    <View>
      {startsDay && <Text variant='tag' tone='muted' style={styles.day}>{formatDay(message.createdAt)}</Text>}
      <View role='article' aria-label={label} style={[styles.message, isMine && styles.mine, isSigned && styles.signed]}>
        {isSigned ? <SignedBubble {...bubble} /> : <Bubble {...bubble} />}
        {hasFootnote && <Footnote message={message} isMine={isMine} isGroup={isGroup} />}
      </View>
    </View>
  )
})

const useStyles = themedStyles((theme) => ({
  day: { paddingVertical: 12, textAlign: 'center' },
  message: { alignItems: 'flex-start', paddingHorizontal: 12, paddingTop: 2 },
  mine: { alignItems: 'flex-end' },
  signed: { paddingLeft: AVATAR_SIZE + 20 },
  sender: { maxWidth: '82%', paddingHorizontal: 12, paddingBottom: 4 },
  line: { alignSelf: 'stretch', alignItems: 'flex-start' },
  avatar: { position: 'absolute', bottom: 0, left: -AVATAR_SIZE - 8 },
  bubble: { maxWidth: '82%', overflow: 'hidden', borderRadius: RADIUS.tile, backgroundColor: theme.surface },
  myBubble: { backgroundColor: theme.accent },
  text: { paddingHorizontal: 12, paddingVertical: 8 }
}))
