import { sourcePostIdsOf, uploadKeysOf } from '@sotto/core/edit/sources'
import { Refusal } from '@sotto/core/limits'
import sql from 'sql-template-tag'
import { ApiError, found } from '../../errors.js'
import { requireRemixable } from '../../publishing/checks.js'
import { isProcessing, publish } from '../../publishing/publish.js'
import { render } from '../../render/index.js'

const TRIES = 3
const PROGRESS_STEP = 0.02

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

export default async function renderPost (context) {
  const { db, log, job, signal, payload: { postId } } = context
  const post = await db.row(sql`select id, author_id, kind, edit from posts where ${isProcessing(postId)}`)
  if (!post) return
  const fail = (reason) => db.rows(sql`update posts set status = 'failed', failure = ${reason} where ${isProcessing(postId)}`)
  try {
    const sources = await openSources(context, post)
    const onProgress = progressReporter(context, postId)
    await publish(context, post, await render({ kind: post.kind, edit: post.edit, sources, onProgress, signal }))
  } catch (err) {
    if (signal.aborted) throw err
    if (err instanceof Refusal || err instanceof ApiError) {
      await fail(err.message)
      return
    }
    if (job.attempts < TRIES) throw err
    log.error({ err }, 'render failed')
    await fail('Something went wrong on our side while making this post. Try again.')
  }
}
