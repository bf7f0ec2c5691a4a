import NetInfo from '@react-native-community/netinfo'
import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { isReachableAtom, store } from '../state'
import { apiUrl, http } from './client'
import { queryClient } from './queryClient'

const PROBE_EVERY_MS = 3000

// Any answer or failure updates `isReachableAtom`, through the client.
const probe = () => http.get('/health', { timeout: PROBE_EVERY_MS }).catch(() => {})

/** Keeps `isReachableAtom` true to life, and refreshes lists when the server or the user comes back. */
export function watchConnection () {
  // Left alone, NetInfo asks a Google host whether the internet works.
  NetInfo.configure({ reachabilityUrl: `${apiUrl()}/health`, reachabilityShouldRun: () => false })
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) store.set(isReachableAtom, false)
    else if (!store.get(isReachableAtom)) probe()
  })

  let probing
  store.sub(isReachableAtom, () => {
    clearInterval(probing)
    if (store.get(isReachableAtom)) queryClient.invalidateQueries(undefined, { cancelRefetch: false })
    else probing = setInterval(probe, PROBE_EVERY_MS)
  })

  AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'))
}
