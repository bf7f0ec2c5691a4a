import { atom } from 'jotai'
import { servicesAtom, store } from '../state'
import { ApiFailure } from './client'

/*
 * The entry point hands in `connectRealtime({ url, token, onLive(isLive), onEvent(event, payload) })`. It keeps a
 * connection up until `close()`, and its `ask(event, payload)` resolves to the acknowledgement or rejects when cut off.
 */

const STATUSES = { invalid: 400, no_session: 401, refused: 403, not_found: 404, conflict: 409, too_large: 413, too_fast: 429 }

export const isLiveAtom = atom(false)

let connection

/** Connects as a session. `listeners` has the server's events by name, and `onLive`. Gives a function that disconnects. */
export function openRealtime ({ token }, listeners) {
  const { apiUrl, connectRealtime } = store.get(servicesAtom)
  connection = connectRealtime({
    url: apiUrl,
    token,
    onEvent: (event, payload) => listeners[event]?.(payload),
    onLive (isLive) {
      store.set(isLiveAtom, isLive)
      listeners.onLive(isLive)
    }
  })
  return connection.close
}

/** Sends an event and gives its acknowledgement. It fails as an HTTP call would: offline, or with the server's reason. */
export async function ask (event, payload) {
  const answer = store.get(isLiveAtom) && await connection.ask(event, payload).catch(() => null)
  if (!answer) throw new ApiFailure()
  if (answer.error) throw new ApiFailure({ status: STATUSES[answer.error.code] ?? 500, data: answer.error })
  return answer
}

/** Sends an event that may be lost without harm. */
export const tell = (event, payload) => ask(event, payload).catch(() => {})
