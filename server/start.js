import { buildApi } from './http/buildApi.js'
import { startWorker } from './jobs/startWorker.js'
import { attachRealtime } from './realtime/index.js'
import { openServices } from './services.js'
import { SetupError } from './setupError.js'

const DRAIN_MS = 3000

function listen (api, { host, port }) {
  return api.listen({ host, port }).catch((cause) => {
    if (cause.code === 'EADDRINUSE') throw new SetupError(`Port ${port} is in use: stop what is using it, or set PORT to another.`)
    throw cause.syscall ? new SetupError('Set HOST and PORT to an address that this machine may listen on.', { cause }) : cause
  })
}

async function drain (api) {
  // A paused video holds its request open for ever.
  const timer = setTimeout(() => api.server.closeAllConnections(), DRAIN_MS)
  await api.close()
  clearTimeout(timer)
}

/** Runs the server on the `settings`, `log` and `mail` that an entry point hands in. */
export async function start (handedIn, { hasWorker = true } = {}) {
  const services = await openServices(handedIn)
  const api = await buildApi(services)
  await attachRealtime(api, services)
  const url = await listen(api, services.settings)
  const worker = hasWorker ? await startWorker(services) : null

  async function stop () {
    await Promise.all([drain(api), worker?.stop()])
    await services.db.close()
  }
  return { url, api, services, stop }
}
