import { api, pagedQuery, route } from './client'

export const chatsQuery = { ...pagedQuery(['chats', 'overview', 'list'], '/conversations'), meta: { offline: 'always' } }

export const unreadQuery = {
  queryKey: ['chats', 'overview', 'unread'],
  queryFn: () => api.get('/conversations/unread'),
  meta: { offline: 'always' }
}

export const chatQuery = (id) => ({
  queryKey: ['chats', id, 'details'],
  queryFn: () => api.get(route`/conversations/${id}`),
  meta: { offline: 'recent' }
})

export const messagesQuery = (id) => ({
  ...pagedQuery(['chats', id, 'messages'], route`/conversations/${id}/messages`),
  meta: { offline: 'recent' }
})

export const openDirectChat = (userId) => api.post('/conversations', { type: 'direct', memberIds: [userId] })

export const createGroup = ({ name, memberIds }) => api.post('/conversations', { type: 'group', name, memberIds })

export const addToGroup = (id, userId) => api.put(route`/conversations/${id}/members/${userId}`)

export const removeFromGroup = (id, userId) => api.delete(route`/conversations/${id}/members/${userId}`)
