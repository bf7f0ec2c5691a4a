import sql from 'sql-template-tag'

const BEAT_EVERY_MS = 3000

// graphile-worker would leave a dead worker's jobs locked for four hours.
const unlockJobsOf = (db, condition) => db.rows(sql`
  with gone as (delete from worker_heartbeats where ${condition} returning pool_id)
  select graphile_worker.force_unlock_workers(array_agg(pool_id)) from gone having count(*) > 0`)

/** Marks a worker pool as alive, and frees the jobs of pools that have gone quiet. Gives a function that ends it. */
export function startHeartbeat ({ db, log }, poolId) {
  const warn = (err) => log.warn({ err }, 'heartbeat failed')
  async function beat () {
    await db.rows(sql`insert into worker_heartbeats (pool_id) values (${poolId}) on conflict (pool_id) do update set beat_at = now()`)
    await unlockJobsOf(db, sql`beat_at < now() - interval '15 seconds'`)
  }
  beat().catch(warn)
  const timer = setInterval(() => beat().catch(warn), BEAT_EVERY_MS)
  return () => {
    clearInterval(timer)
    return unlockJobsOf(db, sql`pool_id = ${poolId}`).catch(warn)
  }
}
