import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import pg from 'pg'
import { explainDatabaseError } from '../server/db/explainError.js'

// Like psql, prefer the local socket: a stock PostgreSQL asks no password there.
function localServerUrl () {
  const { PGUSER = userInfo().username, PGPORT = 5432, PGHOST } = process.env
  const host = PGHOST ?? ['/var/run/postgresql', '/tmp'].find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? 'localhost'
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/postgres`
}

const serverUrl = () => process.env.DATABASE_URL || localServerUrl()

async function administer (statement, values) {
  const client = new pg.Client({ connectionString: serverUrl() })
  return client.connect().then(() => client.query(statement, values)).catch(explainDatabaseError).finally(() => client.end())
}

/** Creates a database, unless it exists, on the server at `DATABASE_URL` or the local one. Gives its address. */
export async function ensureDatabase (name) {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name])
  if (!rowCount) await administer(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`)
  return Object.assign(new URL(serverUrl()), { pathname: `/${name}` }).href
}

export const dropDatabase = (name) => administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`)
