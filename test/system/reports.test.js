import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { after, test } from 'node:test'
import { promisify } from 'node:util'
import { SMTPServer } from 'smtp-server'
import { ok, publishPost, upload } from '../../dev/apiClient.js'
import { eventually } from '../helpers/eventually.js'
import { makePhoto } from '../helpers/footage.js'
import { environmentOf, ROOT, startServerProcess } from '../helpers/processes.js'
import { createTestStorage } from '../helpers/server.js'

const inbox = []
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, session, done) => text(stream).then((message) => inbox.push(message)).then(() => done())
})
await once(smtp.listen(0, '127.0.0.1'), 'listening')

const storage = await createTestStorage()
const server = await startServerProcess(storage, {
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, OPERATOR_EMAIL: 'operator@example.com'
})
after(() => server.kill().then(storage.remove).then(() => smtp.close()))

async function operate (...args) {
  const options = { cwd: ROOT, env: environmentOf(storage), encoding: 'latin1' }
  return (await promisify(execFile)(process.execPath, ['server/operator/index.js', ...args], options)).stdout
}

const [author, reporter] = [await server.member('author'), await server.member('reporter')]
const postPhoto = async (fields) =>
  publishPost(author, { kind: 'photo', project: { clips: [{ mediaKey: await upload(author, await makePhoto(), { kind: 'image' }) }] }, ...fields })
const report = (targetType, { id }) => reporter.post('/reports', { targetType, targetId: id, reason: 'spam' })

test('a report is mailed to the operator without content, listed, and taken down', async () => {
  const post = await postPhoto({ caption: 'Buy \u001b[2J now' })
  assert.equal((await report('post', post)).status, 201)
  assert.equal((await report('post', post)).status, 201)

  const mail = await eventually(() => inbox[0])
  assert.match(mail, /^To: operator@example.com/m)
  assert.ok(mail.replaceAll('=\r\n', '').includes(`takedown post ${post.id}`))
  assert.doesNotMatch(mail, /Buy|author_|reporter_/)

  assert.match(await operate('reports'), /reported 1.*Spam or a scam.*'Buy \\x1B\[2J now'/)
  assert.ok((await operate('media', post.id)).startsWith('\xff\xd8'))
  await operate('takedown', 'post', post.id)
  assert.equal((await author.get(`/posts/${post.id}`)).status, 404)
  assert.match(await operate('reports'), /no open reports/)
})

test('what a member cannot see cannot be reported, nor opened by the operator', async () => {
  const hidden = await postPhoto({ audience: 'friends' })
  const comment = await ok(author.post('/comments', { targetType: 'post', targetId: hidden.id, text: 'Just us' }))
  assert.equal((await report('post', hidden)).status, 404)
  assert.equal((await report('comment', comment)).status, 404)
  await assert.rejects(operate('media', hidden.id), /No reported post/)
})

test('a comment, a room and a member can each be reported and taken down', async () => {
  const room = await ok(author.post('/rooms', { name: 'Deals', visibility: 'public' }))
  const comment = await ok(author.post('/comments', { targetType: 'room', targetId: room.id, text: 'Cheap' }))
  for (const [type, target] of Object.entries({ comment, room, user: author })) assert.equal((await report(type, target)).status, 201)

  await operate('takedown', 'comment', comment.id)
  assert.deepEqual((await ok(reporter.get(`/comments?targetType=room&targetId=${room.id}`))).items, [])
  await operate('takedown', 'room', room.id)
  assert.equal((await reporter.get(`/rooms/${room.id}`)).status, 404)
  assert.match(await operate('dismiss', author.id), /dismissed: 1/)
  await operate('takedown', 'user', author.id)
  assert.equal((await author.get('/me')).status, 401)
})
