import cookie from '@fastify/cookie'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import Fastify from 'fastify'
import { notFound } from '../errors.js'
import { loadModules } from '../loadModules.js'
import { TUS_HEADERS } from '../media/uploads.js'
import { answerError } from './answerError.js'
import { authenticate, cookieSecretOf } from './authenticate.js'
import { limitRates } from './rateLimits.js'
import { SECURITY_HEADERS } from './securityHeaders.js'
import { serveWebApp } from './webApp.js'

// Clients name a content type even when they send no body. Upload parts stay unread, for the tus server.
function readBodies (api) {
  const parseJson = api.getDefaultJsonParser('error', 'error')
  api.addContentTypeParser('application/json', { parseAs: 'string' },
    (request, text, done) => text ? parseJson(request, text, done) : done(null))
  api.addContentTypeParser('*', (request, payload, done) => done(null))
}

export async function buildApi (services) {
  const { tls, trustProxy, encryptionKey, appOrigins } = services.settings
  const api = Fastify({ https: tls, trustProxy, exposeHeadRoutes: false, frameworkErrors: answerError })
  api.decorate('services', services)
  api.decorate('routeTable', [])
  api.addHook('onRoute', ({ method, url }) => api.routeTable.push({ method, url }))
  api.decorateRequest('session', null)
  api.setErrorHandler(answerError)
  api.setNotFoundHandler(() => { throw notFound() })

  await api.register(helmet, SECURITY_HEADERS)
  await api.register(cookie, { secret: cookieSecretOf(encryptionKey) })
  await api.register(cors, {
    origin: appOrigins,
    credentials: true,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [...TUS_HEADERS, 'Content-Range'],
    maxAge: 3600
  })

  // A phone's HTTP cache would keep lists and messages on disk after Sign out. Media and the web app set their own.
  api.addHook('onRequest', async (request, reply) => { reply.header('Cache-Control', 'no-store') })
  api.addHook('onRequest', authenticate)
  await limitRates(api)
  readBodies(api)
  // A body can take minutes to arrive, and its session may end meanwhile.
  api.addHook('preHandler', async (request) => { if (request.body) await authenticate(request) })

  for (const [, route] of await loadModules(new URL('../controllers/', import.meta.url))) api.route(route)
  await serveWebApp(api)
  return api
}
