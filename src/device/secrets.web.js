import { createStore, del, get, set } from 'idb-keyval'

const vault = createStore('sotto-secrets', 'secrets')

export async function readSecret (name) {
  const entry = await get(name, vault)
  if (!entry) return null
  return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv: entry.iv }, entry.key, entry.sealed))
}

export async function writeSecret (name, text) {
  const isExtractable = false
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, isExtractable, ['encrypt', 'decrypt'])
  const iv = crypto.getRandomValues(new Uint8Array(12))
  const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(text))
  await set(name, { key, iv, sealed }, vault)
}

export const removeSecret = (name) => del(name, vault)
