import { hash, randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { homedir } from 'node:os'
import path from 'node:path'
import pino from 'pino'
import { readSettings } from '../server/settings.js'
import { start } from '../server/start.js'
import { ensureDatabase } from './database.js'
import { localMail } from './standIns/mail.js'

// The key and the media belong to the database, which outlives any one checkout.
function homeOf (databaseUrl) {
  const folder = path.join(homedir(), '.sotto-dev', hash('sha1', new URL(databaseUrl).pathname).slice(0, 8))
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  return folder
}

function keyIn (folder) {
  const file = path.join(folder, 'key')
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 })
  return readFileSync(file, 'utf8')
}

export async function startDevServer ({ appUrl, host }) {
  const databaseUrl = process.env.DATABASE_URL || await ensureDatabase('sotto_dev')
  const home = homeOf(databaseUrl)
  const settings = readSettings({ ENCRYPTION_KEY: keyIn(home), MEDIA_DIR: path.join(home, 'media'), ...process.env, DATABASE_URL: databaseUrl })
  const server = await start({
    settings: { ...settings, host, appOrigins: [appUrl, appUrl.replace('localhost', '127.0.0.1')], operatorEmail: 'operator@localhost' },
    log: pino({ level: 'warn' }),
    mail: localMail(({ subject, text }) => console.log(`\nMail to the operator: ${subject}\n${text}\n`))
  })
  return { ...server, home }
}
