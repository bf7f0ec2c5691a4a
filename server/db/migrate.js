import { runMigrations } from 'graphile-worker'
import { runner } from 'node-pg-migrate'
import path from 'node:path'
import pg from 'pg'

/** Brings a database up to date, or only through a `count` of the migrations that it lacks. */
export async function migrate (databaseUrl, count) {
  const dbClient = new pg.Client({ connectionString: databaseUrl })
  await dbClient.connect()
  try {
    // Servers and workers may start at once. The lock ends with the connection.
    await dbClient.query("select pg_advisory_lock(hashtext('sotto migrations'))")
    await runMigrations({ connectionString: databaseUrl })
    const dir = path.join(import.meta.dirname, '../migrations')
    await runner({ dbClient, dir, migrationsTable: 'migrations', direction: 'up', count, noLock: true, log: () => {} })
  } finally {
    await dbClient.end()
  }
}
