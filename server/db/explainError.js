import { SetupError } from '../setupError.js'

const UNREACHABLE = 'PostgreSQL is not answering: start it, or set DATABASE_URL to its address.'
const REFUSED = 'PostgreSQL refused the login: set DATABASE_URL to postgres://user:password@host/database, with a role that exists.'

const ADVICE = {
  28000: REFUSED,
  '28P01': REFUSED,
  '3D000': 'The database in DATABASE_URL does not exist: create it with createdb.',
  42501: 'The PostgreSQL role lacks a right: give it CREATEDB, or set DATABASE_URL to a database that it owns.',
  '57P03': UNREACHABLE
}

/** Rethrows a failure to connect as a sentence that says what to do. */
export function explainDatabaseError (cause) {
  const isNetworkError = cause.syscall || cause instanceof AggregateError
  const advice = isNetworkError ? UNREACHABLE : ADVICE[cause.code] ?? (/password|SASL/.test(cause.message) && REFUSED)
  throw advice ? new SetupError(advice, { cause }) : cause
}
