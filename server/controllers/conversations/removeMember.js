import sql from 'sql-template-tag'
import { refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { lockGroup, unseatMember } from './_membership.js'

export default operation({
  route: 'DELETE /conversations/:id/members/:userId',
  params: idParams('id', 'userId'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const group = await lockGroup(tx, userId, params.id)
    if (params.userId !== userId && !group.canManage) throw refused('Only the admin can remove people')
    const seat = await tx.row(sql`select from conversation_members where conversation_id = ${group.id} and user_id = ${params.userId}`)
    if (seat) await unseatMember(tx, group.id, params.userId)
  })
})
