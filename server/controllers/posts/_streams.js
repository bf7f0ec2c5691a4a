import sql from 'sql-template-tag'
import { canListPost, canRemixPost } from '../../access/posts.js'
import { olderThan } from '../../db/paging.js'

/* Each stream walks one index from the cursor, newest first, and gives what the viewer may list. Add a limit. */

const postsWhere = (cursor, condition) => sql`
  select post.id, post.created_at from posts post
  where ${condition} and post.deleted_at is null and ${olderThan(cursor, 'post.created_at, post.id')}
  order by post.created_at desc, post.id desc`

const listablePosts = (viewer, cursor, condition) => postsWhere(cursor, sql`${condition} and ${canListPost(viewer)}`)

const postsLinkedBy = (viewer, cursor, table, condition) => sql`
  select link.post_id as id, link.created_at from ${table} link
  where ${condition} and ${olderThan(cursor, 'link.created_at, link.post_id')}
    and (select ${canListPost(viewer)} from posts post where post.id = link.post_id)
  order by link.created_at desc, link.post_id desc`

export const postsByAuthor = (viewer, cursor, authorId) => listablePosts(viewer, cursor, sql`post.author_id = ${authorId}`)

export const postsForFriends = (viewer, cursor, authorId) =>
  listablePosts(viewer, cursor, sql`post.author_id = ${authorId} and post.channel in ('open', 'friends')`)

export const postsOnChannel = (viewer, cursor, authorId, channel) =>
  listablePosts(viewer, cursor, sql`post.author_id = ${authorId} and post.channel = ${channel}`)

export const postsInCircle = (viewer, cursor, circleId) => listablePosts(viewer, cursor, sql`post.circle_id = ${circleId}`)

export const postsInRoom = (viewer, cursor, roomId) => listablePosts(viewer, cursor, sql`post.room_id = ${roomId}`)

export const remixableVibes = (viewer, cursor, condition) =>
  postsWhere(cursor, sql`${condition} and post.kind = 'vibe' and ${canRemixPost(viewer)}`)

export const postsInTopic = (viewer, cursor, topicId) =>
  postsLinkedBy(viewer, cursor, sql`post_topics`, sql`link.topic_id = ${topicId} and link.is_listed`)

export const remixesOf = (viewer, cursor, sourceId) => postsLinkedBy(viewer, cursor, sql`post_sources`, sql`link.source_id = ${sourceId}`)
