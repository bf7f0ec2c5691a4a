import sql from 'sql-template-tag'
import { seal, unseal } from '../sealing.js'
import { SetupError } from '../setupError.js'

const CONTEXT = 'key check'

export async function checkKey (db, encryptionKey) {
  await db.rows(sql`insert into key_check (sealed) values (${seal(encryptionKey, 'sotto', CONTEXT)}) on conflict do nothing`)
  const { sealed } = await db.row(sql`select sealed from key_check`)
  try {
    unseal(encryptionKey, sealed, CONTEXT)
  } catch {
    throw new SetupError('ENCRYPTION_KEY does not match the stored data: set it to the key that this database was first started with.')
  }
}
