import { ApiError, invalid, storageFull, tooLarge } from '../errors.js'

export function asApiError (error) {
  if (error instanceof ApiError) return error
  if (error.code === 'ENOSPC') return storageFull()
  if (error.statusCode === 413) return tooLarge('That request is too large')
  if (error.statusCode < 500) return invalid('That request could not be read')
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.')
}

export function answerError (error, request, reply) {
  const { status, code, message } = asApiError(error)
  if (status >= 500) request.server.services.log.error({ err: error, route: request.routeOptions.url }, 'request failed')
  return reply.code(status).type('application/json').send({ code, message })
}
