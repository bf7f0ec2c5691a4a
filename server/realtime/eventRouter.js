import pLimit from 'p-limit'
import { tooFast, validated } from '../errors.js'
import { asApiError } from '../http/answerError.js'
import { loadModules } from '../loadModules.js'

const EVENTS_PER_WINDOW = 6000
const WINDOW_MS = 60_000

function createAllowance () {
  const spent = new Map()
  return (userId) => {
    if (!spent.has(userId)) setTimeout(() => spent.delete(userId), WINDOW_MS).unref()
    spent.set(userId, (spent.get(userId) ?? 0) + 1)
    if (spent.get(userId) > EVENTS_PER_WINDOW) throw tooFast('You’re sending too fast. Wait a minute.')
  }
}

/**
 * Gives a function that answers a socket's events with the modules in `events/`. Like an operation, each one's
 * `run` gets the services, the member and a validated `body`. What it returns or throws is the acknowledgement.
 */
export async function createEventRouter (services) {
  const handlers = await loadModules(new URL('events/', import.meta.url))
  const spend = createAllowance()

  function answerFailure (err) {
    const { status, code, message } = asApiError(err)
    if (status >= 500) services.log.error({ err }, 'chat event failed')
    return { error: { code, message } }
  }

  function route (socket, { event, body, run }) {
    const { id: sessionId, userId } = socket.data.session
    const inTurn = pLimit(1)
    async function answer (input) {
      spend(userId)
      return inTurn(run, { ...services, sessionId, userId, body: validated(body, input) })
    }
    socket.on(event, async (...args) => {
      const result = await answer(args[0]).catch(answerFailure)
      if (typeof args.at(-1) === 'function') args.at(-1)(result ?? {})
    })
  }

  return (socket) => handlers.forEach(([, handler]) => route(socket, handler))
}
