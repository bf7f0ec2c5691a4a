import { REPORT_REASONS } from '@sotto/core/report'
import { pipeline } from 'node:stream/promises'
import sql from 'sql-template-tag'
import * as z from 'zod'
import { deleteAccount } from '../controllers/users/_deleteAccount.js'
import { streamFile } from '../media/store.js'
import { deletePosts } from '../publishing/deletePosts.js'
import { deleteRooms } from '../publishing/deleteRooms.js'
import { SetupError } from '../setupError.js'

const TARGETS = {
  post: { table: sql`posts`, takeDown: (tx, id) => deletePosts(tx, sql`id = ${id}`, { withRemixes: true }) },
  comment: { table: sql`comments`, takeDown: (tx, id) => tx.rows(sql`delete from comments where id = ${id}`) },
  user: { table: sql`users`, takeDown: (tx, id) => deleteAccount(tx, id, { withRemixes: true }) },
  room: { table: sql`rooms`, takeDown: (tx, id) => deleteRooms(tx, sql`id = ${id}`) }
}

const closeReports = (db, id) => db.rows(sql`delete from reports where target_id = ${id} returning 1`)

async function listReports ({ db }) {
  const reports = await db.rows(sql`
    select target_type, target_id, array_agg(distinct reason) as reasons, count(*)::int as count, coalesce(
      (select caption from posts where id = target_id),
      (select text from comments where id = reports.target_id),
      (select concat_ws(' / ', handle, display_name, bio) from users where id = target_id),
      (select concat_ws(' / ', name, description) from rooms where id = target_id)) as text
    from reports group by target_type, target_id order by min(created_at)`)
  for (const { targetType, targetId, reasons, count, text } of reports) {
    // %o escapes control characters, so that a member's text can't drive the terminal.
    console.log('%s %s, reported %d× (%s): %o', targetType, targetId, count, reasons.map((reason) => REPORT_REASONS[reason]).join('; '), text)
  }
  if (!reports.length) console.log('There are no open reports.')
}

async function writeMedia ({ media }, id) {
  const [file] = await media.find(sql`key = (select media_key from posts where id = ${id} and id in (select target_id from reports))`)
  if (!file) throw new SetupError('No reported post has that id.')
  await pipeline(streamFile(file), process.stdout)
}

async function takeDown ({ db }, type, id) {
  await db.transaction(async (tx) => {
    if (!await tx.row(sql`select from ${TARGETS[type].table} where id = ${id}`)) throw new SetupError(`No ${type} has that id.`)
    await TARGETS[type].takeDown(tx, id)
    await closeReports(tx, id)
  })
  console.log(`The ${type} is taken down.`)
}

const dismiss = async ({ db }, id) => console.log(`Reports dismissed: ${(await closeReports(db, id)).length}.`)

export const COMMANDS = {
  reports: { args: z.tuple([]), run: listReports },
  media: { args: z.tuple([z.guid()]), run: writeMedia },
  takedown: { args: z.tuple([z.enum(Object.keys(TARGETS)), z.guid()]), run: takeDown },
  dismiss: { args: z.tuple([z.guid()]), run: dismiss }
}
