import sql from 'sql-template-tag'
import { visibleCommentCount, visibleLikeCount } from '../../access/reactions.js'
import { canFindRoom } from '../../access/rooms.js'
import {
  canCommentOnPost, canListPost, canModeratePost, canSeePost, canSharePost, hasOnlyPublicLimits, isInAudience
} from '../../access/posts.js'
import { toPage } from '../../db/paging.js'
import { found } from '../../errors.js'
import { memberCard } from '../users/_present.js'

const SOURCE = sql`source`

const creditsFor = (viewer) => sql`array(
  select case when is_removed then json_build_object('removed', true)
    else json_build_object('postId', source.id, 'handle', maker.handle) end
  from post_sources credit
    join posts source on source.id = credit.source_id
    join users maker on maker.id = source.author_id,
    lateral (select coalesce(source.deleted_at, maker.deleted_at) is not null as is_removed) fate
  where credit.post_id = post.id and case when is_removed then ${isInAudience(viewer, SOURCE)} else ${canSeePost(viewer, SOURCE)} end
  order by credit.position)`

const postColumns = (viewer) => sql`
  post.id, post.client_id, post.author_id, ${memberCard(sql`post.author_id`)} as author, post.kind, post.status,
  post.progress, post.failure, post.media_key, post.thumb_key, post.duration_sec, post.width, post.height,
  post.has_music, post.caption, post.audience, post.circle_id, post.room_id, post.allow_remix, post.allow_comments,
  post.created_at,
  (select name from rooms room where room.id = post.room_id and ${canFindRoom(viewer)}) as room_name,
  array(select topic_id from post_topics where post_id = post.id) as topic_ids,
  ${creditsFor(viewer)} as sources,
  ${visibleLikeCount(viewer)} as like_count,
  exists (select from likes where post_id = post.id and user_id = ${viewer}) as is_liked,
  ${visibleCommentCount(viewer)} as comment_count,
  not ${hasOnlyPublicLimits()} as has_private_limit,
  ${canSeePost(viewer)} as is_visible,
  ${canSharePost(viewer)} as can_share,
  ${canCommentOnPost(viewer)} as can_comment,
  ${canModeratePost(viewer)} as can_moderate`

const WITHOUT_CONTENT = { mediaKey: null, thumbKey: null, likeCount: 0, isLiked: false, commentCount: 0, canShare: false, canComment: false }
const AUTHOR_ONLY = { clientId: null, circleId: null }

const presentTo = (viewer) => ({ isVisible, ...post }) => ({
  ...post,
  remixOfId: post.sources.find((source) => source.postId)?.postId ?? null,
  isWithheld: post.status === 'published' && !isVisible,
  ...(!isVisible && WITHOUT_CONTENT),
  ...(post.authorId !== viewer && AUTHOR_ONLY)
})

export async function readPosts (db, viewer, listed) {
  const ids = listed.map((post) => post.id)
  const rows = await db.rows(sql`
    select ${postColumns(viewer)} from posts post
    where post.id = any(${ids}::uuid[]) and ${canListPost(viewer)} order by post.created_at desc, post.id desc`)
  return rows.map(presentTo(viewer))
}

export const readPost = async (db, viewer, id) => found((await readPosts(db, viewer, [{ id }]))[0])

/** A page of posts. `selection` gives the `id` and `created_at` of the listable ones, newest first, under `pageLimit`. */
export async function readPostPage (db, viewer, selection) {
  const { items, next } = toPage(await db.rows(selection))
  return { items: await readPosts(db, viewer, items), next }
}
