import sql from 'sql-template-tag'
import { operation } from '../../http/operation.js'

export default operation({
  route: 'GET /music',
  run: async ({ db }) => ({
    items: await db.rows(sql`
      select id, title, mood, duration_sec, file_key, bpm, beats_ms, peaks from music_tracks order by mood, title`),
    next: null
  })
})
