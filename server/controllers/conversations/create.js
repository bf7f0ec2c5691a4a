import { newConversationSchema } from '@sotto/core/chat'
import { randomUUID } from 'node:crypto'
import sql from 'sql-template-tag'
import { invalid } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { requireReachable, seatMembers } from './_membership.js'
import { readChat, sealName } from './_present.js'

async function openDirect (tx, { userId }, [partnerId]) {
  const [firstId, secondId] = [userId, partnerId].sort()
  const created = await tx.row(sql`
    insert into conversations (id, type, first_id, second_id) values (${randomUUID()}, 'direct', ${firstId}, ${secondId})
    on conflict (first_id, second_id) do nothing returning id`)
  if (created) await seatMembers(tx, created.id, [firstId, secondId])
  return created ?? tx.row(sql`select id from conversations where first_id = ${firstId} and second_id = ${secondId}`)
}

async function openGroup (tx, { settings, userId, body }, otherIds) {
  const id = randomUUID()
  const sealedName = body.name && sealName(settings, id, body.name)
  await tx.rows(sql`insert into conversations (id, type, sealed_name, admin_id) values (${id}, 'group', ${sealedName}, ${userId})`)
  await seatMembers(tx, id, [userId, ...otherIds])
  return { id }
}

export default operation({
  route: 'POST /conversations',
  status: 201,
  body: newConversationSchema,
  async run (context) {
    const { db, userId, body } = context
    const otherIds = [...new Set(body.memberIds)].filter((id) => id !== userId)
    if (!otherIds.length) throw invalid('Choose someone other than yourself')
    const { id } = await db.transaction(async (tx) => {
      await requireReachable(tx, userId, otherIds)
      return (body.type === 'direct' ? openDirect : openGroup)(tx, context, otherIds)
    })
    return readChat(context, id)
  }
})
