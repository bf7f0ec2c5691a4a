import rateLimit from '@fastify/rate-limit'
import { tooFast } from '../errors.js'

// A school or a festival can share one address.
const SIGN_INS_PER_ADDRESS = { max: 600, timeWindow: '1 hour' }
const WRITES_PER_MEMBER = { max: 6000, timeWindow: '1 minute', keyGenerator: (request) => request.session.userId }

/** Limits sign-ups and restores by address, and every other write by member. Counts live in memory only. */
export async function limitRates (api) {
  await api.register(rateLimit, { global: false })
  const [countSignIn, countWrite] = [SIGN_INS_PER_ADDRESS, WRITES_PER_MEMBER].map((limit) => api.createRateLimit(limit))

  api.addHook('onRequest', async (request, reply) => {
    if (['GET', 'HEAD', 'OPTIONS'].includes(request.method)) return
    const { isExceeded, ttlInSeconds } = await (request.session ? countWrite : countSignIn)(request)
    if (!isExceeded) return
    reply.header('Retry-After', ttlInSeconds)
    throw tooFast(`That was too many requests. Try again in ${Math.ceil(ttlInSeconds / 60)} min.`)
  })
}
