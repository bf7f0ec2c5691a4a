import { findHandleSchema } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import { canMessage } from '../../access/chats.js'
import { isPair } from '../../access/people.js'
import { operation } from '../../http/operation.js'
import { profileColumns, readByHandle } from './_present.js'

const PERSON = sql`person.id`

export default operation({
  route: 'GET /users/:handle',
  params: findHandleSchema,
  run: ({ db, userId, params }) => readByHandle(db, userId, params.handle, sql`
    ${profileColumns(userId)},
    ${canMessage(userId, PERSON)} as can_message,
    (select json_build_object('id', id, 'requesterId', requester_id, 'status', status)
      from friendships where ${isPair(userId, PERSON)} and status <> 'declined') as friendship`)
})
