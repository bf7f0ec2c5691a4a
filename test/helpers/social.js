import sql from 'sql-template-tag'
import { ok, publishPost, submitPost, upload } from '../../dev/apiClient.js'
import { publish } from '../../server/publishing/publish.js'
import { makePhoto } from './footage.js'

export { befriend } from '../../dev/apiClient.js'

/** A room with `members` already in it. */
export async function makeRoom (owner, { members = [], ...fields } = {}) {
  const room = await ok(owner.post('/rooms', { name: 'Room', ...fields }))
  for (const member of members) {
    await ok(owner.post(`/rooms/${room.id}/invites`, { handle: member.handle }))
    await ok(member.post(`/rooms/${room.id}/join`))
  }
  return room
}

export const uploadPhoto = async (member, look) => upload(member, await makePhoto(look), { kind: 'image' })

/** A real photo post, which needs a server with a worker. */
export async function postPhoto (member, fields, look) {
  const clips = [{ mediaKey: await uploadPhoto(member, look), inMs: 0, outMs: 1000 }]
  return publishPost(member, { kind: 'photo', project: { clips }, ...fields })
}

export const addRoomPhoto = async (member, room, look) =>
  member.post(`/rooms/${room.id}/media`, { mediaKey: await uploadPhoto(member, look), kind: 'photo' })

export const statusOf = async (call) => (await call).status

/** Every item of a list, through all of its pages. */
export async function listAll (member, url, params) {
  const { items, next } = await ok(member.get(url, { params }))
  return next ? [...items, ...await listAll(member, url, { ...params, cursor: next })] : items
}

export const listIds = async (...list) => (await listAll(...list)).map((item) => item.id)

const READY_MADE = {
  picture: { bytes: Buffer.from('the video'), kind: 'video', contentType: 'video/mp4' },
  thumbnail: { bytes: Buffer.from('the thumbnail'), kind: 'image', contentType: 'image/jpeg' },
  durationSec: 1,
  width: 1080,
  height: 1920
}

/** Posting on a server that has no worker: `finish` publishes ready-made bytes in place of a render. */
export function postingWithoutRender (server) {
  const store = (member) => server.media.put({ bytes: Buffer.from('footage'), kind: 'video', ownerId: member.id })

  /** `sources` are the posts to remix. Without any, the post is made of a new upload. */
  async function submit (member, { sources = [], ...fields } = {}) {
    const origins = sources.length ? sources.map(({ id }) => ({ sourcePostId: id })) : [{ mediaKey: await store(member) }]
    const clips = origins.map((origin) => ({ ...origin, inMs: 0, outMs: 1000 }))
    return submitPost(member, { project: { clips }, allowRemix: true, ...fields })
  }

  async function finish (member, { id }) {
    await publish(server, await server.db.row(sql`select id, author_id, edit from posts where id = ${id}`), READY_MADE)
    return ok(member.get(`/posts/${id}`))
  }

  return { store, submit, finish, post: async (member, fields) => finish(member, await ok(submit(member, fields))) }
}
