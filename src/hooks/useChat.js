import { useQuery } from '@tanstack/react-query'
import { chatQuery, chatsQuery } from '../api/chats'
import { queryClient } from '../api/queryClient'

const listedChat = (id) => queryClient.getQueryData(chatsQuery.queryKey)?.pages.flatMap((page) => page.items).find((chat) => chat.id === id)

/** A chat's query, plus the `chat`: the list's copy stands in until the server answers, so it opens at once and offline. */
export function useChat (id) {
  const { data, error, refetch } = useQuery(chatQuery(id))
  return { chat: error?.status === 404 ? undefined : data ?? listedChat(id), error, refetch }
}
