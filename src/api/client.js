import { Refusal } from '@sotto/core/limits'
import axios from 'axios'
import { isReachableAtom, servicesAtom, sessionAtom, store } from '../state'

const GATEWAY_STATUSES = [502, 503, 504]

export class ApiFailure extends Refusal {
  constructor (response) {
    const isOffline = !response || GATEWAY_STATUSES.includes(response.status)
    super(isOffline ? 'Sotto can’t be reached. Check your connection.' : response.data?.message ?? 'That didn’t work. Try again.')
    this.isOffline = isOffline
    this.status = response?.status
  }
}

export const apiUrl = () => store.get(servicesAtom).apiUrl

export function authHeaders (session = store.get(sessionAtom)) {
  return session ? { Authorization: `Bearer ${session.token}` } : {}
}

/** The axios instance. Pass `session` in a call's config to bind it to a member, whoever is signed in by then. */
export const http = axios.create({ timeout: 20_000, withCredentials: true })

http.interceptors.request.use((config) => {
  config.headers.set(authHeaders(config.session))
  return Object.assign(config, { baseURL: apiUrl() })
})

http.interceptors.response.use((response) => {
  store.set(isReachableAtom, true)
  return response
}, (error) => {
  if (axios.isCancel(error)) throw error
  const failure = new ApiFailure(error.response)
  store.set(isReachableAtom, !failure.isOffline)
  // A late 401 for an old token must not end the session that replaced it.
  if (failure.status === 401 && error.config.headers.Authorization === authHeaders().Authorization) store.set(sessionAtom, null)
  throw failure
})

const bodyOf = (method) => async (...args) => (await http[method](...args)).data

/** Calls that resolve to the answer's body. */
export const api = { get: bodyOf('get'), post: bodyOf('post'), put: bodyOf('put'), patch: bodyOf('patch'), delete: bodyOf('delete') }

/** A template tag for addresses, so that a value from a link or a field stays one path segment. */
export const route = (strings, ...values) => String.raw(strings, ...values.map(encodeURIComponent))

/** Options for `useInfiniteQuery` over one of the server's lists. */
export const pagedQuery = (queryKey, url, params) => ({
  queryKey,
  queryFn: ({ pageParam, signal }) => api.get(url, { params: { ...params, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next
})
