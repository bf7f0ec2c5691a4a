import sql from 'sql-template-tag'
import { canListPost } from '../../access/posts.js'
import { olderThan } from '../../db/paging.js'

/* Each stream walks one index from the cursor, newest first, and gives what the viewer may list. Add a limit. */

const postsWhere = (viewer, cursor, condition) => sql`
  select post.id, post.created_at from posts post
  where ${condition} and post.deleted_at is null and ${olderThan(cursor, 'post.created_at, post.id')} and ${canListPost(viewer)}
  order by post.created_at desc, post.id desc`

const postsLinkedBy = (viewer, cursor, table, condition) => sql`
  select link.post_id as id, link.created_at from ${table} link
  where ${condition} and ${olderThan(cursor, 'link.created_at, link.post_id')}
    and (select ${canListPost(viewer)} from posts post where post.id = link.post_id)
  order by link.created_at desc, link.post_id desc`

export const postsByAuthor = (viewer, cursor, authorId) => postsWhere(viewer, cursor, sql`post.author_id = ${authorId}`)

export const postsInRoom = (viewer, cursor, roomId) => postsWhere(viewer, cursor, sql`post.room_id = ${roomId}`)

export const postsInTopic = (viewer, cursor, topicId) =>
  postsLinkedBy(viewer, cursor, sql`post_topics`, sql`link.topic_id = ${topicId} and link.is_listed`)

export const remixesOf = (viewer, cursor, sourceId) => postsLinkedBy(viewer, cursor, sql`post_sources`, sql`link.source_id = ${sourceId}`)
