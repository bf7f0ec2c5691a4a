import { sourcePostIdsOf, uploadKeysOf } from '@sotto/core/edit/sources'
import { Refusal } from '@sotto/core/limits'
import sql from 'sql-template-tag'
import { ApiError, found, storageFull } from '../../errors.js'
import { requireRemixable } from '../../publishing/checks.js'
import { announceSettled, isProcessing, publish } from '../../publishing/publish.js'
import { render } from '../../render/index.js'

const TRIES = 3
const PROGRESS_STEP = 0.02
const OUR_FAULT = 'Something went wrong on our side while making this post. Try again.'

/** Each id that the edit names (upload, post or track) with its stored file. */
async function openSources ({ db, media }, { authorId, edit }) {
  const named = [
    ...uploadKeysOf(edit).map((key) => ({ id: key, mediaKey: key })),
    ...await requireRemixable(db, authorId, sourcePostIdsOf(edit)),
    ...await db.rows(sql`select id, file_key as media_key from music_tracks where id = ${edit.musicTrackId}`)
  ]
  const files = await media.find(sql`key = any(${named.map((source) => source.mediaKey)}::uuid[])`)
  return new Map(named.map(({ id, mediaKey }) => [
    id, found(files.find((file) => file.key === mediaKey), 'Part of this post is no longer available')
  ]))
}

function progressReporter ({ db, log }, postId) {
  let reported = 0
  return (progress) => {
    if (progress - reported < PROGRESS_STEP) return
    reported = progress
    db.rows(sql`update posts set progress = greatest(progress, ${Math.min(progress, 0.99)}) where ${isProcessing(postId)}`)
      .catch((err) => log.warn({ err }, 'progress not saved'))
  }
}

/** The sentence that an error fails the post with, or null if another try may succeed. */
function reasonFor (err, { log, job }) {
  if (err instanceof Refusal || err instanceof ApiError) return err.message
  const isDiskFull = err.code === 'ENOSPC'
  if (!isDiskFull && job.attempts < TRIES) return null
  log.error({ err }, 'render failed')
  return isDiskFull ? storageFull().message : OUR_FAULT
}

export default async function renderPost (context) {
  const { db, job, signal, payload: { postId } } = context
  const post = await db.row(sql`select id, author_id, kind, edit from posts where ${isProcessing(postId)}`)
  if (!post) return
  async function fail (reason) {
    await db.rows(sql`update posts set status = 'failed', failure = ${reason} where ${isProcessing(postId)} returning ${announceSettled(post)}`)
  }
  // Only a job that killed its worker gets past its tries.
  if (job.attempts > TRIES) return fail(OUR_FAULT)

  try {
    const sources = await openSources(context, post)
    const onProgress = progressReporter(context, postId)
    await publish(context, post, await render({ kind: post.kind, edit: post.edit, sources, onProgress, signal }))
  } catch (err) {
    const reason = !signal.aborted && reasonFor(err, context)
    if (!reason) throw err
    await fail(reason)
  }
}
