import sql from 'sql-template-tag'
import { hiddenMemberIds } from '../../access/people.js'
import {
  canCommentInRoom, canConfigureRoom, canEnterRoom, canFindRoom, canModerateRoom, canPostInRoom, canViewInRoom, roleIn
} from '../../access/rooms.js'
import { tallyWithout } from '../../access/tallies.js'
import { found, refused } from '../../errors.js'

const ROOM_ID = sql`room.id`

const seatCount = (viewer, status) => tallyWithout(ROOM_ID, status, sql`
  select from unnest(${hiddenMemberIds(viewer)}) unseen (id)
  where (select status from room_members where room_id = room.id and user_id = unseen.id) = ${status}`)

export const roomColumns = (viewer) => sql`
  room.id, room.owner_id, room.name, room.description, room.visibility, room.can_view_media, room.can_comment,
  room.can_post_media, room.created_at,
  (select status from room_members where room_id = room.id and user_id = ${viewer}) as my_status,
  ${roleIn(viewer, ROOM_ID)} as my_role,
  exists (select from room_follows where room_id = room.id and user_id = ${viewer}) as is_followed,
  ${seatCount(viewer, 'active')} as member_count,
  case when ${canModerateRoom(viewer, ROOM_ID)} then ${seatCount(viewer, 'requested')} end as request_count,
  case when ${canModerateRoom(viewer, ROOM_ID)} then ${seatCount(viewer, 'invited')} end as invite_count,
  ${canEnterRoom(viewer, ROOM_ID)} as can_enter,
  json_build_object(
    'view', ${canViewInRoom(viewer, ROOM_ID, sql`false`)}, 'post', ${canPostInRoom(viewer, ROOM_ID)},
    'comment', ${canCommentInRoom(viewer, ROOM_ID)}, 'moderate', ${canModerateRoom(viewer, ROOM_ID)},
    'configure', ${canConfigureRoom(viewer, ROOM_ID)}) as my_rights`

export function presentRoom ({ canEnter, ...room }) {
  const { id, name, visibility, myStatus } = room
  return canEnter ? room : { id, name, visibility, myStatus }
}

export const readRoom = async (db, viewer, id) =>
  presentRoom(found(await db.row(sql`select ${roomColumns(viewer)} from rooms room where room.id = ${id} and ${canFindRoom(viewer)}`)))

/** Holds a room's settings still, and keeps it from being deleted, until the transaction ends. */
export const lockRoom = async (tx, viewer, id) =>
  found(await tx.row(sql`select * from rooms room where room.id = ${id} and ${canFindRoom(viewer)} for share of room`))

/** A 404 for a hidden room, and a 403 that says `refusal` if the viewer fails `rule`. */
export async function assertRight (db, viewer, id, rule, refusal) {
  const { isAllowed } = found(await db.row(sql`
    select ${rule(viewer, ROOM_ID)} as is_allowed from rooms room where room.id = ${id} and ${canFindRoom(viewer)}`))
  if (!isAllowed) throw refused(refusal)
}

export const assertEnters = async (db, viewer, id) => found(await db.row(sql`select where ${canEnterRoom(viewer, id)}`))
