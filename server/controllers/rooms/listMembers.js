import sql from 'sql-template-tag'
import * as z from 'zod'
import { canManageSeat, canSeeSeat } from '../../access/rooms.js'
import { idParams, operation } from '../../http/operation.js'
import { CARD_COLUMNS, peoplePageQuery, readPeoplePage } from '../users/_present.js'
import { assertEnters } from './_present.js'

export default operation({
  route: 'GET /rooms/:id/members',
  params: idParams('id'),
  query: peoplePageQuery.extend({ status: z.enum(['active', 'requested', 'invited']).default('active') }),
  async run ({ db, userId, params, query: { status, cursor = '' } }) {
    await assertEnters(db, userId, params.id)
    // `offset 0` makes the rule wait for the sort, so that it is asked of one page and not of the whole room.
    return readPeoplePage(db, sql`
      select seat.*, ${canManageSeat(userId)} as can_manage from (
        select ${CARD_COLUMNS}, room_members.* from room_members join users person on person.id = user_id
        where room_id = ${params.id} and status = ${status} and person.handle > ${cursor} order by person.handle offset 0) seat
      where (select ${canSeeSeat(userId)})`, cursor)
  }
})
