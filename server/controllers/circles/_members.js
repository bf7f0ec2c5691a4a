import sql from 'sql-template-tag'
import { isPair } from '../../access/people.js'
import { invalid } from '../../errors.js'

export const CIRCLE_COLUMNS = sql`circles.*, array(select user_id from circle_members where circle_id = circles.id) as member_ids`

export const readCircle = (db, id) => db.row(sql`select ${CIRCLE_COLUMNS} from circles where id = ${id}`)

export async function setMembers (tx, { id, ownerId }, memberIds) {
  // The lock makes an unfriending wait, so that it finds these rows to remove.
  const friends = await tx.rows(sql`
    select from unnest(${memberIds}::uuid[]) as chosen (id)
    join friendships on ${isPair(ownerId, sql`chosen.id`)} and status = 'accepted' for share of friendships`)
  if (friends.length < memberIds.length) throw invalid('A circle can only hold your friends')
  await tx.rows(sql`delete from circle_members where circle_id = ${id}`)
  await tx.rows(sql`insert into circle_members (circle_id, user_id) select distinct ${id}::uuid, unnest(${memberIds}::uuid[])`)
}
