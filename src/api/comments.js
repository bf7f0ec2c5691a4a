import { api, pagedQuery, route } from './client'

export const commentsQuery = (targetType, targetId) => pagedQuery(['comments', targetId], '/comments', { targetType, targetId })

export const createComment = (comment) => api.post('/comments', comment)

export const deleteComment = (id) => api.delete(route`/comments/${id}`)
