import { circleSchema } from '@sotto/core/circle'
import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'
import { readCircle, setMembers } from './_members.js'

export default operation({
  route: 'POST /circles',
  status: 201,
  body: circleSchema.partial({ memberIds: true }),
  run: ({ db, userId, body: { name, memberIds = [] } }) => db.transaction(async (tx) => {
    const circle = await tx.row(sql`insert into circles (owner_id, name) values (${userId}, ${name}) returning *`)
    await setMembers(tx, circle, memberIds)
    return readCircle(tx, circle.id)
  })
})
