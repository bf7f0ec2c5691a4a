import { api, pagedQuery, route } from './client'

// The server converts a video before it answers.
const CLEANING_TIMEOUT_MS = 600_000

/** `filter` is `{ search }` for public rooms, or `{ only: 'invited' }` to narrow the member's own. */
export const roomsQuery = (filter = {}) => pagedQuery(['rooms', filter], '/rooms', filter)

export const postableRoomsQuery = { ...roomsQuery({ only: 'postable' }), meta: { offline: 'always' } }

export const roomQuery = (id) => ({ queryKey: ['room', id], queryFn: () => api.get(route`/rooms/${id}`) })

export const roomGridQuery = (id) => pagedQuery(['room', id, 'grid'], route`/rooms/${id}/grid`)

export const roomMembersQuery = (id, status) => pagedQuery(['room', id, 'members', status], route`/rooms/${id}/members`, { status })

export const createRoom = (fields) => api.post('/rooms', fields)

export const updateRoom = (id, changes) => api.patch(route`/rooms/${id}`, changes)

export const deleteRoom = (id) => api.delete(route`/rooms/${id}`)

export const joinRoom = (id) => api.post(route`/rooms/${id}/join`)

export const leaveRoom = (id) => api.post(route`/rooms/${id}/leave`)

export const setRoomFollowed = (id, isFollowed) => api[isFollowed ? 'put' : 'delete'](route`/rooms/${id}/follow`)

export const inviteToRoom = (id, handle) => api.post(route`/rooms/${id}/invites`, { handle })

export const updateRoomMember = ({ roomId, userId }, changes) => api.patch(route`/rooms/${roomId}/members/${userId}`, changes)

export const addRoomMedia = (id, upload) => api.post(route`/rooms/${id}/media`, upload, { timeout: CLEANING_TIMEOUT_MS })

export const deleteRoomMedia = ({ roomId, id }) => api.delete(route`/rooms/${roomId}/media/${id}`)
