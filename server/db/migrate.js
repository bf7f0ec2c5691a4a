import { runMigrations } from 'graphile-worker'
import { runner } from 'node-pg-migrate'
import path from 'node:path'

export async function migrate (databaseUrl) {
  await runMigrations({ connectionString: databaseUrl })
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    log: () => {}
  })
}
