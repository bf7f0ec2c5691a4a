import sql from 'sql-template-tag'

/** Queues `jobs/tasks/<task>.js`. Pass the transaction that needs the job, so both commit or neither. */
export function enqueue (tx, task, payload, { queue, priority, key, runAt, maxAttempts } = {}) {
  return tx.rows(sql`
    select 1 from graphile_worker.add_job(
      ${task}, ${JSON.stringify(payload)}::json, queue_name => ${queue}, priority => ${priority},
      job_key => ${key}, run_at => ${runAt}, max_attempts => ${maxAttempts})`)
}
