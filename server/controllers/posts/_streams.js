import sql from 'sql-template-tag'
import { olderThan, pageLimit } from '../../db/paging.js'

/* A stream is a range of one index: the `id` and `created_at` of posts older than the cursor, whoever may see them. */

const postsWhere = (cursor, condition) => sql`
  select id, created_at from posts where ${condition} and deleted_at is null and ${olderThan(cursor, 'created_at, id')}`

const postsLinkedBy = (cursor, table, condition) => sql`
  select post_id as id, created_at from ${table} where ${condition} and ${olderThan(cursor, 'created_at, post_id')}`

export const postsByAuthor = (cursor, authorId) => postsWhere(cursor, sql`author_id = ${authorId}`)

export const postsForFriends = (cursor, authorId) => postsWhere(cursor, sql`author_id = ${authorId} and channel in ('open', 'friends')`)

export const postsOnChannel = (cursor, authorId, channel) => postsWhere(cursor, sql`author_id = ${authorId} and channel = ${channel}`)

export const postsInCircle = (cursor, circleId) => postsWhere(cursor, sql`circle_id = ${circleId}`)

export const postsInRoom = (cursor, roomId) => postsWhere(cursor, sql`room_id = ${roomId}`)

export const remixableVibes = (cursor, condition) => postsWhere(cursor, sql`${condition} and allow_remix and kind = 'vibe'`)

export const postsInTopic = (cursor, topicId) => postsLinkedBy(cursor, sql`post_topics`, sql`topic_id = ${topicId} and is_listed`)

export const remixesOf = (cursor, sourceId) => postsLinkedBy(cursor, sql`post_sources`, sql`source_id = ${sourceId}`)

export const NEWEST_FIRST = sql`order by created_at desc, id desc`

/** Whether the post behind the row `entry` passes an access rule. */
export const entryPasses = (rule) => sql`(select ${rule} from posts post where post.id = entry.id)`

/** A stream's newest entries that pass an access rule. */
export const newestIn = (stream, rule, limit = pageLimit) => sql`
  select * from (${stream}) entry where ${entryPasses(rule)} ${NEWEST_FIRST} ${limit}`
