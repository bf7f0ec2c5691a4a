import { MB } from '@sotto/core/limits'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'

export function formatDuration (ms) {
  const seconds = Math.round(ms / 1000)
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
}

export const formatAge = (time) =>
  Date.now() - new Date(time) < 60_000 ? 'just now' : formatDistanceToNowStrict(time, { addSuffix: true })

export const formatSize = (bytes) => bytes < MB ? `${Math.ceil(bytes / 1024)} KB` : `${Number((bytes / MB).toFixed(1))} MB`

export const formatCount = (count, noun, plural = `${noun}s`) => `${count.toLocaleString()} ${count === 1 ? noun : plural}`
