import { createTransport } from 'nodemailer'
import { createLog } from './log.js'
import { readSettings } from './settings.js'

/** The mail interface, `send({ to, subject, text })`, over SMTP. */
function smtpMail ({ smtpUrl, operatorEmail }) {
  const transport = createTransport(smtpUrl, { from: operatorEmail })
  return { send: (message) => transport.sendMail(message) }
}

/** What the production entry points hand in. */
export function fromEnvironment () {
  const settings = readSettings(process.env)
  return { settings, log: createLog(), mail: settings.smtpUrl && smtpMail(settings) }
}
