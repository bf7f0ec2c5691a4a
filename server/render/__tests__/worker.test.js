import { vibeEditSchema } from '@sotto/core/edit/schema'
import assert from 'node:assert/strict'
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'
import sql from 'sql-template-tag'
import { download, ok, publishPost, settled, submitPost, upload } from '../../../dev/apiClient.js'
import { goOnline } from '../../../test/helpers/chat.js'
import { eventually } from '../../../test/helpers/eventually.js'
import { makeClip, makePhoto, makeTone } from '../../../test/helpers/footage.js'
import { plaintextUnder } from '../../../test/helpers/plaintext.js'
import renderPost from '../../jobs/tasks/renderPost.js'
import { withGateway } from '../../media/gateway.js'
import { render } from '../index.js'
import { audio, author, clipOf, failed, image, server, video } from './_studio.js'

const clip = await makeClip({ seconds: 2, hz: 440 })

test('no plain media is on the disk during or after a render, and the uploads are then deleted', async (t) => {
  const uploads = [await video(clip), await image(makePhoto()), await image(makePhoto({ format: 'png' })), await audio(makeTone())]
  const sharedTemp = tmpdir()
  const ownTemp = process.env.TMPDIR = await mkdtemp(path.join(sharedTemp, 'sotto-scan-'))
  t.after(() => {
    process.env.TMPDIR = sharedTemp
    return rm(ownTemp, { recursive: true })
  })

  const clips = [clipOf(uploads[0], 2000), clipOf(uploads[1])]
  const project = { clips, overlays: [{ type: 'text', imageKey: uploads[2] }], musicKey: uploads[3] }
  let post = await ok(submitPost(author, { project }))
  while (post.status === 'processing') {
    post = await ok(author.get(`/posts/${post.id}`))
    assert.deepEqual([await readdir(ownTemp), await plaintextUnder(server.settings.mediaDir)], [[], []])
  }

  await writeFile(path.join(ownTemp, 'decoy'), await download(author, post.mediaKey))
  assert.deepEqual(await plaintextUnder(ownTemp), ['decoy'])
  assert.deepEqual(await server.media.find(sql`key = any(${uploads}::uuid[])`), [])
})

test('the gateway serves ranges, and only at the addresses it gave out', () => withGateway(async ({ urlOfBytes }) => {
  const url = urlOfBytes(Buffer.from('0123456789'))
  assert.equal(await (await fetch(url, { headers: { Range: 'bytes=7-' } })).text(), '789')
  assert.equal((await fetch(new URL('/', url))).status, 404)
}))

test('one member’s long queue does not hold up another’s post', async () => {
  const other = await server.member()
  const otherKey = await upload(other, clip)
  const keys = await Promise.all(Array.from({ length: 6 }, () => video(clip)))
  const queue = await Promise.all(keys.map((key) => ok(submitPost(author, { project: { clips: [clipOf(key, 300)] } }))))
  await publishPost(other, { project: { clips: [clipOf(otherKey)] } })

  const meanwhile = await Promise.all(queue.map((post) => ok(author.get(`/posts/${post.id}`))))
  assert.ok(meanwhile.filter((post) => post.status === 'processing').length >= 3)
  for (const post of meanwhile) assert.equal((await settled(author, post)).status, 'published')
})

test('a full disk fails the post at once, and so does a job that keeps killing its worker', async (t) => {
  const put = t.mock.method(server.media, 'put', () => Promise.reject(Object.assign(new Error('Full'), { code: 'ENOSPC' })))
  t.mock.method(server.log, 'error', () => {})
  const post = await failed({ clips: [clipOf(await video(clip))] })
  assert.match(post.failure, /storage is full/)
  put.mock.restore()

  await server.db.rows(sql`update posts set status = 'processing' where id = ${post.id}`)
  await renderPost({ ...server, job: { attempts: 4 }, payload: { postId: post.id } })
  assert.match((await ok(author.get(`/posts/${post.id}`))).failure, /on our side/)
  assert.equal((await settled(author, await ok(author.post(`/posts/${post.id}/retry`)))).status, 'published')
})

test('a render reports its progress, and stops when it is aborted', async () => {
  const [file] = await server.media.find(sql`key = ${await video(clip)}`)
  const edit = vibeEditSchema.parse({ clips: Array.from({ length: 60 }, () => clipOf(file.key, 100, { volume: 0 })) })
  const stopper = new AbortController()
  const reports = []
  function onProgress (progress) {
    if (reports.push(progress) === 2) stopper.abort()
  }
  const sources = new Map([[file.key, file]])
  await assert.rejects(render({ kind: 'vibe', edit, sources, onProgress, signal: stopper.signal }), { name: 'AbortError' })
  assert.deepEqual(reports.slice(0, 2), [1 / 60, 2 / 60])
})

test('the author, and nobody else, hears when a post is published or fails', async () => {
  const [mine, theirs] = await Promise.all([author, await server.member()].map(goOnline))
  const good = await publishPost(author, { project: { clips: [clipOf(await video(clip))] } })
  const bad = await failed({ clips: [clipOf(await audio(makeTone()))] })
  await eventually(() => mine.heard('post:settled').some(({ postId }) => postId === bad.id))
  assert.deepEqual(mine.heard('post:settled'), [{ postId: good.id }, { postId: bad.id }])
  assert.deepEqual(theirs.heard('post:settled'), [])
})
