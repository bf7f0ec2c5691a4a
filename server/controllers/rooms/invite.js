import { findHandleSchema } from '@sotto/core/identity'
import { canModerateRoom } from '../../access/rooms.js'
import { conflict, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { readByHandle } from '../users/_present.js'
import { assertRight, lockRoom } from './_present.js'
import { lockStanding, setStatus } from './_seats.js'

export default operation({
  route: 'POST /rooms/:id/invites',
  status: 201,
  params: idParams('id'),
  body: findHandleSchema,
  run: ({ db, userId, params, body }) => db.transaction(async (tx) => {
    const room = await lockRoom(tx, userId, params.id)
    await assertRight(tx, userId, room.id, canModerateRoom, 'Only the owner and admins can invite people')
    const guest = await readByHandle(tx, userId, body.handle)
    const standing = await lockStanding(tx, room, guest.id)
    if (!standing) throw refused(`@${guest.handle} can’t be invited to this room`)
    if (standing.status === 'active') throw conflict(`@${guest.handle} is already a member`)
    // Someone who asked to join has already said yes.
    return setStatus(tx, room.id, guest.id, standing.status === 'requested' ? 'active' : 'invited')
  })
})
