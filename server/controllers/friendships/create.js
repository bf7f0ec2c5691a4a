import sql from 'sql-template-tag'
import * as z from 'zod'
import { canSeeMember, isPair } from '../../access/people.js'
import { found, invalid } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { lockPair } from './_pair.js'

export default operation({
  route: 'POST /friendships',
  status: 201,
  body: z.object({ addresseeId: z.guid().toLowerCase() }),
  run: ({ db, userId, body: { addresseeId } }) => db.transaction(async (tx) => {
    if (addresseeId === userId) throw invalid('You can’t add yourself as a friend')
    await lockPair(tx, userId, addresseeId)
    found(await tx.row(sql`select where ${canSeeMember(userId, addresseeId)}`))

    const pair = isPair(userId, addresseeId)
    await tx.rows(sql`delete from friendships where ${pair} and status = 'declined'`)
    // Asking someone who has already asked you is a yes.
    await tx.rows(sql`update friendships set status = 'accepted' where ${pair} and addressee_id = ${userId}`)
    return await tx.row(sql`select * from friendships where ${pair}`) ??
      tx.row(sql`insert into friendships (requester_id, addressee_id) values (${userId}, ${addresseeId}) returning *`)
  })
})
