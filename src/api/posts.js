import { api, pagedQuery, route } from './client'
import { queryClient } from './queryClient'

export const RENDER_POLL_MS = 700

export const feedQuery = { ...pagedQuery(['posts', 'feed'], '/feed'), meta: { offline: 'always' } }

export const postQuery = (id) => ({
  queryKey: ['post', id],
  queryFn: ({ signal }) => api.get(route`/posts/${id}`, { signal }),
  refetchInterval: ({ state }) => state.data?.status === 'processing' && RENDER_POLL_MS
})

export const remixesQuery = (id) => pagedQuery(['posts', 'remixes', id], route`/posts/${id}/remixes`)

export const createPost = (fields, config) => api.post('/posts', fields, config)

export const retryPost = (id, config) => api.post(route`/posts/${id}/retry`, undefined, config)

export const updatePost = (id, changes) => api.patch(route`/posts/${id}`, changes)

export const setPostLiked = (id, isLiked) => api[isLiked ? 'put' : 'delete'](route`/posts/${id}/like`)

function changeCachedLists (change) {
  queryClient.setQueriesData({ queryKey: ['posts'] }, (list) => list?.pages && {
    ...list,
    pages: list.pages.map((page) => ({ ...page, items: change(page.items) }))
  })
}

/** Shows a change to a post everywhere at once, without reading each list again. */
export function changeCachedPost (id, changes) {
  queryClient.setQueryData(['post', id], (post) => post && { ...post, ...changes })
  changeCachedLists((posts) => posts.map((post) => post.id === id ? { ...post, ...changes } : post))
}

export async function deletePost (id, { withRemixes = false } = {}) {
  await api.delete(route`/posts/${id}`, { params: { remixes: withRemixes ? 'delete' : undefined } })
  changeCachedLists((posts) => posts.filter((post) => post.id !== id))
}
