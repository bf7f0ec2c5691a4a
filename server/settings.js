import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createSecureContext } from 'node:tls'
import * as z from 'zod'
import { SetupError } from './setupError.js'

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/

const rule = (name, what) => `Set ${name} to ${what}.`

function readTls (env) {
  try {
    const tls = { cert: readFileSync(env.TLS_CERT), key: readFileSync(env.TLS_KEY) }
    createSecureContext(tls)
    return tls
  } catch (cause) {
    throw new SetupError(rule('TLS_CERT and TLS_KEY', 'a certificate and its key, as paths of PEM files'), { cause })
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z.string(rule('DATABASE_URL', 'PostgreSQL’s address, such as postgres://user:password@host/sotto')).regex(/^postgres(ql)?:\/\//),
  ENCRYPTION_KEY: z.string(rule('ENCRYPTION_KEY', '64 hex digits, such as the output of "openssl rand -hex 32"')).regex(/^[0-9a-f]{64}$/i),
  MEDIA_DIR: z.string().default('stored-media'),
  PORT: z.coerce.number(rule('PORT', 'a number from 0 to 65535')).int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  // "true" trusts private addresses only: trusting every hop would let a client name its own address.
  TRUST_PROXY: z.union([z.stringbool().transform((isOn) => isOn && 'loopback,uniquelocal'), z.string()]).default(false),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: rule('SMTP_URL', 'an address such as smtps://user:password@host') }).optional(),
  OPERATOR_EMAIL: z.email(rule('OPERATOR_EMAIL', 'an e-mail address')).optional()
})
  .refine((env) => !env.SMTP_URL === !env.OPERATOR_EMAIL, 'Set both SMTP_URL and OPERATOR_EMAIL, or neither.')
  .refine((env) => env.TLS_CERT || env.TRUST_PROXY || LOOPBACK.test(env.HOST),
    'To listen beyond this machine, set TLS_CERT and TLS_KEY, or set TRUST_PROXY if a proxy provides TLS.')

export function readSettings (environment) {
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)))
  if (error) throw new SetupError(error.issues[0].message)
  return {
    databaseUrl: env.DATABASE_URL,
    encryptionKey: Buffer.from(env.ENCRYPTION_KEY, 'hex'),
    mediaDir: path.resolve(env.MEDIA_DIR),
    port: env.PORT,
    host: env.HOST,
    tls: (env.TLS_CERT ?? env.TLS_KEY) && readTls(env),
    trustProxy: env.TRUST_PROXY,
    smtpUrl: env.SMTP_URL,
    operatorEmail: env.OPERATOR_EMAIL,
    appOrigins: []
  }
}
