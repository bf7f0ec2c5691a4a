import sql from 'sql-template-tag'
import { discardMedia } from '../../media/attachments.js'

// A phone that comes back later finds its upload gone and sends it again.
export default function sweepUploads ({ db }) {
  return db.transaction((tx) => discardMedia(tx, sql`attached_id is null and touched_at < now() - interval '3 days'`))
}
