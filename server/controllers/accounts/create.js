import { generateMnemonic } from '@scure/bip39'
import { wordlist } from '@scure/bip39/wordlists/english.js'
import { accountSchema } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import { conflict } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { hashSecret } from '../../sessions.js'
import { signIn } from './_signIn.js'

export default operation({
  route: 'POST /accounts',
  status: 201,
  config: { isPublic: true },
  body: accountSchema,
  run: ({ db, body, reply }) => db.transaction(async (tx) => {
    const user = await tx.row(sql`
      insert into users (handle, display_name) values (${body.handle}, ${body.displayName})
      on conflict (handle) do nothing returning id`)
    if (!user) throw conflict('That handle is taken')

    const phrase = generateMnemonic(wordlist)
    await tx.rows(sql`insert into recovery_credentials (user_id, phrase_hash) values (${user.id}, ${hashSecret(phrase)})`)
    return { ...await signIn(tx, reply, user.id), phrase }
  })
})
