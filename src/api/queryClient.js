import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryCache, QueryClient } from '@tanstack/react-query'
import Constants from 'expo-constants'

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server now hides must leave the device too.
    onError: (error, query) => error.status === 404 && query.setState({ data: undefined })
  }),
  defaultOptions: {
    queries: { gcTime: WEEK_MS, networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' }
  }
})

// Android's AsyncStorage reads at most 2 MB a value, so only the newest queries' first pages are saved.
const SAVED_QUERIES = 40

function firstPageOnly (query) {
  const { pages, pageParams } = query.state.data
  return pages ? { ...query, state: { ...query.state, data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } } } : query
}

function serialize ({ clientState, ...stamp }) {
  const rank = ({ meta, state }) => meta.offline === 'always' ? Date.now() : state.dataUpdatedAt
  const queries = [...clientState.queries].sort((one, other) => rank(other) - rank(one)).slice(0, SAVED_QUERIES)
    .map((query) => firstPageOnly({ ...query, state: { ...query.state, status: 'success', error: null } }))
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } })
}

/** A query is kept for offline use if its `meta.offline` is 'always', or 'recent' for one of many alike. */
export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'lists', serialize }),
  maxAge: WEEK_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery: (query) => Boolean(query.meta?.offline && query.state.data) }
}

export function clearCachedLists () {
  queryClient.clear()
  return persistOptions.persister.removeClient()
}
