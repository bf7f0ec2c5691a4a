import { api } from './client'

export const musicQuery = { queryKey: ['music'], queryFn: async () => (await api.get('/music')).items, staleTime: 600_000 }
