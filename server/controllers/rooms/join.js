import { found, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { lockRoom, readRoom } from './_present.js'
import { lockStanding, setStatus } from './_seats.js'

export default operation({
  route: 'POST /rooms/:id/join',
  params: idParams('id'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const room = await lockRoom(tx, userId, params.id)
    const { status } = found(await lockStanding(tx, room, userId))
    if (status === 'removed') throw refused('You need an invite to join this room')
    const isAdmitted = status === 'invited' || room.visibility === 'public'
    if (status !== 'active') await setStatus(tx, room.id, userId, isAdmitted ? 'active' : 'requested')
    return readRoom(tx, userId, room.id)
  })
})
