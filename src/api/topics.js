import { api, pagedQuery, route } from './client'

export const topicsQuery = { queryKey: ['topics'], queryFn: async () => (await api.get('/topics')).items, meta: { offline: 'always' } }

export const topicPostsQuery = (slug) => pagedQuery(['posts', 'topic', slug], route`/topics/${slug}/posts`)

export const setTopicFollowed = (slug, isFollowed) => api[isFollowed ? 'put' : 'delete'](route`/topics/${slug}/follow`)
