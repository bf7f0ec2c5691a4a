import { roomSchema } from '@sotto/core/room'
import sql from 'sql-template-tag'
import { canConfigureRoom } from '../../access/rooms.js'
import { idParams, operation } from '../../http/operation.js'
import { assertRight, readRoom } from './_present.js'

export default operation({
  route: 'PATCH /rooms/:id',
  params: idParams('id'),
  body: roomSchema.partial(),
  async run ({ db, userId, params, body }) {
    await assertRight(db, userId, params.id, canConfigureRoom, 'Only its owner can change a room')
    await db.rows(sql`
      update rooms set name = coalesce(${body.name}, name), description = coalesce(${body.description}, description),
        visibility = coalesce(${body.visibility}, visibility), can_view_media = coalesce(${body.canViewMedia}, can_view_media),
        can_comment = coalesce(${body.canComment}, can_comment), can_post_media = coalesce(${body.canPostMedia}, can_post_media)
      where id = ${params.id}`)
    return readRoom(db, userId, params.id)
  }
})
