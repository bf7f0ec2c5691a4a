import * as z from 'zod'
import { clearMediaCookie } from '../../http/authenticate.js'
import { operation } from '../../http/operation.js'
import { deleteAccount } from './_deleteAccount.js'

export default operation({
  route: 'DELETE /me',
  query: z.object({ remixes: z.literal('delete').optional() }),
  async run ({ db, userId, query, reply }) {
    await db.transaction((tx) => deleteAccount(tx, userId, { withRemixes: Boolean(query.remixes) }))
    clearMediaCookie(reply)
  }
})
