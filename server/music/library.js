import { readFile } from 'node:fs/promises'
import path from 'node:path'
import sql from 'sql-template-tag'
import { attach } from '../media/attachments.js'
import { SetupError } from '../setupError.js'

export const CATALOGUE_PATH = path.join(import.meta.dirname, 'bundled/catalogue.json')

const slugOf = (title) => title.normalize().toLowerCase().replace(/\s+/g, '-')

export const bundledAudioPath = (title) => path.join(import.meta.dirname, `bundled/${slugOf(title)}.m4a`)

/** The tracks that the library lacks. Other processes that ask wait until this transaction ends. */
async function claimMissing (tx, tracks) {
  await tx.rows(sql`select pg_advisory_xact_lock(hashtext('music_tracks'))`)
  const present = new Set((await tx.rows(sql`select slug from music_tracks`)).map((row) => row.slug))
  return tracks.filter((track) => !present.has(slugOf(track.title)))
}

async function storeTrack ({ tx, media }, { title, mood, durationSec, bpm, beatsMs, peaks, bytes }) {
  const slug = slugOf(title)
  const key = await media.put({ ownerId: null, kind: 'audio', name: `${slug}.m4a`, contentType: 'audio/mp4', bytes })
  const knownSpelling = sql`select mood from music_tracks where lower(mood) = lower(${mood}) limit 1`
  const { id } = await tx.row(sql`
    insert into music_tracks (slug, title, mood, duration_sec, file_key, bpm, beats_ms, peaks)
    values (${slug}, ${title}, coalesce((${knownSpelling}), ${mood}), ${durationSec}, ${key}, ${bpm},
      ${JSON.stringify(beatsMs)}, ${JSON.stringify(peaks)})
    returning id`)
  await attach(tx, { ownerId: null, keys: [key], type: 'track', id })
}

export const installBundledTracks = ({ db, media }) => db.transaction(async (tx) => {
  const catalogue = JSON.parse(await readFile(CATALOGUE_PATH))
  for (const track of await claimMissing(tx, catalogue)) {
    await storeTrack({ tx, media }, { ...track, bytes: await readFile(bundledAudioPath(track.title)) })
  }
})

export const addTrack = ({ db, media }, track) => db.transaction(async (tx) => {
  const [missing] = await claimMissing(tx, [track])
  if (!missing) throw new SetupError(`Choose another title: the library already has “${track.title}”.`)
  await storeTrack({ tx, media }, track)
})
