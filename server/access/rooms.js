import sql from 'sql-template-tag'
import { canSeeMember } from './people.js'

/** A member's role in a room, or null unless they are active in it. */
export const roleIn = (member, roomId) => sql`(
  select role from room_members membership
  where membership.room_id = ${roomId} and membership.user_id = ${member} and membership.status = 'active')`

const inRoom = (viewer, roomId, condition) => sql`coalesce((
  select ${condition} from rooms room where room.id = ${roomId} and ${canSeeMember(viewer, sql`room.owner_id`)}), false)`

const permits = (viewer, roomId, setting) => inRoom(viewer, roomId, sql`
  case ${setting}
    when 'members' then ${roleIn(viewer, roomId)} is not null
    when 'admins' then ${roleIn(viewer, roomId)} in ('owner', 'admin')
  end`)

export const canViewInRoom = (viewer, roomId, isMembersOnly) =>
  inRoom(viewer, roomId, sql`(room.is_open and not ${isMembersOnly}) or ${roleIn(viewer, roomId)} is not null`)

export const canPostInRoom = (viewer, roomId) => permits(viewer, roomId, sql`room.can_post_media`)

export const canCommentInRoom = (viewer, roomId) => permits(viewer, roomId, sql`room.can_comment`)

export const canModerateRoom = (viewer, roomId) => permits(viewer, roomId, sql`'admins'`)

/** Whether what is posted in a room now is for its members only. False outside a room. */
export const isMembersOnlyNow = (roomId) => sql`coalesce((select not room.is_open from rooms room where room.id = ${roomId}), false)`
