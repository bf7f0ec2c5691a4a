import { messagesQuery } from './chats'
import { queryClient } from './queryClient'

/* Keeps cached chats in step with live events. A fetch under way may have read the server before the event happened. */

const fetchesUnderWay = (queryKey) =>
  Promise.allSettled(queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' }).map((query) => query.promise))

/** Reads all chat queries again, or those under `scope`. A burst of calls costs one read. */
export async function refreshChats (...scope) {
  const queryKey = ['chats', ...scope]
  await fetchesUnderWay(queryKey)
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
}

function changePages (conversationId, change) {
  const { queryKey } = messagesQuery(conversationId)
  const apply = () => queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: change(data.pages) })
  if (queryClient.isFetching({ queryKey })) fetchesUnderWay(queryKey).then(apply)
  apply()
}

export const cacheMessage = (message) => changePages(message.conversationId, (pages) => {
  if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return pages
  const [newest, ...older] = pages
  return [{ ...newest, items: [message, ...newest.items].sort((one, other) => other.position - one.position) }, ...older]
})

export function cacheReceipt ({ conversationId, userId, fromPosition, position }) {
  const isNews = (message) =>
    message.position >= fromPosition && message.position <= position && message.senderId !== userId && !message.readBy.includes(userId)
  const mark = (message) => isNews(message) ? { ...message, readBy: [...message.readBy, userId] } : message
  changePages(conversationId, (pages) => pages.map((page) => ({ ...page, items: page.items.map(mark) })))
}
