import { api, route } from '../api/client'

const KEEP_URL_MS = 60_000

export async function saveDocument ({ key, name }) {
  const href = URL.createObjectURL(await api.get(route`/media/${key}`, { responseType: 'blob', timeout: 0 }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS)
}
