import { buildApi } from './http/buildApi.js'
import { startWorker } from './jobs/startWorker.js'
import { openServices } from './services.js'

export async function start (handedIn) {
  const services = await openServices(handedIn)
  const api = await buildApi(services)
  const url = await api.listen({ port: services.settings.port, host: services.settings.host })
  const worker = await startWorker(services)

  async function stop () {
    await Promise.all([api.close(), worker.stop()])
    await services.db.close()
  }
  return { url, api, services, stop }
}
