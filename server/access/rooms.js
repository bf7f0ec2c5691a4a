import sql from 'sql-template-tag'
import { canSeeMember } from './people.js'

/** A member's role in a room, or null unless they are active in it. */
export const roleIn = (member, roomId) => sql`(
  select role from room_members membership
  where membership.room_id = ${roomId} and membership.user_id = ${member} and membership.status = 'active')`

/** Whoever has its link may learn the name of the row `room`. */
export const canFindRoom = (viewer, room = sql`room`) => canSeeMember(viewer, sql`${room}.owner_id`)

export const isRoomStanding = (roomId) => sql`coalesce((
  select keeper.deleted_at is null from rooms ruled join users keeper on keeper.id = ruled.owner_id where ruled.id = ${roomId}), false)`

// Its own alias, because `roomId` is often a column of the caller's `room`.
const inRoom = (viewer, roomId, condition) => sql`coalesce((
  select ${condition} from rooms ruled where ruled.id = ${roomId} and ${canFindRoom(viewer, sql`ruled`)}), false)`

const permits = (viewer, roomId, setting) => inRoom(viewer, roomId, sql`
  case ${setting}
    when 'members' then ${roleIn(viewer, roomId)} is not null
    when 'admins' then ${roleIn(viewer, roomId)} in ('owner', 'admin')
  end`)

/** Whether the viewer gets past a room's name, to its description and its thread. */
export const canEnterRoom = (viewer, roomId) =>
  inRoom(viewer, roomId, sql`ruled.visibility = 'public' or ${roleIn(viewer, roomId)} is not null`)

export const canViewInRoom = (viewer, roomId, isMembersOnly) =>
  inRoom(viewer, roomId, sql`(ruled.is_open and not ${isMembersOnly}) or ${roleIn(viewer, roomId)} is not null`)

/** For `item`, a row of `room_media`. */
export const canSeeRoomMedia = (viewer) =>
  sql`(${canViewInRoom(viewer, sql`item.room_id`, sql`item.members_only`)} and ${canSeeMember(viewer, sql`item.author_id`)})`

export const belongsToRoom = (viewer, roomId) => permits(viewer, roomId, sql`'members'`)

export const canPostInRoom = (viewer, roomId) => permits(viewer, roomId, sql`ruled.can_post_media`)

export const canCommentInRoom = (viewer, roomId) => permits(viewer, roomId, sql`ruled.can_comment`)

export const canModerateRoom = (viewer, roomId) => permits(viewer, roomId, sql`'admins'`)

export const canConfigureRoom = (viewer, roomId) => inRoom(viewer, roomId, sql`ruled.owner_id = ${viewer}`)

/** For `seat`, a row of `room_members`. Members see each other; only moderators see invites and requests. */
export const canSeeSeat = (viewer) => sql`(
  ${permits(viewer, sql`seat.room_id`, sql`(case seat.status when 'active' then 'members' else 'admins' end)`)}
  and ${canSeeMember(viewer, sql`seat.user_id`)})`

/** The owner approves and removes anyone else, and an admin only plain members. */
export const canManageSeat = (viewer) => sql`
  case ${roleIn(viewer, sql`seat.room_id`)} when 'owner' then seat.role <> 'owner' when 'admin' then seat.role = 'member' else false end`

/** Whether what is posted in a room now is for its members only. False outside a room. */
export const isMembersOnlyNow = (roomId) => sql`coalesce((select not ruled.is_open from rooms ruled where ruled.id = ${roomId}), false)`
