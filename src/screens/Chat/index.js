import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { messagesQuery } from '../../api/chats'
import OfflineBanner from '../../components/OfflineBanner'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import { useChat } from '../../hooks/useChat'
import { useMyId } from '../../hooks/useMyId'
import { titleOf } from '../../utils/chatWords'
import Composer from './components/Composer'
import MessageList from './components/MessageList'
import ReachNote from './components/ReachNote'
import { VoicePlayback } from './components/VoicePlayback'

export default function Chat ({ id }) {
  const myId = useMyId()
  const { chat, ...details } = useChat(id)
  const history = useInfiniteQuery(messagesQuery(id))
  if (!chat) return <Screen title='Chat'><QueryFallback query={details} /></Screen>

  const info = <IconButton icon='information-circle-outline' label='Chat info' onPress={() => router.push(`/chat/${id}/info`)} />
  return (
    <Screen title={titleOf(chat, myId)} right={info}>
      <OfflineBanner isFetching={history.isFetching} />
      <KeyboardAvoidingView behavior='padding' style={styles.page}>
        <VoicePlayback>
          <MessageList chat={chat} history={history} myId={myId} />
          <ReachNote chat={chat} myId={myId} />
          {chat.canSend && <Composer conversationId={id} />}
        </VoicePlayback>
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({ page: { flex: 1 } })
