import sql from 'sql-template-tag'
import { found, invalid } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { endFriendship, lockPair } from '../friendships/_pair.js'

// A removal stays on record, or blocking and unblocking the owner would lift it.
const leaveRoomsOf = (tx, ownerId, memberId) => tx.rows(sql`
  delete from room_members using rooms
  where rooms.id = room_id and owner_id = ${ownerId} and user_id = ${memberId} and status <> 'removed'`)

export default operation({
  route: 'PUT /blocks/:userId',
  params: idParams('userId'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    // Not `canSeeMember`: whoever blocks first must not keep the other from blocking back.
    const other = found(await tx.row(sql`select id from users where id = ${params.userId}`))
    if (other.id === userId) throw invalid('You can’t block yourself')
    await lockPair(tx, userId, other.id)
    await tx.rows(sql`insert into blocks (blocker_id, blocked_id) values (${userId}, ${other.id}) on conflict do nothing`)
    await endFriendship(tx, userId, other.id)
    await leaveRoomsOf(tx, userId, other.id)
    await leaveRoomsOf(tx, other.id, userId)
  })
})
