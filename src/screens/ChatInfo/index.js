import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { removeFromGroup } from '../../api/chats'
import ChatAvatar from '../../components/ChatAvatar'
import FormScroll from '../../components/FormScroll'
import QueryFallback from '../../components/QueryFallback'
import Screen from '../../components/Screen'
import Button from '../../components/ui/Button'
import Text from '../../components/ui/Text'
import { useChat } from '../../hooks/useChat'
import { useConfirmedChange } from '../../hooks/useConfirmedChange'
import { useMyId } from '../../hooks/useMyId'
import { titleOf } from '../../utils/chatWords'
import Members from './components/Members'

function LeaveButton ({ chat, myId }) {
  const handover = chat.adminId === myId && chat.members.length > 1 ? ' Whoever has been here longest becomes the admin.' : ''
  const question = { title: 'Leave this group?', message: `You will no longer see its messages or files.${handover}`, verb: 'Leave' }
  const leave = useConfirmedChange(question, () => removeFromGroup(chat.id, myId), { onSuccess: () => router.dismissTo('/chats') })
  return <Button kind='danger' icon='exit-outline' title='Leave group' onPress={leave} />
}

export default function ChatInfo ({ id }) {
  const { chat, ...query } = useChat(id)
  const myId = useMyId()
  if (!chat) return <Screen title='Chat info'><QueryFallback query={query} /></Screen>
  return (
    <Screen title='Chat info'>
      <FormScroll>
        <View style={styles.identity}>
          <ChatAvatar chat={chat} size={88} />
          <Text variant='title' style={styles.name}>{titleOf(chat, myId)}</Text>
        </View>
        <Members chat={chat} myId={myId} />
        {chat.type === 'group' && <LeaveButton chat={chat} myId={myId} />}
      </FormScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 12, paddingTop: 8 },
  name: { maxWidth: '100%', textAlign: 'center' }
})
