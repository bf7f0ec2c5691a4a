import sql from 'sql-template-tag'
import * as z from 'zod'
import { canManageSeat, canSeeSeat } from '../../access/rooms.js'
import { idParams, operation } from '../../http/operation.js'
import { peoplePageQuery, readPeoplePage } from '../users/_present.js'
import { assertEnters } from './_present.js'

export default operation({
  route: 'GET /rooms/:id/members',
  params: idParams('id'),
  query: peoplePageQuery.extend({ status: z.enum(['active', 'requested', 'invited']).default('active') }),
  async run ({ db, userId, params, query: { status, cursor } }) {
    await assertEnters(db, userId, params.id)
    return readPeoplePage(db, sql`
      select seat.*, person.id, person.display_name, person.avatar_key, ${canManageSeat(userId)} as can_manage
      from room_members seat join users person on person.id = seat.user_id
      where seat.room_id = ${params.id} and seat.status = ${status} and (select ${canSeeSeat(userId)})`, cursor)
  }
})
