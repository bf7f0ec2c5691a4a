import sql from 'sql-template-tag'
import { canPostToAudience, canRemixPost, canSeePost, hasOnlyPublicLimits } from '../access/posts.js'
import { notFound, refused } from '../errors.js'

/** The source posts, if the author may remix every one of them now. */
export async function requireRemixable (db, authorId, sourceIds) {
  const sources = await db.rows(sql`
    select post.id, post.media_key, post.has_music, ${canRemixPost(authorId)} as can_remix
    from posts post where post.id = any(${sourceIds}::uuid[]) and ${canSeePost(authorId)} order by post.id for share`)
  if (sources.length < sourceIds.length) throw notFound('A Vibe in this remix is no longer available')
  if (sources.some((source) => !source.canRemix)) throw refused('A Vibe in this remix does not allow remixing')
  return sources
}

export async function assertAudienceAllowed (db, { id, authorId }) {
  const { mayPost, escapesLimits } = await db.row(sql`
    select ${canPostToAudience(authorId)} as may_post, post.audience = 'public' and not ${hasOnlyPublicLimits()} as escapes_limits
    from posts post where post.id = ${id}`)
  if (!mayPost) throw refused('You can’t post to that audience')
  if (escapesLimits) throw refused('This remix uses a Vibe that isn’t public, so it can’t be Public')
}
