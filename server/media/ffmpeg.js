import { MB, Refusal } from '@sotto/core/limits'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { constants, getPriority, setPriority } from 'node:os'
import { pipeline } from 'node:stream/promises'

const LIMITS = { ffmpeg: { ms: 10 * 60_000, bytes: 1024 * MB }, ffprobe: { ms: 2 * 60_000, bytes: 64 * MB } }
const LOG_TAIL = 8000
// Below the server's own priority, so the API answers while every core encodes.
const NICENESS = { urgent: 1, usual: 10 }
const CONTAINERS = 'mov,matroska,avi,mp3,aac,wav,aiff,caf,flac,ogg,amr'

/** FFmpeg gave up on its input. The message is the end of its log. */
export class FfmpegError extends Error {
  name = 'FfmpegError'
}

const FIRST_EXTRA_PIPE = 3

/** Where FFmpeg writes the one of `extras` with this index. */
export const extraPipe = (index) => `pipe:${FIRST_EXTRA_PIPE + index}`

function gather (child, stream, mostBytes) {
  const chunks = []
  stream.on('data', (chunk) => stream.bytesRead > mostBytes ? child.kill('SIGKILL') : chunks.push(chunk))
  return () => Buffer.concat(chunks.splice(0))
}

async function run (command, args, { signal, input = [], extraCount = 0, urgency = 'usual' } = {}) {
  signal?.throwIfAborted()
  // Without `no_proxy`, FFmpeg would fetch the gateway's addresses through the machine's proxy.
  const env = { ...process.env, no_proxy: '*' }
  const child = spawn(command, args.map(String), { env, signal, killSignal: 'SIGKILL', stdio: Array(FIRST_EXTRA_PIPE + extraCount).fill('pipe') })
  // Not spawn's own `timeout`, which keeps the process alive if the command is missing.
  const timer = setTimeout(() => child.kill('SIGKILL'), LIMITS[command].ms)
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + NICENESS[urgency], constants.priority.PRIORITY_LOW))
  const outputs = [child.stdout, ...child.stdio.slice(FIRST_EXTRA_PIPE)].map((stream) => gather(child, stream, LIMITS[command].bytes))
  let log = ''
  child.stderr.on('data', (text) => { log = (log + text).slice(-LOG_TAIL) })
  // A child that stops reading says why with its exit code.
  pipeline(input, child.stdin).catch(() => {})

  const [code] = await once(child, 'close').finally(() => clearTimeout(timer))
  if (child.killed) throw new Refusal('This file is too long or too heavy to process')
  if (code === null) throw new Error(`${command} was stopped by ${child.signalCode}`)
  if (code !== 0) throw new FfmpegError(log)
  const [bytes, ...extras] = outputs.map((take) => take())
  return { bytes, extras, log }
}

/**
 * Gives the `bytes` that FFmpeg wrote out, `extraCount` more outputs as `extras`, and the end of its `log`.
 * `input` is buffers, or promises of them. `urgency` is 'urgent' for a short run that others wait on. It also takes a `signal`.
 */
export const ffmpeg = (args, options) => run('ffmpeg', ['-nostdin', '-hide_banner', '-nostats', '-v', 'error', ...args], options)

export const ffprobe = (args, options) => run('ffprobe', ['-v', 'error', ...args], { ...options, urgency: 'urgent' })

/** Opens a track's gateway address as an ordinary container, which can name no other file. */
export const inputArgs = ({ url, opensByHeader }) => [
  // Left to itself, FFmpeg decodes the first frames of every track on opening a file.
  ...opensByHeader ? ['-probesize', 32, '-f', 'mov'] : [],
  '-protocol_whitelist', 'http,tcp', '-format_whitelist', CONTAINERS, '-i', url
]

/** Opens a source from a keyframe at or before `seekSec`, or from its start, keeping its own timestamps. */
export const seekArgs = (seekSec) => seekSec > 0 ? ['-seek_timestamp', 1, '-noaccurate_seek', '-ss', seekSec.toFixed(6)] : []

/** An MP4 that can be written to a pipe. Fragments are kept short: one whose index outgrows FFmpeg's buffer comes out corrupt. */
export const PIPED_MP4 = [
  '-map_metadata', -1, '-map_chapters', -1, '-movflags', 'frag_keyframe+empty_moov', '-frag_duration', 4e6, '-f', 'mp4', 'pipe:1'
]
