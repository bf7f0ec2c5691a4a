import { notify } from '../utils/notify'

export async function shareLink (path) {
  await navigator.clipboard.writeText(`${location.origin}${process.env.EXPO_BASE_URL}${path}`)
  notify('Link copied')
}
