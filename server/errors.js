/** An answer for the client: its message is fit to show a user. */
export class ApiError extends Error {
  constructor (status, code, message) {
    super(message)
    this.status = status
    this.code = code
  }
}

export const invalid = (message) => new ApiError(400, 'invalid', message)
export const noSession = () => new ApiError(401, 'no_session', 'Sign in again to continue')
export const refused = (message) => new ApiError(403, 'refused', message)
export const notFound = (message = 'This isn’t available') => new ApiError(404, 'not_found', message)
export const conflict = (message) => new ApiError(409, 'conflict', message)
export const tooLarge = (message) => new ApiError(413, 'too_large', message)
export const tooFast = (message) => new ApiError(429, 'too_fast', message)
export const storageFull = () => new ApiError(507, 'no_space', 'Sotto’s storage is full at the moment. Try again later.')

/** Hidden and missing things give the same answer. */
export function found (thing, message) {
  if (!thing) throw notFound(message)
  return thing
}

export function validated (schema, input) {
  const result = schema.safeParse(input, {
    error: ({ path }) => `The request’s ${path?.join('.') || 'body'} is missing or not valid`
  })
  if (!result.success) throw invalid(result.error.issues[0].message)
  return result.data
}
