import sql from 'sql-template-tag'
import * as z from 'zod'
import { canConfigureRoom, canManageSeat, canModerateRoom, canSeeSeat } from '../../access/rooms.js'
import { conflict, found, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { assertRight, lockRoom } from './_present.js'
import { setStatus } from './_seats.js'

function changeStatus (tx, seat, status) {
  if (status === seat.status) return seat
  if (status === 'active' && seat.status !== 'requested') throw refused('Only someone who asked to join can be approved')
  return setStatus(tx, seat.roomId, seat.userId, status)
}

async function changeRole (tx, actorId, seat, role) {
  await assertRight(tx, actorId, seat.roomId, canConfigureRoom, 'Only the owner can choose admins')
  if (seat.status !== 'active') throw conflict('Only a member can be an admin')
  return tx.row(sql`
    update room_members set role = ${role}, updated_at = now() where room_id = ${seat.roomId} and user_id = ${seat.userId} returning *`)
}

export default operation({
  route: 'PATCH /rooms/:id/members/:userId',
  params: idParams('id', 'userId'),
  body: z.union([z.object({ status: z.enum(['active', 'removed']) }), z.object({ role: z.enum(['admin', 'member']) })]),
  run: ({ db, userId, params, body }) => db.transaction(async (tx) => {
    const room = await lockRoom(tx, userId, params.id)
    await assertRight(tx, userId, room.id, canModerateRoom, 'Only the owner and admins can manage members')
    const { canManage, ...seat } = found(await tx.row(sql`
      select seat.*, ${canManageSeat(userId)} as can_manage from room_members seat
      where seat.room_id = ${room.id} and seat.user_id = ${params.userId} and ${canSeeSeat(userId)} for update of seat`))
    if (!canManage) throw refused(seat.role === 'owner' ? 'A room always keeps its owner' : 'Only the owner can change an admin')
    return body.role ? changeRole(tx, userId, seat, body.role) : changeStatus(tx, seat, body.status)
  })
})
