import { grantMediaCookie } from '../../http/authenticate.js'
import { openSession } from '../../sessions.js'

export async function signIn (tx, reply, userId) {
  const session = await openSession(tx, userId)
  grantMediaCookie(reply, session)
  return { userId, token: session.token }
}
