import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

export const SEAL_OVERHEAD = NONCE_BYTES + TAG_BYTES

/** Nonce, ciphertext and tag. `context` is authenticated, so sealed bytes can't be moved elsewhere. */
export function sealInParts (key, plain, context) {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(context))
  const ciphertext = cipher.update(plain)
  cipher.final()
  return [nonce, ciphertext, cipher.getAuthTag()]
}

export const seal = (key, plain, context) => Buffer.concat(sealInParts(key, plain, context))

/** Throws unless key, context and every byte are as they were sealed. */
export function unseal (key, sealed, context) {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES })
  decipher.setAAD(Buffer.from(context)).setAuthTag(sealed.subarray(-TAG_BYTES))
  const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES))
  decipher.final()
  return plain
}
