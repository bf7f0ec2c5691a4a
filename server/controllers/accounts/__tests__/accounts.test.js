import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sql from 'sql-template-tag'
import { startTestServer } from '../../../../test/helpers/server.js'

const server = await startTestServer()
after(server.stop)

test('a handle is unique in any case', async () => {
  const first = await server.guest.post('/accounts', { handle: 'Mira_9', displayName: 'Mira' })
  assert.equal(first.status, 201)
  assert.equal(first.data.phrase.split(' ').length, 12)

  const second = await server.guest.post('/accounts', { handle: 'MIRA_9', displayName: 'Other' })
  assert.deepEqual([second.status, second.data.message], [409, 'That handle is taken'])
})

test('a bad handle or name is refused with its rule', async () => {
  for (const handle of ['ab', 'a'.repeat(21), 'with space', 'é_é_é', 7]) {
    const { status, data } = await server.guest.post('/accounts', { handle, displayName: 'Name' })
    assert.equal(status, 400)
    assert.match(data.message, /3 to 20/)
  }
  const family = '👨‍👩‍👧‍👦'
  assert.equal((await server.guest.post('/accounts', { handle: 'forty', displayName: family.repeat(40) })).status, 201)
  assert.equal((await server.guest.post('/accounts', { handle: 'forty_one', displayName: family.repeat(41) })).status, 400)
  assert.equal((await server.guest.post('/accounts', { handle: 'blank', displayName: '  ' })).status, 400)
})

test('a phrase restores its account however it is typed', async () => {
  const member = await server.member()
  const words = member.phrase.split(' ')
  const typings = [member.phrase.toUpperCase(), `  ${words.join(',  ')}\r\n`, words.map((word, index) => `${index + 1}. ${word}`).join('\n')]
  for (const phrase of typings) {
    const { status, data } = await server.guest.post('/accounts/restore', { phrase })
    assert.deepEqual([status, data.userId], [200, member.id])
  }
})

test('any wrong phrase is not recognised', async () => {
  const member = await server.member()
  for (const phrase of ['', 'hello', `${member.phrase} extra`]) {
    const { status, data } = await server.guest.post('/accounts/restore', { phrase })
    assert.deepEqual([status, data.message], [404, 'Phrase not recognised'])
  }
})

test('signing out ends that session', async () => {
  const member = await server.member()
  assert.equal((await member.delete('/session')).status, 204)
  assert.equal((await member.delete('/session')).status, 401)
})

test('phrases and tokens are stored as hashes', async () => {
  const member = await server.member()
  const { phraseHash, tokenHash } = await server.db.row(sql`
    select phrase_hash, token_hash from recovery_credentials join sessions using (user_id) where user_id = ${member.id}`)
  assert.deepEqual([phraseHash.length, tokenHash.length], [32, 32])
  assert.notEqual(tokenHash.toString('base64url'), member.token)
})
