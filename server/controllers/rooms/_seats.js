import sql from 'sql-template-tag'
import { canSeeMember } from '../../access/people.js'
import { lockPair } from '../friendships/_pair.js'

/** A member's `{ status }` in a room, null for a newcomer. Gives nothing if a block stands between them and the owner. */
export async function lockStanding (tx, room, userId) {
  await lockPair(tx, room.ownerId, userId)
  return tx.row(sql`
    select (select status from room_members where room_id = ${room.id} and user_id = ${userId} for update) as status
    where ${canSeeMember(room.ownerId, userId)}`)
}

/** Any change of status also takes away an admin's role. */
export const setStatus = (tx, roomId, userId, status) => tx.row(sql`
  insert into room_members (room_id, user_id, status) values (${roomId}, ${userId}, ${status})
  on conflict (room_id, user_id) do update set status = excluded.status, role = 'member', updated_at = now()
  returning *`)
