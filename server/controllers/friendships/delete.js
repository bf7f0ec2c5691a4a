import { idParams, operation } from '../../http/operation.js'
import { endFriendship, requireFriendship } from './_pair.js'

export default operation({
  route: 'DELETE /friendships/:id',
  params: idParams('id'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const { requesterId, addresseeId } = await requireFriendship(tx, userId, params.id)
    await endFriendship(tx, requesterId, addresseeId)
  })
})
