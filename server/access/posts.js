import sql from 'sql-template-tag'
import { areFriends, canSeeMember, isBlocked } from './people.js'
import { canCommentInRoom, canModerateRoom, canPostInRoom, canViewInRoom, isRoomStanding } from './rooms.js'

const POST = sql`post`
const LIMITER = sql`limiter`

/** The audience rule alone, which a deleted post keeps. */
export const isInAudience = (viewer, post) => sql`(
  ${post}.author_id = ${viewer} or (
    case ${post}.audience
      when 'public' then true
      when 'friends' then ${areFriends(viewer, sql`${post}.author_id`)}
      when 'circle' then exists (select from circle_members where circle_id = ${post}.circle_id and user_id = ${viewer})
      when 'room' then ${canViewInRoom(viewer, sql`${post}.room_id`, sql`${post}.members_only`)}
      else false
    end and not ${isBlocked(viewer, sql`${post}.author_id`)}))`

const everyLimit = (post, condition) => sql`(
  select coalesce(bool_and((${condition}) is true), true)
  from post_limits join posts limiter on limiter.id = post_limits.limit_id where post_limits.post_id = ${post}.id)`

// A limit whose circle or room is gone lets nobody pass.
const passesLimits = (viewer, post) => everyLimit(post, sql`
  (limiter.audience in ('public', 'friends') or limiter.circle_id is not null or ${isRoomStanding(sql`limiter.room_id`)})
  and ${isInAudience(viewer, LIMITER)}`)

export const hasOnlyPublicLimits = (post = POST) => everyLimit(post, sql`limiter.audience = 'public'`)

/** Whether the viewer may see a post's content: footage never travels beyond its owner's audience. */
export const canSeePost = (viewer, post = POST) => sql`(
  ${post}.deleted_at is null and ${post}.status = 'published' and ${isInAudience(viewer, post)}
  and ${canSeeMember(viewer, sql`${post}.author_id`)} and ${passesLimits(viewer, post)})`

export const ownsPost = (viewer, post = POST) => sql`(${post}.author_id = ${viewer} and ${post}.deleted_at is null)`

/** Authors also find their own posts while these are unpublished or withheld by a limit. */
export const canListPost = (viewer, post = POST) => sql`(${ownsPost(viewer, post)} or ${canSeePost(viewer, post)})`

export const canRemixPost = (viewer, post = POST) => sql`(${post}.allow_remix and ${canSeePost(viewer, post)})`

/* The rules below are asked of a post that the viewer can already see. */

export const canSharePost = (viewer, post = POST) =>
  sql`((${post}.audience = 'public' or ${post}.author_id = ${viewer}) and ${hasOnlyPublicLimits(post)})`

export const canCommentOnPost = (viewer, post = POST) =>
  sql`(${post}.allow_comments and (${post}.audience <> 'room' or ${canCommentInRoom(viewer, sql`${post}.room_id`)}))`

export const canModeratePost = (viewer, post = POST) =>
  sql`(${post}.author_id = ${viewer} or ${canModerateRoom(viewer, sql`${post}.room_id`)})`

export const canPostToAudience = (author, post = POST) => sql`
  case ${post}.audience
    when 'circle' then exists (select from circles where id = ${post}.circle_id and owner_id = ${author})
    when 'room' then ${canPostInRoom(author, sql`${post}.room_id`)}
    else true
  end`
