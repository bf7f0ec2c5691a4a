import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { ok } from '../../../../dev/apiClient.js'
import { startTestServer } from '../../../../test/helpers/server.js'
import { befriend, listIds, postingWithoutRender, statusOf } from '../../../../test/helpers/social.js'
import renderPost from '../../../jobs/tasks/renderPost.js'

const server = await startTestServer({ hasWorker: false })
after(server.stop)
const { store, submit, finish, post } = postingWithoutRender(server)

const read = (member, { id }) => ok(member.get(`/posts/${id}`))
const statuses = (member, posts) => Promise.all(posts.map(({ id }) => statusOf(member.get(`/posts/${id}`))))

/** The remixer is a friend of everyone; `mutual` is the only other friend of the owner. */
async function friendsPost () {
  const [owner, remixer, mutual, outsider] = await Promise.all([1, 2, 3, 4].map(() => server.member()))
  const [friendship] = await Promise.all([owner, mutual, outsider].map((other) => befriend(remixer, other)))
  await befriend(owner, mutual)
  const unfriend = () => ok(owner.delete(`/friendships/${friendship.id}`))
  return { owner, remixer, mutual, outsider, unfriend, original: await post(owner, { audience: 'friends' }) }
}

test('private footage limits a remix whether it is a clip, a partner or the music', async () => {
  const { owner, remixer, mutual, outsider, original } = await friendsPost()
  const clip = async () => ({ mediaKey: await store(remixer), inMs: 0, outMs: 1000 })
  const projects = [
    { clips: [{ sourcePostId: original.id, inMs: 0, outMs: 1000 }] },
    { clips: [{ ...await clip(), partner: { sourcePostId: original.id, layout: 'side' } }] },
    { clips: [await clip()], musicPostId: original.id }
  ]
  for (const project of projects) {
    assert.equal(await statusOf(submit(remixer, { project, audience: 'public' })), 403)
    const remix = await post(remixer, { project, audience: 'friends' })
    const { sources, remixOfId } = await read(mutual, remix)
    assert.deepEqual([sources, remixOfId], [[{ postId: original.id, handle: owner.handle }], original.id])
    assert.deepEqual(await statuses(outsider, [remix]), [404])
    assert.equal(await statusOf(submit(remixer, { sources: [remix], audience: 'public' })), 403)
  }
})

test('a remixer who loses the original keeps only a placeholder to delete', async () => {
  const { remixer, mutual, original, unfriend } = await friendsPost()
  const remix = await post(remixer, { sources: [original], audience: 'friends' })
  await unfriend()
  const { isWithheld, mediaKey, thumbKey, sources } = await read(remixer, remix)
  assert.deepEqual([isWithheld, mediaKey, thumbKey, sources], [true, null, null, []])
  assert.equal(await statusOf(remixer.get(`/media/${remix.mediaKey}`)), 404)
  assert.equal(await statusOf(mutual.get(`/media/${remix.mediaKey}`)), 200)
  assert.equal(await statusOf(remixer.delete(`/posts/${remix.id}`)), 204)
})

test('a remix is not published if its source was hidden during the render', async () => {
  const { remixer, mutual, original, unfriend } = await friendsPost()
  const remix = await ok(submit(remixer, { sources: [original], audience: 'friends' }))
  await unfriend()
  await assert.rejects(finish(remixer, remix), /no longer available/)
  assert.deepEqual(await statuses(mutual, [remix]), [404])
})

test('turning remix off fails a waiting remix, leaves an old one, and a retry works once it is back on', async () => {
  const { owner, remixer, original } = await friendsPost()
  const fields = { sources: [original], audience: 'friends' }
  const [old, waiting] = [await post(remixer, fields), await ok(submit(remixer, fields))]
  const retry = (member) => member.post(`/posts/${waiting.id}/retry`)
  assert.equal(await statusOf(retry(remixer)), 409)

  await ok(owner.patch(`/posts/${original.id}`, { allowRemix: false }))
  await renderPost({ ...server, payload: { postId: waiting.id }, job: { attempts: 1 }, signal: new AbortController().signal })
  const { status, failure } = await read(remixer, waiting)
  assert.deepEqual([status, failure], ['failed', 'A Vibe in this remix does not allow remixing'])
  assert.deepEqual(await statuses(owner, [old, waiting]), [200, 404])
  assert.equal(await statusOf(retry(owner)), 404)

  await ok(owner.patch(`/posts/${original.id}`, { allowRemix: true }))
  const retried = await ok(retry(remixer))
  assert.deepEqual([retried.status, retried.failure], ['processing', null])
  assert.equal((await finish(remixer, waiting)).status, 'published')
})

test('a deleted original shows as removed, still limits its remixes, and can take them down later', async () => {
  const { owner, remixer, mutual, outsider, original } = await friendsPost()
  const child = await post(remixer, { sources: [original], audience: 'friends' })
  const grandchild = await post(mutual, { sources: [child], audience: 'friends' })
  await ok(owner.delete(`/posts/${original.id}`))
  const { sources, remixOfId } = await read(mutual, child)
  assert.deepEqual([sources, remixOfId], [[{ removed: true }], null])
  assert.deepEqual(await statuses(outsider, [child]), [404])

  await ok(remixer.delete(`/posts/${child.id}`))
  assert.deepEqual(await listIds(owner, '/me/deleted-originals'), [original.id])
  assert.equal(await statusOf(remixer.delete(`/posts/${original.id}?remixes=delete`)), 404)
  await ok(owner.delete(`/posts/${original.id}?remixes=delete`))
  assert.deepEqual(await statuses(mutual, [grandchild]), [404])
  assert.deepEqual(await listIds(owner, '/me/deleted-originals'), [])
})

test('no remix submitted or published during a take-down survives it', async () => {
  const { owner, remixer, original } = await friendsPost()
  const fields = { sources: [original], audience: 'friends' }
  const waiting = await ok(submit(remixer, fields))
  const racing = [finish(remixer, waiting), ...[1, 2, 3, 4].map(() => post(remixer, fields))]
  await Promise.all([Promise.allSettled(racing), ok(owner.delete(`/posts/${original.id}?remixes=delete`))])
  assert.deepEqual(await listIds(remixer, `/users/${remixer.handle}/posts`), [])
})
