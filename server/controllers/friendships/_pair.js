import sql from 'sql-template-tag'
import { isPair } from '../../access/people.js'
import { found } from '../../errors.js'

/** Puts changes between two members in order, so that no request or membership slips in beside a block. */
export const lockPair = (tx, one, other) => tx.rows(sql`
  select pg_advisory_xact_lock(uuid_hash(least(${one}::uuid, ${other}::uuid)), uuid_hash(greatest(${one}::uuid, ${other}::uuid)))`)

export const requireFriendship = async (tx, userId, id) =>
  found(await tx.row(sql`select * from friendships where id = ${id} and ${userId} in (requester_id, addressee_id) for update`))

/** Circles hold only friends, so each also leaves the other's. */
export async function endFriendship (tx, one, other) {
  await tx.rows(sql`delete from friendships where ${isPair(one, other)}`)
  await tx.rows(sql`
    delete from circle_members using circles
    where circles.id = circle_id and ((owner_id = ${one} and user_id = ${other}) or (owner_id = ${other} and user_id = ${one}))`)
}
