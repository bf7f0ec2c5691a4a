import { circleSchema } from '@sotto/core/circle'
import sql from 'sql-template-tag'
import { found } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { readCircle, setMembers } from './_members.js'

export default operation({
  route: 'PATCH /circles/:id',
  params: idParams('id'),
  body: circleSchema.partial(),
  run: ({ db, userId, params, body }) => db.transaction(async (tx) => {
    const circle = found(await tx.row(sql`
      update circles set name = coalesce(${body.name}, name) where id = ${params.id} and owner_id = ${userId} returning *`))
    if (body.memberIds) await setMembers(tx, circle, body.memberIds)
    return readCircle(tx, circle.id)
  })
})
