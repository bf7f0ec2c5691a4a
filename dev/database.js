import { userInfo } from 'node:os'
import pg from 'pg'

const serverUrl = () => process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost/postgres`

async function administer (statement, values) {
  const client = new pg.Client({ connectionString: serverUrl() })
  await client.connect()
  return client.query(statement, values).finally(() => client.end())
}

/** Creates a database, unless it exists, on the server at `DATABASE_URL` or the local one. Gives its address. */
export async function ensureDatabase (name) {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name])
  if (!rowCount) await administer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`)
  return Object.assign(new URL(serverUrl()), { pathname: `/${name}` }).href
}

export const dropDatabase = (name) => administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
