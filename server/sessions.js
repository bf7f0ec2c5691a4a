import { createHash, randomBytes } from 'node:crypto'
import sql from 'sql-template-tag'
import { noSession } from './errors.js'

// Tokens and phrases hold 128 random bits or more, so a slow hash would add nothing.
export const hashSecret = (secret) => createHash('sha256').update(secret).digest()

export async function openSession (db, userId) {
  const token = randomBytes(32).toString('base64url')
  const { id } = await db.row(sql`insert into sessions (user_id, token_hash) values (${userId}, ${hashSecret(token)}) returning id`)
  return { id, token }
}

/** The live session `{ id, userId }` behind a token, or a 401. */
export async function requireSession (db, token) {
  const session = typeof token === 'string' &&
    await db.row(sql`select id, user_id from sessions where token_hash = ${hashSecret(token)}`)
  if (!session) throw noSession()
  return session
}
