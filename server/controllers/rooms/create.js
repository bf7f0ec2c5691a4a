import { ROOM_DEFAULTS, roomSchema } from '@sotto/core/room'
import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'
import { readRoom } from './_present.js'

export default operation({
  route: 'POST /rooms',
  status: 201,
  body: roomSchema.partial().extend({ name: roomSchema.shape.name }),
  run: ({ db, userId, body }) => db.transaction(async (tx) => {
    const { name, description, visibility, canViewMedia, canComment, canPostMedia } = { ...ROOM_DEFAULTS, ...body }
    const { id } = await tx.row(sql`
      insert into rooms (owner_id, name, description, visibility, can_view_media, can_comment, can_post_media)
      values (${userId}, ${name}, ${description}, ${visibility}, ${canViewMedia}, ${canComment}, ${canPostMedia}) returning id`)
    await tx.rows(sql`insert into room_members (room_id, user_id, role, status) values (${id}, ${userId}, 'owner', 'active')`)
    return readRoom(tx, userId, id)
  })
})
