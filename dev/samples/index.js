import { existsSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import sql from 'sql-template-tag'
import { ok, signUp } from '../apiClient.js'
import { buildCommunity } from './community.js'
import { postSampleVibes } from './vibes.js'

const MEMBERS = [
  { handle: 'night_shift', displayName: 'Night Shift', bio: 'A sample member. Roads and courts after dark.' },
  { handle: 'slow_tide', displayName: 'Slow Tide', bio: 'A sample member. Never in a hurry.' },
  { handle: 'corner_table', displayName: 'Corner Table', bio: 'A sample member. Always hungry.' }
]

async function join (url, { handle, displayName, bio }) {
  const member = await signUp(url, handle, displayName)
  await ok(member.patch('/me', { bio }))
  return member
}

/** Fills an empty database through the real API, and gives the sample members' handles and phrases. */
export async function ensureSamples ({ url, home, services: { db } }) {
  const phrasesFile = path.join(home, 'phrases.json')
  if (!await db.row(sql`select from users limit 1`)) {
    console.log('Making sample Vibes. This happens once.')
    const members = await Promise.all(MEMBERS.map((member) => join(url, member)))
    await writeFile(phrasesFile, JSON.stringify(members, ['handle', 'phrase']))
    const byHandle = Object.fromEntries(members.map((member) => [member.handle, member]))
    await buildCommunity(byHandle, await postSampleVibes(byHandle))
  }
  return existsSync(phrasesFile) ? JSON.parse(await readFile(phrasesFile)) : []
}
