import { handleSchema } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import * as z from 'zod'
import { canSeeMember, friendIdsOf, hiddenMemberIds } from '../../access/people.js'
import { canFindRoom } from '../../access/rooms.js'
import { PAGE_SIZE, pageLimit } from '../../db/paging.js'
import { found } from '../../errors.js'

/** A member as they appear beside something they made. */
export const memberCard = (id) => sql`(
  select json_build_object('id', card.id, 'handle', card.handle, 'displayName', card.display_name, 'avatarKey', card.avatar_key)
  from users card where card.id = ${id})`

export const CARD_COLUMNS = sql`person.id, person.handle, person.display_name, person.avatar_key`

export const profileColumns = (viewer) => sql`
  ${CARD_COLUMNS}, person.bio, person.created_at,
  (select count(*)::int from (${friendIdsOf(sql`person.id`)}) friend where friend.id <> all(${hiddenMemberIds(viewer)})) as friend_count`

export const readMe = (db, userId) => db.row(sql`
  select ${profileColumns(userId)}, person.dm_policy,
    (select count(*)::int from friendships where addressee_id = person.id and status = 'pending') as friend_request_count,
    (select count(*)::int from room_members join rooms room on room.id = room_id
      where user_id = person.id and status = 'invited' and ${canFindRoom(userId)}) as room_invite_count
  from users person where person.id = ${userId}`)

export const readByHandle = async (db, viewer, handle, columns = CARD_COLUMNS) => found(
  await db.row(sql`select ${columns} from users person where person.handle = ${handle} and ${canSeeMember(viewer, sql`person.id`)}`),
  'Nobody has that handle'
)

export const peoplePageQuery = z.object({ cursor: handleSchema.optional() })

/** A page of the people that `selection` gives, in the order of their handles. */
export async function readPeoplePage (db, selection, cursor = '') {
  const rows = await db.rows(sql`select * from (${selection}) people where handle > ${cursor} order by handle ${pageLimit}`)
  const items = rows.slice(0, PAGE_SIZE)
  return { items, next: rows.length > PAGE_SIZE ? items.at(-1).handle : null }
}
