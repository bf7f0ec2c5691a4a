import assert from 'node:assert/strict'
import { test } from 'node:test'
import sql from 'sql-template-tag'
import { apiClient, ok } from '../../../dev/apiClient.js'
import { startServerProcess } from '../../../test/helpers/processes.js'
import { createTestStorage } from '../../../test/helpers/server.js'
import { listAll } from '../../../test/helpers/social.js'
import { createLog } from '../../log.js'
import { openSession } from '../../sessions.js'
import { connect } from '../connect.js'
import { migrate } from '../migrate.js'

const MIGRATIONS_IN_0_1 = 6

test('a room stored by 0.1.0 keeps its members and its counts, and can be found', async (t) => {
  const storage = await createTestStorage()
  t.after(storage.remove)
  await migrate(storage.databaseUrl, MIGRATIONS_IN_0_1)
  const db = connect(storage.databaseUrl, createLog())
  await db.pool.query(`
    insert into users (handle, display_name) select 'member_' || n, 'Member' from generate_series(41, 10, -1) n;
    insert into rooms (owner_id, name, visibility) select id, 'Kite club', 'public' from users where handle = 'member_10';
    insert into room_members (room_id, user_id, role, status)
    select rooms.id, users.id, case when users.id = owner_id then 'owner' else 'member' end,
      case when handle < 'member_40' then 'active' else 'invited' end from rooms, users`)
  const { token } = await openSession(db, (await db.row(sql`select owner_id from rooms`)).ownerId)
  await db.close()

  const server = await startServerProcess(storage)
  try {
    const owner = apiClient(server.url, token)
    const [room] = (await ok(owner.get('/rooms?search=kite'))).items
    assert.deepEqual([room.memberCount, room.inviteCount, room.requestCount], [30, 2, 0])
    const handles = (await listAll(owner, `/rooms/${room.id}/members`)).map(({ handle }) => handle)
    assert.deepEqual(handles, Array.from({ length: 30 }, (_, index) => `member_${10 + index}`))
  } finally {
    await server.stop()
  }
})
