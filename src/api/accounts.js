import { api } from './client'

export const createAccount = (identity) => api.post('/accounts', identity)

export const restoreAccount = (phrase) => api.post('/accounts/restore', { phrase })

export const meQuery = { queryKey: ['me'], queryFn: () => api.get('/me'), meta: { offline: 'always' } }

export const updateMe = (changes) => api.patch('/me', changes)
