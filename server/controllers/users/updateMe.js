import { profileSchema } from '@sotto/core/identity'
import sql from 'sql-template-tag'
import * as z from 'zod'
import { noSession } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { attach, discardMedia } from '../../media/attachments.js'
import { cleanUpload } from '../../media/clean.js'
import { readMe } from './_present.js'

async function replaceAvatar (tx, userId, { uploadKey, key }) {
  await discardMedia(tx, sql`attached_id = ${userId} or (key = ${uploadKey} and attached_id is null)`)
  if (key) await attach(tx, { ownerId: userId, keys: [key], type: 'avatar', id: userId })
  await tx.rows(sql`update users set avatar_key = ${key} where id = ${userId}`)
}

/** The cleaned copy of a new avatar, with a null key to remove the old one, or nothing if it stays. */
async function avatarChange (context) {
  const { db, userId, body: { avatarKey } } = context
  if (avatarKey === undefined || avatarKey === (await readMe(db, userId)).avatarKey) return null
  const key = avatarKey && (await cleanUpload(context, { ownerId: userId, key: avatarKey, as: 'avatar' })).key
  return { uploadKey: avatarKey, key }
}

export default operation({
  route: 'PATCH /me',
  body: profileSchema.extend({ dmPolicy: z.enum(['everyone', 'friends']), avatarKey: z.guid().nullable() }).partial(),
  async run (context) {
    const { db, userId, body } = context
    const avatar = await avatarChange(context)
    return db.transaction(async (tx) => {
      const isLive = await tx.row(sql`
        update users set display_name = coalesce(${body.displayName}, display_name), bio = coalesce(${body.bio}, bio),
          dm_policy = coalesce(${body.dmPolicy}, dm_policy)
        where id = ${userId} and deleted_at is null returning 1`)
      if (!isLive) throw noSession()
      if (avatar) await replaceAvatar(tx, userId, avatar)
      return readMe(tx, userId)
    })
  }
})
