import sql from 'sql-template-tag'
import { conflict, notFound } from '../errors.js'
import { enqueue } from '../jobs/enqueue.js'

/** Locks a member's finished, unused uploads and gives their rows. Only its uploader may use a key, once. */
export async function requireUploads (tx, ownerId, keys) {
  const uploads = await tx.rows(sql`
    select key, kind, size, received, attached_id from media
    where key = any(${keys}::uuid[]) and owner_id is not distinct from ${ownerId} order by key for update`)
  if (uploads.length < new Set(keys).size) throw notFound('An upload is missing. Upload it again.')
  if (uploads.some((upload) => upload.attachedId)) throw conflict('An upload is already in use. Upload it again.')
  if (uploads.some((upload) => upload.received < upload.size)) throw conflict('An upload has not finished yet')
  return uploads
}

/** Ties uploads to the one thing whose audience may then read them. */
export async function attach (tx, { ownerId, keys, type, id }) {
  const uploads = await requireUploads(tx, ownerId, keys)
  await tx.rows(sql`update media set attached_type = ${type}, attached_id = ${id} where key = any(${keys}::uuid[])`)
  return uploads
}

/** Deletes the matching rows, and with them the files' keys. A job then frees the disk. */
export async function discardMedia (tx, condition) {
  const rows = await tx.rows(sql`delete from media where ${condition} returning key`)
  if (rows.length) await enqueue(tx, 'eraseFiles', { keys: rows.map((row) => row.key) })
}
