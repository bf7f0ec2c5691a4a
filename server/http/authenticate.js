import { hkdfSync } from 'node:crypto'
import sql from 'sql-template-tag'
import { requireSession } from '../sessions.js'

// A browser can't put a header on <video>. This cookie names the session, and opens media and nothing else.
const MEDIA_COOKIE = 'sotto_media'
const COOKIE_OPTIONS = { path: '/media', httpOnly: true, sameSite: 'strict', secure: 'auto' }
const LONGEST_COOKIE_SECONDS = 400 * 24 * 60 * 60

export const cookieSecretOf = (encryptionKey) => Buffer.from(hkdfSync('sha256', encryptionKey, '', MEDIA_COOKIE, 32))

export const grantMediaCookie = (reply, session) =>
  reply.setCookie(MEDIA_COOKIE, session.id, { ...COOKIE_OPTIONS, signed: true, maxAge: LONGEST_COOKIE_SECONDS })

export const clearMediaCookie = (reply) => reply.clearCookie(MEDIA_COOKIE, COOKIE_OPTIONS)

function sessionOfCookie (db, request) {
  const { valid, value } = request.unsignCookie(request.cookies[MEDIA_COOKIE] ?? '')
  return valid && db.row(sql`select id, user_id from sessions where id = ${value}`)
}

export async function authenticate (request) {
  const { isPublic, acceptsMediaCookie } = request.routeOptions.config
  if (isPublic) return
  const { db } = request.server.services
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
  const byCookie = acceptsMediaCookie && !token && await sessionOfCookie(db, request)
  request.session = byCookie || await requireSession(db, token)
}
