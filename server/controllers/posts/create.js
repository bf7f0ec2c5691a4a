import { musicIdOf, partsOf, sourcePostIdsOf, uploadKeysOf } from '@sotto/core/edit/sources'
import { newPostSchema } from '@sotto/core/post'
import sql from 'sql-template-tag'
import { canFindRoom, isMembersOnlyNow } from '../../access/rooms.js'
import { found, invalid } from '../../errors.js'
import { operation } from '../../http/operation.js'
import { attach } from '../../media/attachments.js'
import { assertAudienceAllowed, requireRemixable } from '../../publishing/checks.js'
import { queueRender } from '../../publishing/queueRender.js'
import { readPost } from './_present.js'

// A circle or room that the author can't see is stored as null, and so reads as missing.
function insertPost (tx, userId, body) {
  const { audience } = body
  return tx.row(sql`
    insert into posts (author_id, client_id, kind, edit, caption, audience, circle_id, room_id, members_only, allow_remix, allow_comments)
    values (
      ${userId}, ${body.clientId}, ${body.kind}, ${JSON.stringify(body.project)}, ${body.caption}, ${audience},
      (select id from circles where ${audience === 'circle'} and id = ${body.circleId} and owner_id = ${userId}),
      (select id from rooms room where ${audience === 'room'} and id = ${body.roomId} and ${canFindRoom(userId)}),
      ${isMembersOnlyNow(body.roomId)}, ${body.allowRemix}, ${body.allowComments})
    on conflict (author_id, client_id) do nothing
    returning id, author_id, audience in ('public', 'friends') or coalesce(circle_id, room_id) is not null as has_audience`)
}

async function linkSources (tx, post, edit) {
  const sourceIds = sourcePostIdsOf(edit)
  const sources = await requireRemixable(tx, post.authorId, sourceIds)
  await tx.rows(sql`
    insert into post_sources (post_id, source_id, position)
    select ${post.id}, id, position from unnest(${sourceIds}::uuid[]) with ordinality as source (id, position)`)
  await tx.rows(sql`
    insert into post_limits (post_id, limit_id)
    select ${post.id}::uuid, id from posts where id = any(${sourceIds}::uuid[]) and author_id <> ${post.authorId}
    union
    select ${post.id}::uuid, limit_id from post_limits where post_id = any(${sourceIds}::uuid[])`)

  const heard = edit.clips.flatMap(partsOf).filter((part) => part.volume > 0).map((part) => part.sourcePostId)
  const hasMusic = Boolean(musicIdOf(edit)) || sources.some((source) => source.hasMusic && heard.includes(source.id))
  await tx.rows(sql`update posts set has_music = ${hasMusic} where id = ${post.id}`)
}

async function linkTopics (tx, post, topicIds) {
  const linked = await tx.rows(sql`
    insert into post_topics (post_id, topic_id) select ${post.id}, id from topics where id = any(${topicIds}::uuid[]) returning 1`)
  if (linked.length < new Set(topicIds).size) throw invalid('One of those topics does not exist')
}

async function submit (tx, post, { project: edit, topicIds }) {
  found(post.hasAudience, 'That circle or room isn’t available')
  await linkSources(tx, post, edit)
  await assertAudienceAllowed(tx, post)
  await linkTopics(tx, post, topicIds)
  if (edit.musicTrackId) found(await tx.row(sql`select from music_tracks where id = ${edit.musicTrackId}`), 'That music isn’t available')
  await attach(tx, { ownerId: post.authorId, keys: uploadKeysOf(edit), type: 'edit', id: post.id })
  await queueRender(tx, post)
}

export default operation({
  route: 'POST /posts',
  status: 201,
  body: newPostSchema,
  run: ({ db, userId, body }) => db.transaction(async (tx) => {
    const post = await insertPost(tx, userId, body)
    if (post) await submit(tx, post, body)
    const { id } = post ?? await tx.row(sql`select id from posts where author_id = ${userId} and client_id = ${body.clientId}`)
    return readPost(tx, userId, id)
  })
})
