import * as z from 'zod'
import { found, validated } from '../errors.js'

/** Path parameters that are all ids. */
export const idParams = (...names) => z.object(Object.fromEntries(names.map((name) => [name, z.guid().toLowerCase()])))

/**
 * A Fastify route from one operation. `run` gets the services, the member's `userId` and the validated
 * input. Returning nothing answers 204. A malformed path names nothing, so it is a 404.
 */
export function operation ({ route, status = 200, config, params, query, body, run }) {
  const [method, url] = route.split(' ')
  async function handler (request, reply) {
    const result = await run({
      ...request.server.services,
      userId: request.session?.userId,
      params: params && found(params.safeParse({ ...request.params }).data),
      query: query && validated(query, { ...request.query }),
      body: body && validated(body, request.body),
      request,
      reply: reply.code(status)
    })
    return result === undefined ? reply.code(204).send() : result
  }
  return { method, url, config, handler, exposeHeadRoute: config?.isPublic }
}
