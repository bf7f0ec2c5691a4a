import { reportSchema } from '@sotto/core/report'
import sql from 'sql-template-tag'
import { canSeeMember } from '../../access/people.js'
import { canSeePost } from '../../access/posts.js'
import { canFindRoom } from '../../access/rooms.js'
import { found } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { enqueue } from '../../jobs/enqueue.js'
import { requireComment } from '../comments/_thread.js'

const FINDERS = {
  post: (db, viewer, id) => db.row(sql`select from posts post where id = ${id} and ${canSeePost(viewer)}`),
  user: (db, viewer, id) => db.row(sql`select where ${canSeeMember(viewer, id)}`),
  room: (db, viewer, id) => db.row(sql`select from rooms room where id = ${id} and ${canFindRoom(viewer)}`),
  comment: requireComment
}

export default operation({
  route: 'POST /reports',
  status: 201,
  body: reportSchema,
  run: ({ db, userId, body: { targetType, targetId, reason } }) => db.transaction(async (tx) => {
    found(await FINDERS[targetType](tx, userId, targetId))
    const report = await tx.row(sql`
      insert into reports (reporter_id, target_type, target_id, reason) values (${userId}, ${targetType}, ${targetId}, ${reason})
      on conflict do nothing returning id`)
    if (report) await enqueue(tx, 'mailReport', { targetType, targetId, reason })
    return { targetType, targetId, reason }
  })
})
