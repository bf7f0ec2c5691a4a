import sql from 'sql-template-tag'

/** A stored total, less the few rows of it that are hidden from the viewer. */
export const tallyWithout = (targetId, counted, hiddenRows) => sql`coalesce((
  select total - (select count(*)::int from (${hiddenRows}) hidden) from tallies where target_id = ${targetId} and counted = ${counted}), 0)`
