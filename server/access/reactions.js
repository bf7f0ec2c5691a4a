import sql from 'sql-template-tag'
import { canSeeMember, hiddenMemberIds } from './people.js'
import { canCommentOnPost, canModeratePost, canSeePost } from './posts.js'
import { belongsToRoom, canCommentInRoom, canEnterRoom, canModerateRoom, isMembersOnlyNow } from './rooms.js'
import { tallyWithout } from './tallies.js'

/** By target type, a query for the viewer's rights in a comment thread. It gives no row if the thread is hidden. */
export const THREAD_RIGHTS = {
  post: (viewer, id) => sql`
    select post.room_id, ${canCommentOnPost(viewer)} as can_comment, ${canModeratePost(viewer)} as can_moderate,
      ${isMembersOnlyNow(sql`post.room_id`)} as is_members_only
    from posts post where post.id = ${id} and ${canSeePost(viewer)}`,
  room: (viewer, id) => sql`
    select id as room_id, ${canCommentInRoom(viewer, id)} as can_comment, ${canModerateRoom(viewer, id)} as can_moderate,
      visibility = 'private' as is_members_only
    from rooms where id = ${id} and ${canEnterRoom(viewer, id)}`
}

const isKeptFrom = (viewer, roomId) => sql`(comment.members_only and not ${belongsToRoom(viewer, roomId)})`

/** For the row `comment`, in a thread that the viewer can see. */
export const canSeeComment = (viewer, roomId) =>
  sql`(${canSeeMember(viewer, sql`comment.author_id`)} and not ${isKeptFrom(viewer, roomId)})`

export const visibleLikeCount = (viewer) =>
  tallyWithout(sql`post.id`, 'likes', sql`select from likes where post_id = post.id and user_id = any(${hiddenMemberIds(viewer)})`)

export const visibleCommentCount = (viewer) => tallyWithout(sql`post.id`, 'comments', sql`
  select id from comments where target_id = post.id and author_id = any(${hiddenMemberIds(viewer)})
  union
  select id from comments comment where target_id = post.id and ${isKeptFrom(viewer, sql`post.room_id`)}`)
