import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { getPriority, setPriority } from 'node:os'
import { pipeline } from 'node:stream/promises'

const TIME_LIMIT_MS = 10 * 60_000
const LOG_TAIL = 8000
// Below the server's own priority, so the API answers while every core encodes.
const NICENESS = 5
const CONTAINERS = 'mov,matroska,avi,mp3,aac,wav,aiff,caf,flac,ogg,amr'

/** FFmpeg gave up on its input, or ran out of time on it. */
export class FfmpegError extends Error {
  name = 'FfmpegError'
}

async function run (command, args, { signal, input = [] }) {
  signal?.throwIfAborted()
  // Without `no_proxy`, FFmpeg would fetch the gateway's addresses through the machine's proxy.
  const env = { ...process.env, no_proxy: '*' }
  const child = spawn(command, args.map(String), { env, signal, timeout: TIME_LIMIT_MS, killSignal: 'SIGKILL' })
  if (child.pid) setPriority(child.pid, Math.max(NICENESS, getPriority()))
  let log = ''
  child.stderr.on('data', (text) => { log = (log + text).slice(-LOG_TAIL) })
  // A child that stops reading says why with its exit code.
  pipeline(input, child.stdin).catch(() => {})
  const [[code], chunks] = await Promise.all([once(child, 'close'), child.stdout.toArray()])
  if (code === null && !child.killed) throw new Error(`${command} was stopped by ${child.signalCode}`)
  if (code !== 0) throw new FfmpegError(log)
  return { bytes: Buffer.concat(chunks), log }
}

/** Gives the `bytes` that FFmpeg wrote out and the end of its `log`. `input` is a list of buffers for its stdin. */
export const ffmpeg = (args, options = {}) => run('ffmpeg', ['-nostdin', '-hide_banner', '-nostats', '-v', 'error', ...args], options)

export const ffprobe = (args, options = {}) => run('ffprobe', ['-v', 'error', ...args], options)

/** Opens one gateway address as an ordinary container, which can name no other file. */
export const inputArgs = (url) => ['-protocol_whitelist', 'http,tcp', '-format_whitelist', CONTAINERS, '-i', url]

/** Opens a source from a keyframe at or before `seekSec`, or from its start, keeping its own timestamps. */
export const seekArgs = (seekSec) => seekSec > 0 ? ['-seek_timestamp', 1, '-noaccurate_seek', '-ss', seekSec.toFixed(6)] : []

/** An MP4 that can be written to a pipe, and so never touches the disk. */
export const PIPED_MP4 = ['-map_metadata', -1, '-map_chapters', -1, '-movflags', 'frag_keyframe+empty_moov', '-f', 'mp4', 'pipe:1']
