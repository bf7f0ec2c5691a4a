import { connect } from './db/connect.js'
import { migrate } from './db/migrate.js'
import { createMediaStore } from './media/store.js'
import { installBundledTracks } from './music/library.js'

/** What every operation and task receives. An entry point hands in `settings`, `log` and `mail`. */
export async function openServices (handedIn) {
  const { settings, log } = handedIn
  await migrate(settings.databaseUrl)
  const db = connect(settings.databaseUrl, log)
  const media = createMediaStore({ db, settings })
  await installBundledTracks({ db, media })
  return { ...handedIn, db, media }
}
