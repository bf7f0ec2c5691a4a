import { api, pagedQuery, route } from './client'

export const profileQuery = (handle) => ({ queryKey: ['profile', handle], queryFn: () => api.get(route`/users/${handle}`) })

export const profilePostsQuery = (handle) => pagedQuery(['posts', 'profile', handle], route`/users/${handle}/posts`)

export const friendsQuery = (search = '') => pagedQuery(['friends', search], '/friends', { search })

/** `requests` is 'received' or 'sent'. */
export const friendRequestsQuery = (requests) => pagedQuery(['friendships', requests], '/friendships', { requests })

export const askFriendship = (addresseeId) => api.post('/friendships', { addresseeId })

export const answerFriendship = (id, status) => api.patch(route`/friendships/${id}`, { status })

export const endFriendship = (id) => api.delete(route`/friendships/${id}`)

export const blockedQuery = pagedQuery(['blocks'], '/blocks')

export const setBlocked = (userId, isBlocked) => api[isBlocked ? 'put' : 'delete'](route`/blocks/${userId}`)

export const circlesQuery = { ...pagedQuery(['circles'], '/circles'), meta: { offline: 'always' } }

export const saveCircle = ({ id, ...fields }) => id ? api.patch(route`/circles/${id}`, fields) : api.post('/circles', fields)

export const deleteCircle = (id) => api.delete(route`/circles/${id}`)
