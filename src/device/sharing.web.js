import { api } from '../api/client'
import { notify } from '../utils/notify'

const DOWNLOAD_GRACE_MS = 60_000

const fetchFile = async ({ uri, name, mimeType }) =>
  new File([await api.get(uri, { responseType: 'blob', timeout: 0 })], name, { type: mimeType })

function download (file) {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS)
}

/** Many desktop browsers have no share sheet, and the rest open it only moments after a tap. Then the file is downloaded. */
export async function shareFile (remote) {
  const file = await fetchFile(remote)
  try {
    await navigator.share({ files: [file] })
  } catch (error) {
    if (error.name === 'AbortError') return
    download(file)
    notify('Downloaded, so you can share the file')
  }
}

export async function saveToLibrary (remote) {
  download(await fetchFile(remote))
  return true
}
