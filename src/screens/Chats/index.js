import { useInfiniteQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { chatsQuery } from '../../api/chats'
import OfflineBanner from '../../components/OfflineBanner'
import PagedList from '../../components/PagedList'
import Screen from '../../components/Screen'
import IconButton from '../../components/ui/IconButton'
import { messageOutbox } from '../../outbox/messages'
import ChatRow from './components/ChatRow'

const startChat = () => router.push('/chat/new')

const EMPTY = {
  icon: 'chatbubbles-outline',
  title: 'No chats yet',
  message: 'Write to a friend, or bring several together in a group.',
  actions: [{ title: 'Start a chat', onPress: startChat }]
}

// Opening a direct chat and writing nothing should not show up for the other person.
function useBegunChats () {
  const unsent = useAtomValue(messageOutbox.entriesAtom)
  const hasBegun = (chat) => chat.type === 'group' || chat.lastMessage || unsent.some((entry) => entry.conversationId === chat.id)
  const select = ({ pages }) => ({ pages: pages.map(({ items }) => ({ items: items.filter(hasBegun) })) })
  return useInfiniteQuery({ ...chatsQuery, select })
}

export default function Chats () {
  const chats = useBegunChats()
  return (
    <Screen isTab title='Chats' right={<IconButton icon='create-outline' label='New chat' onPress={startChat} />}>
      <OfflineBanner isFetching={chats.isFetching} />
      <PagedList query={chats} empty={EMPTY} renderItem={({ item }) => <ChatRow chat={item} />} />
    </Screen>
  )
}
