import sql from 'sql-template-tag'
import * as z from 'zod'
import { conflict, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { requireFriendship } from './_pair.js'

export default operation({
  route: 'PATCH /friendships/:id',
  params: idParams('id'),
  body: z.object({ status: z.enum(['accepted', 'declined']) }),
  run: ({ db, userId, params, body }) => db.transaction(async (tx) => {
    const { addresseeId, status } = await requireFriendship(tx, userId, params.id)
    if (addresseeId !== userId) throw refused('Only the person you asked can answer')
    if (!['pending', body.status].includes(status)) throw conflict('That request has already been answered')
    return tx.row(sql`update friendships set status = ${body.status} where id = ${params.id} returning *`)
  })
})
