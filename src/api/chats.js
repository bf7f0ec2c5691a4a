import { api } from './client'

export const openDirectChat = (userId) => api.post('/conversations', { type: 'direct', memberIds: [userId] })
