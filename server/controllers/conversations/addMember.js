import { COUNT_LIMITS } from '@sotto/core/limits'
import sql from 'sql-template-tag'
import { invalid, refused } from '../../errors.js'
import { idParams, operation } from '../../http/operation.js'
import { lockGroup, requireReachable, seatMembers } from './_membership.js'

export default operation({
  route: 'PUT /conversations/:id/members/:userId',
  params: idParams('id', 'userId'),
  run: ({ db, userId, params }) => db.transaction(async (tx) => {
    const group = await lockGroup(tx, userId, params.id)
    if (!group.canManage) throw refused('Only the admin can add people')
    const { size, isSeated } = await tx.row(sql`
      select count(*)::int as size, bool_or(user_id = ${params.userId}) as is_seated
      from conversation_members where conversation_id = ${group.id}`)
    if (params.userId !== userId) await requireReachable(tx, userId, [params.userId])
    if (isSeated) return
    if (size >= COUNT_LIMITS.groupMembers.max) throw invalid(COUNT_LIMITS.groupMembers.message)
    await seatMembers(tx, group.id, [params.userId])
  })
})
