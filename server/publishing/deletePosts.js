import sql from 'sql-template-tag'
import { discardMedia } from '../media/attachments.js'

const idsOf = (rows) => rows.map((row) => row.id)

async function emptyPosts (tx, ids) {
  const chosen = sql`any(${ids}::uuid[])`
  await tx.rows(sql`
    update posts set deleted_at = now(), caption = '', edit = null, failure = null, media_key = null, thumb_key = null,
      duration_sec = null, width = null, height = null, has_music = false
    where id = ${chosen} and deleted_at is null`)
  await tx.rows(sql`delete from post_topics where post_id = ${chosen}`)
  await tx.rows(sql`delete from likes where post_id = ${chosen}`)
  await tx.rows(sql`delete from comments where target_id = ${chosen}`)
  await tx.rows(sql`delete from tallies where target_id = ${chosen}`)
  await discardMedia(tx, sql`attached_id = ${chosen}`)
}

/** Empties the matching posts, keeping only what limits their remixes. `withRemixes` takes every descendant too. */
export async function deletePosts (tx, condition, { withRemixes = false } = {}) {
  let ids = idsOf(await tx.rows(sql`select id from posts where ${condition}`))
  // One generation at a time: emptying a post waits for any remix of it being submitted, which the next query then sees.
  while (ids.length) {
    await emptyPosts(tx, ids)
    if (!withRemixes) return
    ids = idsOf(await tx.rows(sql`select distinct post_id as id from post_sources where source_id = any(${ids}::uuid[])`))
  }
}
