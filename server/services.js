import { access, constants, mkdir } from 'node:fs/promises'
import { checkKey } from './db/checkKey.js'
import { connect } from './db/connect.js'
import { explainDatabaseError } from './db/explainError.js'
import { migrate } from './db/migrate.js'
import { assertFfmpegReady } from './media/ffmpegCheck.js'
import { createMediaStore } from './media/store.js'
import { installBundledTracks } from './music/library.js'
import { SetupError } from './setupError.js'

const checkMediaDir = (folder) => mkdir(folder, { recursive: true }).then(() => access(folder, constants.W_OK)).catch((cause) => {
  throw new SetupError('Set MEDIA_DIR to a folder that Sotto may write to.', { cause })
})

/** What every operation and task receives. An entry point hands in `settings`, `log` and `mail`. */
export async function openServices (handedIn) {
  const { settings, log } = handedIn
  await Promise.all([checkMediaDir(settings.mediaDir), assertFfmpegReady()])
  await migrate(settings.databaseUrl).catch(explainDatabaseError)
  const db = connect(settings.databaseUrl, log)
  await checkKey(db, settings.encryptionKey)
  const media = createMediaStore({ db, settings })
  await installBundledTracks({ db, media })
  return { ...handedIn, db, media }
}
