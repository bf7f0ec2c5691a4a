import { api, pagedQuery } from './client'

export const createAccount = (identity) => api.post('/accounts', identity)

export const restoreAccount = (phrase) => api.post('/accounts/restore', { phrase })

export const meQuery = { queryKey: ['me'], queryFn: () => api.get('/me'), meta: { offline: 'always' } }

export const updateMe = (changes) => api.patch('/me', changes)

export const closeSession = () => api.delete('/session')

export const deleteAccount = ({ withRemixes }) => api.delete(withRemixes ? '/me?remixes=delete' : '/me')

/** The member's deleted posts that live on in remixes. */
export const deletedOriginalsQuery = pagedQuery(['deletedOriginals'], '/me/deleted-originals')
