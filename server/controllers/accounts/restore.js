import { phraseWords } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import * as z from 'zod'
import { found } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { hashSecret } from '../../sessions.js'
import { signIn } from './_signIn.js'

export default operation({
  route: 'POST /accounts/restore',
  config: { isPublic: true },
  body: z.object({ phrase: z.string() }),
  run: ({ db, body, reply }) => db.transaction(async (tx) => {
    const phraseHash = hashSecret(phraseWords(body.phrase).join(' '))
    // The lock makes an account's deletion wait, so it ends this session too.
    const credential = await tx.row(sql`select user_id from recovery_credentials where phrase_hash = ${phraseHash} for share`)
    const { userId } = found(credential, 'Phrase not recognised')
    return signIn(tx, reply, userId)
  })
})
