import { UPLOAD_KINDS } from '@sotto/core/chat'
import { UPLOAD_LIMITS } from '@sotto/core/limits'
import sql from 'sql-template-tag'
import { found, tooLarge } from '../../errors.js'
import { requireUploads } from '../../media/attachments.js'
import { cleanUpload } from '../../media/clean.js'

const CLEANED_AS = { image: 'photo', video: 'video', voice: 'voice' }

/** What the others will receive: a document as it is, anything else as a clean copy. Sizes and lengths are measured here. */
export async function prepareAttachment (context, { type, key, name, peaks }) {
  const { db, media, userId } = context
  const fileAt = async (fileKey) => found((await media.find(sql`key = ${fileKey}`))[0])

  await requireUploads(db, userId, [key])
  const upload = await fileAt(key)
  const limit = UPLOAD_LIMITS[UPLOAD_KINDS[type]]
  if (upload.size > limit.max) throw tooLarge(limit.message)

  const stored = type === 'file' ? { key } : await cleanUpload(context, { ownerId: userId, key, as: CLEANED_AS[type] })
  return { type, ...stored, name: name || upload.name, sizeBytes: (await fileAt(stored.key)).size, peaks }
}
