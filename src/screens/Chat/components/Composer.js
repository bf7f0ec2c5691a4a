import { messageTextSchema } from '@sotto/core/chat'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { createTypingTeller } from '../../../api/typing'
import PermissionHelp from '../../../components/PermissionHelp'
import IconButton from '../../../components/ui/IconButton'
import Sheet from '../../../components/ui/Sheet'
import Text from '../../../components/ui/Text'
import { useDiscardQuestion } from '../../../hooks/useDiscardQuestion'
import { useUnsentText } from '../../../hooks/useUnsentText'
import { sendText } from '../../../outbox/messages'
import { themedStyles } from '../../../theme'
import { notifyFailure } from '../../../utils/notify'
import { openAttachMenu } from '../attachMenu'
import { useHoldToRecord } from '../hooks/useHoldToRecord'
import { useVoiceRecording } from '../hooks/useVoiceRecording'
import MessageField from './MessageField'
import RecordingBar from './RecordingBar'
import { useVoicePlayback } from './VoicePlayback'

function useWriting (conversationId) {
  const [text, setText] = useUnsentText(conversationId)
  const field = useRef(null)
  const [tellTyping] = useState(() => createTypingTeller(conversationId))
  const { data: message, error } = messageTextSchema.safeParse(text)

  function change (typed) {
    setText(typed)
    tellTyping(typed)
  }
  function send () {
    if (!message) return
    change('')
    field.current.focus()
    sendText(conversationId, message).catch((failure) => {
      setText(text)
      notifyFailure(failure)
    })
  }
  return { field, text, isEmpty: message === '', error: error?.issues[0].message, change, send }
}

function MainButton ({ writing: { isEmpty, error, send }, voice, hold }) {
  const styles = useStyles()
  const lit = { icon: 'arrow-up', tone: 'onAccent', style: styles.lit }
  if (!isEmpty) return <IconButton key='send' {...lit} label='Send' disabled={Boolean(error)} onPress={send} />
  if (voice.isOpen && !hold.grip) return <IconButton {...lit} label='Send voice message' {...hold.handlers} />
  const look = hold.grip ? { ...lit, icon: 'mic' } : { icon: 'mic-outline', tone: 'accentText', style: styles.resting }
  return <IconButton {...look} label='Record a voice message' {...hold.handlers} />
}

export default function Composer ({ conversationId }) {
  const styles = useStyles()
  const writing = useWriting(conversationId)
  const voice = useVoiceRecording(conversationId)
  const { needsHelp, closeHelp, begin } = voice
  const hold = useHoldToRecord(voice)
  useDiscardQuestion(voice.isOpen)
  const { setHushed } = useVoicePlayback()
  useEffect(() => {
    setHushed(voice.isOpen)
    return () => setHushed(false)
  }, [setHushed, voice.isOpen])

  return (
    <View style={styles.composer}>
      {writing.error && <Text role='alert' variant='detail' tone='danger' style={styles.error}>{writing.error}</Text>}
      <View style={styles.controls}>
        {voice.isOpen
          ? <RecordingBar voice={voice} grip={hold.grip} />
          : (
            <>
              <IconButton icon='add' size={28} tone='muted' label='Attach' onPress={() => openAttachMenu(conversationId)} />
              <MessageField writing={writing} />
            </>
            )}
        <MainButton writing={writing} voice={voice} hold={hold} />
      </View>
      {needsHelp && <Sheet title='Voice message' onClose={closeHelp}><PermissionHelp subject='microphone' onRetry={begin} /></Sheet>}
    </View>
  )
}

const useStyles = themedStyles((theme) => ({
  composer: { gap: 4, padding: 8, paddingLeft: 4, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.border },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  error: { textAlign: 'center' },
  resting: { marginLeft: 4, backgroundColor: theme.accentTint },
  lit: { marginLeft: 4, backgroundColor: theme.accent }
}))
