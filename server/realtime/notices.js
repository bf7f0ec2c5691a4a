import pg from 'pg'
import sql from 'sql-template-tag'

const RELISTEN_MS = 500

/**
 * An SQL expression that tells every server process of an event. PostgreSQL passes it on only if its
 * transaction commits, and in commit order. A notice holds ids, never content.
 */
export const announce = (notice) => sql`pg_notify('chat', ${JSON.stringify(notice)})`

/** Calls `onNotice` for each notice, and `onGap` on getting back a lost connection. Gives a function that stops it. */
export async function listenForNotices ({ settings, log }, { onNotice, onGap }) {
  let client
  let retry
  let isStopped = false

  async function listen () {
    client = new pg.Client({ connectionString: settings.databaseUrl, keepAlive: true, keepAliveInitialDelayMillis: 10_000 })
    client.on('error', (err) => log.warn({ err }, 'chat lost its database connection'))
    client.on('notification', ({ payload }) => onNotice(JSON.parse(payload)))
    client.once('end', () => {
      if (!isStopped) retry = setTimeout(() => listen().then(onGap, () => client.end()), RELISTEN_MS)
    })
    await client.connect()
    await client.query('listen chat')
  }

  await listen()
  return () => {
    isStopped = true
    clearTimeout(retry)
    return client.end()
  }
}
